import { selectOutbox } from "../../redux/slices/outboxSlice";
import store from "../../redux/store";
import { showToast } from "../toast";
import client from "../api/client";
import queryClient from "../api/queryClient";
import { reportError } from "../../utils/crashes/crashReports";
import { ownerId as deviceOwnerId } from "../session/session";
import { saveQueries } from "../storage/storedQueries";
import { listAfter, queuedFor } from "./changes";

export const FAVOURITES_KEY = "favourites";

/** The account's favourites as the server last gave them. Queued changes are not in it. */
export const accountQuery = (userId) => ({
  queryKey: [FAVOURITES_KEY, userId],
  queryFn: async ({ signal }) => {
    const { data } = await client.get("/favourites", { signedInAs: userId, signal });
    return data.map(({ userId: _owner, ...favourite }) => favourite);
  },
  meta: { persist: true, keepFirst: true },
});

/** A failure leaves the held list on show. */
export const fetchAccountFavourites = (userId) => queryClient.prefetchQuery(accountQuery(userId));

const REQUESTS = {
  save: ({ plotId, values }) => ({ method: "put", url: `/favourites/${plotId}`, data: values }),
  seen: ({ plotId, values }) => ({ method: "patch", url: `/favourites/${plotId}`, data: values }),
  remove: ({ plotId }) => ({ method: "delete", url: `/favourites/${plotId}` }),
  merge: ({ favourites }) => ({ method: "post", url: "/favourites/merge", data: { favourites } }),
};

const isOnShow = (ownerId) => ownerId === deviceOwnerId();

/** Moves a sent change into the held list, and stores that before the change leaves the queue. */
const noteSent = async ({ ownerId, payload: change }) => {
  const options = queryClient.defaultQueryOptions(accountQuery(ownerId));
  // A list that was read before this change would undo it.
  await queryClient.cancelQueries(options);
  if (!isOnShow(ownerId)) return;
  const query = queryClient.getQueryCache().build(queryClient, options);
  query.setData(listAfter(query.state.data ?? [], change), { manual: true });
  await saveQueries().catch((error) => reportError(error, "storing favourites"));
};

/** Another phone may have overtaken our changes, so the server has the last word. */
const refreshIfLast = ({ ownerId }) => {
  const isLast = queuedFor(ownerId, selectOutbox(store.getState())).length === 1;
  if (isLast && isOnShow(ownerId)) fetchAccountFavourites(ownerId);
};

export const favouritesSender = {
  needsOwner: true,
  send: async (entry, requestOptions) => {
    await client.request({
      ...REQUESTS[entry.payload.type](entry.payload),
      ...requestOptions,
      headers: { "Idempotency-Key": entry.id },
    });
    await noteSent(entry);
    refreshIfLast(entry);
  },
  onRefused: (entry, error) => {
    // Clearing the badge of a favourite that was removed elsewhere is no loss.
    if (entry.payload.type !== "seen" || error.status !== 404) {
      showToast(
        error.status === 404
          ? "A plot that you saved is no longer listed."
          : "A change to your favourites could not be saved.",
      );
    }
    refreshIfLast(entry);
  },
};
