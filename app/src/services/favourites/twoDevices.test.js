import { waitFor } from "@testing-library/react-native";
import fc from "fast-check";
import { createDevice, launchServices, startServer } from "../../../test/launchApp";
import { createWorld } from "../../../test/favouritesModel";

// Two phones, two accounts and a guest do random things against the real server. After every step,
// each phone and each account must hold exactly what the model says.

const MODULES = {
  store: "redux/store",
  session: "services/session/session",
  outbox: "services/outbox/outbox",
  queries: "services/storage/storedQueries",
  account: "services/favourites/accountFavourites",
  current: "services/favourites/currentFavourites",
  edit: "services/favourites/editFavourites",
};

const startPhone = async (server, device = createDevice()) => {
  const app = await launchServices(server, { device });
  const modules = Object.entries(MODULES).map(([name, path]) => [name, app.require(path)]);
  return { ...app, ...Object.fromEntries(modules) };
};

const stateOf = (phone) => phone.store.default.getState();

const pricesOf = (favourites) =>
  Object.fromEntries([...favourites].map(({ plotId, savedPriceGbp }) => [plotId, savedPriceGbp]));

const sendAll = async (phone) => {
  const isMerging = () => stateOf(phone).session.user && stateOf(phone).favourites.guest.length > 0;
  await waitFor(() => expect(isMerging()).toBeFalsy(), { interval: 1 });
  await phone.outbox.sendOutbox();
};

const fetchAll = async (phone) => {
  // Twice, because the first may join a request that was already under way.
  for (let i = 0; i < 2 && stateOf(phone).session.user; i++) {
    await phone.account.fetchAccountFavourites(stateOf(phone).session.user.id);
  }
  await Promise.all(["session", "favourites"].map(phone.store.confirmStored));
  await phone.queries.saveQueries();
};

const play = async (server, plotIds, steps) => {
  const users = [await server.make.buyer(), await server.make.buyer()];
  const phones = [await startPhone(server), await startPhone(server)];
  const world = createWorld(users.map(({ id }) => id));

  /** The server does the work, the reply is lost, and the phone then has no signal. */
  const losingReply = async (index, method, act) => {
    const count = async () => (await server.requests()).filter((r) => r.method === method).length;
    const before = await count();
    const undo = await server.faults.add({ method, path: "/api/favourites", loseReply: true });
    await act();
    await sendAll(phones[index]);
    await fetchAll(phones[index]);
    expect(await count()).toBeGreaterThan(before);
    await phones[index].goOffline();
    await undo();
    world.phones[index].loseReply();
  };

  const take = async ({ action, index, who, which, priceGbp, losesReply }) => {
    const [phone, model, user] = [phones[index], world.phones[index], users[who]];
    const plot = { id: plotIds[which], status: "available", priceGbp };
    const isSaved = plot.id in model.view();
    const perhapsLosingReply = (method, act) =>
      losesReply && model.isAboutToSend() ? losingReply(index, method, act) : act();

    if (action === "heart" && isSaved) {
      model.remove(plot.id);
      await perhapsLosingReply("DELETE", () => phone.edit.removeFavourite(plot.id));
    } else if (action === "heart") {
      model.save(plot.id, priceGbp);
      await perhapsLosingReply("PUT", () => phone.edit.savePlot(plot));
    } else if (action === "open" && isSaved) {
      model.open(plot.id, priceGbp);
      await perhapsLosingReply("PATCH", () => phone.edit.markPlotSeen(plot));
    } else if (action === "signal") {
      model.isOnline = !model.isOnline;
      await (model.isOnline ? phone.goOnline() : phone.goOffline());
    } else if (action === "restart") {
      await phone.kill();
      phones[index] = await startPhone(server, phone.device);
    } else if (action === "session" && model.userId) {
      model.signOut();
      await phone.session.signOut();
    } else if (action === "session" && model.isOnline) {
      model.signIn(user.id);
      const token = await user.newToken();
      await perhapsLosingReply("POST", () => phone.session.beginSession(token));
    } else if (action === "expire" && model.userId) {
      model.isTokenRefused = true;
      const { token } = users.find(({ id }) => id === model.userId);
      await phone.session.beginSession(`${token}x`);
    }
  };

  const settleAndCheck = async () => {
    world.settle();
    for (const phone of phones) await sendAll(phone);
    for (const phone of phones) await fetchAll(phone);
    const views = phones.map((phone) => pricesOf(phone.current.getFavourites().values()));
    expect(views).toEqual(world.phones.map((model) => model.view()));
    for (const user of users) {
      expect(pricesOf((await user.get("/favourites")).body)).toEqual(world.accounts[user.id]);
    }
  };

  try {
    for (const step of [...steps, ...backTogether(world)]) {
      if (step.unless?.()) continue;
      await take(step);
      await settleAndCheck();
    }
    const [first, second] = phones.map((phone) => pricesOf(phone.current.getFavourites().values()));
    expect(first).toEqual(second);
  } finally {
    for (const phone of phones) await phone.kill();
  }
};

/** Every run ends with both phones online and in the first account. */
const backTogether = (world) =>
  world.phones.flatMap((model, index) => [
    { action: "signal", index, unless: () => model.isOnline },
    { action: "session", index, unless: () => !model.userId },
    { action: "session", index, who: 0 },
  ]);

const ACTIONS = { heart: 8, open: 2, signal: 4, session: 3, restart: 1, expire: 1 };

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  index: fc.nat(1),
  who: fc.constantFrom(0, 0, 0, 1),
  which: fc.nat(1),
  priceGbp: fc.integer({ min: 300_000, max: 500_000 }),
  losesReply: fc.constantFrom(false, false, true),
});

test("two phones and a guest always converge, with nothing lost, resurrected or leaked", async () => {
  const server = await startServer();
  const { plots } = await server.make.development({ plots: [{}, {}] });
  const plotIds = plots.map(({ id }) => id);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), (steps) =>
      play(server, plotIds, steps),
    ),
    { seed: 2027, numRuns: 6, endOnFailure: true },
  );
});
