import client from "../api/client";
import { noteFailure, noteSynced } from "../api/connection";
import queryClient from "../api/queryClient";
import { confirmPrices, getCatalogue, updateCatalogue } from "./cache";
import { mergeDetail, mergeList, mergeSync } from "./merge";
import { selectIdsWithoutPlots } from "./selectors";

// These queries fetch and merge. What they fetched is read from the one copy in cache.js.

const FETCHES_KEY = ["catalogueFetch"];

const get = (path, params) => client.get(path, { params, signedInAs: null });

const showingFailure = (fetchAndMerge) => async () => {
  try {
    return await fetchAndMerge();
  } catch (error) {
    noteFailure(error);
    throw error;
  }
};

const fetchList = async () => {
  const { data, headers } = await get("/developments");
  updateCatalogue((catalogue) => mergeList(catalogue, data, headers["x-epoch"]));
  confirmPrices();
  noteSynced();
};

export const syncQuery = {
  queryKey: [...FETCHES_KEY, "sync"],
  queryFn: showingFailure(async () => {
    if (!getCatalogue().isListed) await fetchList();
    const since = getCatalogue().cursor;
    const { data } = await get("/plots", { since });
    updateCatalogue((catalogue) => mergeSync(catalogue, data, { isWhole: since === null }));
    confirmPrices();
    noteSynced();
    return data.cursor;
  }),
  // keepCatalogueLive does both, whichever screen is open.
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
};

/** Joins the sync under way or starts one. A failure shows as the offline banner. */
export const syncCatalogue = () => queryClient.prefetchQuery(syncQuery);

/** For when an answer read before this moment will not do. */
export const syncCatalogueUnless = async (isCaughtUp) => {
  if (!isCaughtUp() && queryClient.isFetching(syncQuery)) await syncCatalogue();
  if (!isCaughtUp()) await syncCatalogue();
};

const fetchDetail = async (id) => {
  try {
    const { data, headers } = await get(`/developments/${encodeURIComponent(id)}`);
    const epoch = headers["x-epoch"];
    await syncCatalogueUnless(() => (getCatalogue().epoch ?? epoch) === epoch);
    updateCatalogue((catalogue) => mergeDetail(catalogue, data, epoch));
    return { isFound: true };
  } catch (error) {
    // A link with a mangled id gets a 400.
    if (error.status !== 404 && error.status !== 400) throw error;
    await syncCatalogueUnless(() => !getCatalogue().entries[id]);
    return { isFound: false };
  }
};

/** The key follows what is missing, so that an answer overtaken on its way is asked for again. */
export const detailQuery = (id, entry) => ({
  queryKey: [
    ...FETCHES_KEY,
    "detail",
    id,
    (entry?.plots ? entry.summary.detailVersion : entry?.summary.version) ?? null,
  ],
  queryFn: showingFailure(() => fetchDetail(id)),
  gcTime: 0,
});

/** Fetches again the plots that were dropped from storage to make room. */
const fetchMissingPlots = async () => {
  for (const id of selectIdsWithoutPlots(getCatalogue())) await fetchDetail(id);
};

/** Succeeds once the device holds every plot as of now. `reason` keeps askers' results apart. */
export const everyPlotQuery = (reason) => ({
  queryKey: [...FETCHES_KEY, "everyPlot", reason],
  queryFn: showingFailure(async () => {
    await queryClient.fetchQuery(syncQuery);
    await fetchMissingPlots();
    return true;
  }),
  gcTime: 0,
});

/** Syncs, and asks again for whatever the open screens still lack. */
export const refreshCatalogue = () =>
  Promise.all([
    syncCatalogue(),
    queryClient.refetchQueries({ queryKey: FETCHES_KEY, type: "active" }, { cancelRefetch: false }),
  ]);
