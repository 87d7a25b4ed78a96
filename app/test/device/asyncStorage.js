import { latestLaunch, never } from "../createDevice";

const launch = latestLaunch();
const { device } = launch;

const LONGEST_READABLE_ROW = 2 * 1024 * 1024;

const call =
  (action) =>
  async (...values) => {
    await Promise.resolve();
    return launch.isRunning ? action(...values) : never();
  };

const bytesWith = (key, value) =>
  [...new Map(device.storage).set(key, value).values()].reduce(
    (bytes, text) => bytes + Buffer.byteLength(text),
    0,
  );

/** Has Android's limits. */
const AsyncStorage = {
  getAllKeys: call(() => [...device.storage.keys()]),
  getItem: call((key) => {
    const value = device.storage.get(key) ?? null;
    if (Buffer.byteLength(value ?? "") > LONGEST_READABLE_ROW)
      throw new Error("Row too big to fit into CursorWindow");
    return value;
  }),
  setItem: call((key, value) => {
    if (typeof value !== "string") throw new Error(`The value for key "${key}" is not a string`);
    const grows = value.length > (device.storage.get(key)?.length ?? -1);
    if (grows && bytesWith(key, value) > device.storageLimit)
      throw new Error("database or disk is full");
    device.storage.set(key, value);
    device.writes.push(key);
  }),
  removeItem: call((key) => void device.storage.delete(key)),
};

export default AsyncStorage;
