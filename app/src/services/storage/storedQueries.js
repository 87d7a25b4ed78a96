import AsyncStorage from "@react-native-async-storage/async-storage";
import oneAtATime from "../../utils/oneAtATime";
import queryClient from "../api/queryClient";
import { reportError } from "../../utils/crashes/crashReports";
import { readRows, sizeOf } from "./rows";

// A query with `meta: { persist: true }` survives a restart, in a row of its own. Whatever has data
// is kept, so a failed refresh does not erase the offline copy. Removing the query removes the row.
// A query whose data changes shape in a later release must change its key.

const PREFIX = "query:1:";
const MOST_BYTES = 1_000_000;

/** By query hash, the query state that its row holds. */
const stored = new Map();
const sizes = new WeakMap();

const rowText = ({ queryKey, meta, state }) =>
  JSON.stringify({ queryKey, meta, data: state.data, updatedAt: state.dataUpdatedAt });

const sizeOfRow = (query) => {
  if (!sizes.has(query.state)) sizes.set(query.state, sizeOf(rowText(query)));
  return sizes.get(query.state);
};

export const restoreQueries = async () => {
  for (const [hash, row] of await readRows(PREFIX)) {
    stored.set(hash, null);
    if (!Array.isArray(row?.queryKey)) continue;
    const options = queryClient.defaultQueryOptions({ queryKey: row.queryKey, meta: row.meta });
    const query = queryClient.getQueryCache().build(queryClient, options);
    query.setData(row.data, { updatedAt: row.updatedAt, manual: true });
    stored.set(hash, query.state);
  }
};

/** Past the cap the oldest go, though those marked `keepFirst` go last. */
const queriesToKeep = () => {
  const rank = ({ meta, state }) =>
    meta.keepFirst ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  let left = MOST_BYTES;
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta, state }) => meta?.persist && state.data !== undefined })
    .sort((a, b) => rank(b) - rank(a))
    .filter((query) => (left -= sizeOfRow(query)) >= 0);
};

/** Resolves once the rows match the cache. */
export const saveQueries = oneAtATime(async () => {
  const kept = queriesToKeep();
  for (const hash of stored.keys()) {
    if (kept.some((query) => query.queryHash === hash)) continue;
    await AsyncStorage.removeItem(PREFIX + hash);
    stored.delete(hash);
  }
  for (const query of kept) {
    const { queryHash, state } = query;
    const held = stored.get(queryHash);
    if (held?.data === state.data && held.dataUpdatedAt === state.dataUpdatedAt) continue;
    await AsyncStorage.setItem(PREFIX + queryHash, rowText(query));
    stored.set(queryHash, state);
  }
});

export const keepQueriesStored = () =>
  queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (!query.meta?.persist || (type !== "removed" && action?.type !== "success")) return;
    saveQueries().catch((error) => reportError(error, "storing a query"));
  });
