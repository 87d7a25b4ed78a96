import { onlineManager } from "@tanstack/react-query";
import { guestFavouritesSet, ownerChanged } from "../../redux/slices/favouritesSlice";
import { entriesRemoved, selectOutbox } from "../../redux/slices/outboxSlice";
import { selectHasExpired, selectUser } from "../../redux/slices/sessionSlice";
import store, { watchStore } from "../../redux/store";
import { whileInFront } from "../api/foreground";
import queryClient from "../api/queryClient";
import { reportError } from "../crashReports";
import { enqueue } from "../outbox/outbox";
import { FAVOURITES_KEY, fetchAccountFavourites } from "./accountFavourites";
import { OUTBOX_KIND, queuedFor } from "./changes";

const signedInId = () => selectUser(store.getState())?.id ?? null;

/** The guest's favourites leave their list only once the merge is safely in the queue. */
const handOverGuestList = async (userId) => {
  const favourites = store.getState().favourites.guest;
  if (favourites.length === 0) return;
  await enqueue(OUTBOX_KIND, { type: "merge", favourites }, userId);
  const handedOver = new Set(favourites.map(({ plotId }) => plotId));
  const { guest } = store.getState().favourites;
  store.dispatch(guestFavouritesSet(guest.filter(({ plotId }) => !handedOver.has(plotId))));
};

const refresh = () => {
  const userId = signedInId();
  if (userId) fetchAccountFavourites(userId);
};

/** Goes by the session's state, not its actions, so it also finishes what a crash interrupted. */
const matchSession = () => {
  const state = store.getState();
  const [userId, { ownerId }] = [signedInId(), state.favourites];
  if (!userId && selectHasExpired(state)) return;

  if (!userId && ownerId) {
    store.dispatch(entriesRemoved(queuedFor(ownerId, selectOutbox(state)).map(({ id }) => id)));
  }
  if (ownerId !== userId) store.dispatch(ownerChanged(userId));
  queryClient.removeQueries({
    queryKey: [FAVOURITES_KEY],
    predicate: ({ queryKey }) => queryKey[1] !== userId,
  });
  if (!userId) return;
  handOverGuestList(userId).catch((error) => reportError(error, "merging favourites"));
  refresh();
};

/** Keeps the favourites on show those of whoever is signed in. */
const followAccount = () => {
  matchSession();
  const stops = [
    watchStore(signedInId, matchSession),
    // A session can expire just before its account's deletion is confirmed.
    watchStore(selectHasExpired, (hasExpired) => !hasExpired && !signedInId() && matchSession()),
    whileInFront(() => {
      refresh();
      return onlineManager.subscribe((isOnline) => isOnline && refresh());
    }),
  ];
  return () => stops.forEach((stop) => stop());
};

export default followAccount;
