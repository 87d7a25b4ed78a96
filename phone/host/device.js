/** A phone: what outlives a launch of the app. Tests may read and change any of it. */
export const createDevice = ({ storage = new Map(), keychain = new Map() } = {}) => ({
  storage,
  keychain,
  /** By URI: a file's bytes, or null for a folder. */
  files: new Map(),
  /** As it is at launch. `goOffline` and `goOnline` change it under a running app. */
  isOnline: true,
  /** A `status` is "undetermined", "granted" or "denied". `answer` is what the buyer will say. */
  permissions: {
    notifications: { status: "granted", answer: "granted", timesAsked: 0 },
    location: { status: "undetermined", answer: "granted", timesAsked: 0 },
  },
  position: { latitude: 51.06, longitude: -1.31 },
  /** The notifications on show by their ids, and Android's channels by theirs. */
  tray: new Map(),
  channels: new Map(),
  /** The notifications that are set for later, by their ids. `passTime` brings them due. */
  scheduled: new Map(),
  /** The title of each notification that has disturbed the buyer. */
  rung: [],
  /** The options of each background task that the app has registered, by name. */
  tasks: new Map(),
  /** What the share sheet was given, and the addresses that were handed to other apps. */
  shared: [],
  opened: [],
  /** What the app sent to Crashlytics: the errors that it recovered from. */
  crashReports: [],
  /** Native methods that throw or reject for now, such as "ExpoSecureStore.getValueWithKeyAsync". */
  failing: new Set(),
});
