import AsyncStorage from "@react-native-async-storage/async-storage";
import { isPlainObject } from "@reduxjs/toolkit";
import oneAtATime from "../utils/oneAtATime";
import { reportError } from "../utils/crashes/crashReports";

// Left to itself, redux-persist overwrites a row that it failed to read with the defaults, and
// `flush()` resolves even when the write failed. This storage engine does neither.

const parseRow = (text) =>
  Object.fromEntries(
    Object.entries(JSON.parse(text)).map(([key, json]) => [key, JSON.parse(json)]),
  );

/** Whatever a row lacks, at any depth, or holds in the wrong shape, takes its default. */
const overDefaults = (stored, defaults) => {
  if (Array.isArray(defaults)) return Array.isArray(stored) ? stored : defaults;
  if (!isPlainObject(defaults)) return stored === undefined ? defaults : stored;
  if (!isPlainObject(stored)) return defaults;
  const fields = Object.keys(defaults).map((name) => [
    name,
    overDefaults(stored[name], defaults[name]),
  ]);
  return { ...stored, ...Object.fromEntries(fields) };
};

let makeRoom = () => false;

/** When the device is full, `shrink` is called until the write fits or it resolves to false. */
export const offerRoom = (shrink) => {
  makeRoom = shrink;
};

const writeMakingRoom = async (key, text) => {
  try {
    await AsyncStorage.setItem(key, text);
  } catch (error) {
    if (!(await makeRoom())) throw error;
    await writeMakingRoom(key, text);
  }
};

/** One slice's row. `migrations[n]` turns the state of version n + 1 into that of version n + 2. */
const createSliceStorage = (key, migrations, defaults = {}) => {
  const version = migrations.length + 1;
  /** Set when the row may hold something that this run could not take in. */
  let lock = null;
  let isDamaged = false;
  let wanted = null;
  let written = null;

  const read = async () => {
    const text = await AsyncStorage.getItem(key);
    written = wanted = text;
    if (text === null) return undefined;
    let state, storedVersion;
    try {
      state = parseRow(text);
      storedVersion = state._persist.version;
    } catch (error) {
      isDamaged = true;
      reportError(error, `reading ${key}`);
      return undefined;
    }
    if (storedVersion > version) {
      const error = new Error(`${key} was stored by a newer version of the app`);
      throw Object.assign(error, { lockedAs: "newer" });
    }
    const due = migrations.slice(storedVersion - 1);
    return overDefaults(
      due.reduce((older, migrate) => migrate(older), state),
      defaults,
    );
  };

  /** Resolves once the latest state is in storage, and rejects if it cannot be put there. */
  const settle = oneAtATime(async () => {
    if (lock) throw lock;
    const text = wanted;
    if (text === written) return;
    await writeMakingRoom(key, text);
    written = text;
  });

  return {
    version,
    settle,
    wasLost: () => isDamaged || lock !== null,
    getStoredState: () =>
      read().catch((error) => {
        lock = Object.assign(error, { lockedAs: error.lockedAs ?? "unreadable" });
        reportError(error, `reading ${key}`);
      }),
    setItem: (_key, text) => {
      wanted = text;
      return settle().catch((error) => reportError(error, `writing ${key}`));
    },
  };
};

export default createSliceStorage;
