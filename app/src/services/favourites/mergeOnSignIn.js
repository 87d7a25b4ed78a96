import { guestFavouritesSet } from "../../redux/slices/favouritesSlice";
import { selectUserId } from "../../redux/slices/sessionSlice";
import { FAVOURITES } from "../../redux/slices/outboxSlice";
import store, { watchStore } from "../../redux/store";
import { reportError } from "../../utils/crashes/crashReports";
import { enqueue } from "../outbox/outbox";
import { signedInId } from "../session/session";

/** The guest's favourites leave their list only once the merge is safely in the queue. */
const handOverGuestList = async (userId) => {
  const favourites = store.getState().favourites.guest;
  if (!userId || favourites.length === 0) return;
  await enqueue(FAVOURITES, { type: "merge", favourites }, userId);
  const handedOver = new Set(favourites.map(({ plotId }) => plotId));
  const { guest } = store.getState().favourites;
  store.dispatch(guestFavouritesSet(guest.filter(({ plotId }) => !handedOver.has(plotId))));
};

const merge = () =>
  handOverGuestList(signedInId()).catch((error) => reportError(error, "merging favourites"));

/** Gives a guest's favourites to whoever signs in. It starts with any that a crash left behind. */
const mergeOnSignIn = () => {
  merge();
  return watchStore(selectUserId, merge);
};

export default mergeOnSignIn;
