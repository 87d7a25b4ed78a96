// iOS shows a permission's question once, and Android twice.
const ANDROID_QUESTIONS = 2;

/** Reads and asks for one of `device.permissions`. `mayAsk()` can hold the question back. */
export const permissionOf = (phone, name, mayAsk = () => true) => {
  const permission = () => phone.device.permissions[name];

  const read = () => {
    const { status, timesAsked } = permission();
    const isSettled = phone.os === "ios" || timesAsked >= ANDROID_QUESTIONS;
    const canAskAgain = status !== "denied" || !isSettled;
    return { status, granted: status === "granted", canAskAgain, expires: "never" };
  };

  const ask = () => {
    const { granted, canAskAgain } = read();
    if (granted || !canAskAgain || !mayAsk()) return read();
    // The question takes the app out of the front, and on Android pauses it.
    phone.setAppState(phone.os === "ios" ? "inactive" : "background");
    permission().timesAsked++;
    permission().status = permission().answer;
    phone.setAppState("active");
    return read();
  };

  // The system answers from another thread, after the app's own task has ended.
  return { read, ask: () => Promise.resolve().then(ask) };
};

export const location = (phone) => {
  const { read, ask } = permissionOf(phone, "location");
  return {
    hasServicesEnabledAsync: () => true,
    getForegroundPermissionsAsync: read,
    requestForegroundPermissionsAsync: ask,
    getCurrentPositionAsync: () => {
      if (!read().granted) throw new Error("Not authorized to use location services");
      return { coords: phone.device.position, timestamp: Date.now() };
    },
  };
};
