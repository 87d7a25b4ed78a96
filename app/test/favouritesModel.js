// What favourites should do, in as few words as possible. A list maps plot ids to saved prices.

const createPhone = (accounts) => {
  let held = {};
  let guest = {};
  let ownerId = null;
  let queue = [];

  const mine = () => queue.filter((change) => change.ownerId === ownerId);
  const accountView = () => mine().reduce((list, change) => change.apply(list), held);
  const toAccount = (apply) => queue.push({ ownerId, apply, isApplied: false });
  const whereHeld = (plotId, apply) => {
    if (plotId in accountView()) toAccount(apply);
    guest = apply(guest);
  };
  const reachServer = () => {
    for (const change of mine().filter(({ isApplied }) => !isApplied)) {
      accounts[ownerId] = change.apply(accounts[ownerId]);
      change.isApplied = true;
    }
  };

  const phone = {
    isOnline: true,
    userId: null,
    isTokenRefused: false,
    view: () => ({ ...guest, ...accountView() }),
    isAboutToSend: () => phone.isOnline && phone.userId && mine().length === 1 && !mine()[0].isOld,
    save: (plotId, price) => {
      if (phone.userId) toAccount((list) => ({ ...list, [plotId]: price }));
      else guest = { ...guest, [plotId]: price };
    },
    remove: (plotId) => whereHeld(plotId, ({ [plotId]: _removed, ...rest }) => rest),
    open: (plotId, price) =>
      whereHeld(plotId, (list) => (plotId in list ? { ...list, [plotId]: price } : list)),
    signIn: (userId) => {
      if (ownerId !== userId) held = {};
      ownerId = phone.userId = userId;
      const merged = guest;
      if (Object.keys(merged).length > 0) toAccount((list) => ({ ...merged, ...list }));
      guest = {};
    },
    signOut: () => {
      queue = queue.filter((change) => change.ownerId !== ownerId);
      [held, ownerId, phone.userId, phone.isTokenRefused] = [{}, null, null, false];
    },
    loseReply: () => {
      reachServer();
      phone.fetch();
      phone.isOnline = false;
    },
    send: () => {
      queue.forEach((change) => (change.isOld = true));
      if (!phone.isOnline || !phone.userId) return;
      if (phone.isTokenRefused) {
        [phone.userId, phone.isTokenRefused] = [null, false];
        return;
      }
      reachServer();
      queue = queue.filter((change) => change.ownerId !== ownerId);
    },
    fetch: () => {
      if (phone.isOnline && phone.userId) held = accounts[ownerId];
    },
  };
  return phone;
};

export const createWorld = (userIds) => {
  const accounts = Object.fromEntries(userIds.map((id) => [id, {}]));
  const phones = [createPhone(accounts), createPhone(accounts)];
  const settle = () => {
    phones.forEach((phone) => phone.send());
    phones.forEach((phone) => phone.fetch());
  };
  return { accounts, phones, settle };
};
