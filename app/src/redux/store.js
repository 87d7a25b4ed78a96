import { configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore, PERSIST, FLUSH, REHYDRATE } from "redux-persist";
import createSliceStorage from "./sliceStorage";
import { MIGRATIONS } from "./migrations";
import { owned } from "./owned";
import alerts from "./slices/alertsSlice";
import compare from "./slices/compareSlice";
import favourites from "./slices/favouritesSlice";
import outbox from "./slices/outboxSlice";
import searchFilters from "./slices/searchFiltersSlice";
import seenReleases from "./slices/seenReleasesSlice";
import session from "./slices/sessionSlice";
import viewings from "./slices/viewingsSlice";

/** Whatever is one person's is `owned`, and so leaves with them. */
const REDUCERS = {
  alerts: owned(alerts),
  compare: owned(compare),
  favourites: owned(favourites),
  outbox: owned(outbox),
  searchFilters: owned(searchFilters),
  seenReleases,
  session,
  viewings: owned(viewings),
};

/** Fields that describe only this run of the app. */
const UNSTORED = { session: ["lapsedEditorId"] };

const KEY_PREFIX = "state:";
const storages = {};

/** Each slice has its own row, so damage to one spares the rest. */
const persisted = ([name, reducer]) => {
  const defaults = reducer(undefined, { type: "defaults" });
  const storage = createSliceStorage(KEY_PREFIX + name, MIGRATIONS[name] ?? [], defaults);
  storages[name] = storage;
  const { version, getStoredState } = storage;
  // With a timeout, a slow read would be replaced by the defaults.
  const config = { key: name, keyPrefix: KEY_PREFIX, storage, version, getStoredState, timeout: 0 };
  return [name, persistReducer({ ...config, blacklist: UNSTORED[name] }, reducer)];
};

const store = configureStore({
  reducer: Object.fromEntries(Object.entries(REDUCERS).map(persisted)),
  middleware: (defaults) =>
    defaults({
      immutableCheck: false,
      serializableCheck: { ignoredActions: [PERSIST, FLUSH, REHYDRATE], ignoreState: true },
    }),
});

let persistor;

/** Resolves once the stored state is in the store. */
export const storeRestored = new Promise((resolve) => {
  persistor = persistStore(store, null, resolve);
});

/** Resolves once that slice's present state is in storage, and rejects if it could not be written. */
export const confirmStored = async (sliceName) => {
  await persistor.flush();
  await storages[sliceName].settle();
};

/** Whether that slice started empty although something was stored for it. */
export const wasLost = (sliceName) => storages[sliceName].wasLost();

/** Replaces those fields of a slice with what storage holds now. */
export const rereadStored = async (sliceName, fields) => {
  await confirmStored(sliceName);
  const stored = await storages[sliceName].getStoredState();
  if (!stored) return;
  const payload = Object.fromEntries(fields.map((field) => [field, stored[field]]));
  store.dispatch({ type: REHYDRATE, key: sliceName, payload });
};

/** Calls `listener(value, previous)` whenever the selected value changes. */
export const watchStore = (select, listener) => {
  let value = select(store.getState());
  return store.subscribe(() => {
    const previous = value;
    value = select(store.getState());
    if (value !== previous) listener(value, previous);
  });
};

export default store;
