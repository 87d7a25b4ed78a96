import createSignal from "../src/utils/createSignal";

/** A phone: what outlives a launch of the app. Tests may read and change any of it. */
export const createDevice = () => ({
  /** AsyncStorage's rows, the keys written to it in order, and its limit, which is Android's. */
  storage: new Map(),
  writes: [],
  storageLimit: 6 * 1024 * 1024,
  keychain: new Map(),
  /** File contents by URI. */
  files: new Map(),
  isOnline: true,
  networkChanges: createSignal(),
});

let launch = { device: createDevice(), isRunning: true };

/** The modules in test/device belong to the launch that was the latest when they were loaded. */
export const latestLaunch = () => launch;

export const beginLaunch = (device) => (launch = { device, isRunning: true });

/** What a killed app gets from anything that it was still waiting for. */
export const never = () => new Promise(() => {});
