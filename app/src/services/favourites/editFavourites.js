import { savedValuesOf } from "@new-homes/domain/favourites";
import { guestFavouritesSet, namesRemembered } from "../../redux/slices/favouritesSlice";
import { FAVOURITES } from "../../redux/slices/outboxSlice";
import store, { confirmStored } from "../../redux/store";
import { enqueue } from "../outbox/outbox";
import { ownerId, signedInId } from "../session/session";
import { listAfter } from "./changes";
import { getAccountFavourites, getFavourites } from "./currentFavourites";

// Each edit shows at once and resolves when it is in storage. If it cannot be stored, it is taken
// back and rejects.

const guestList = () => store.getState().favourites.guest;
const findInGuestList = (plotId) => guestList().find((favourite) => favourite.plotId === plotId);
const applyToGuestList = (change) =>
  store.dispatch(guestFavouritesSet(listAfter(guestList(), change)));

const changeGuestList = async (change) => {
  const { plotId } = change;
  const before = findInGuestList(plotId);
  applyToGuestList(change);
  try {
    await confirmStored("favourites");
  } catch (error) {
    applyToGuestList(
      before ? { type: "save", plotId, values: before } : { type: "remove", plotId },
    );
    throw error;
  }
};

const changeAccount = (change) => enqueue(FAVOURITES, change, ownerId());

const changeWhereHeld = (change) =>
  Promise.all([
    findInGuestList(change.plotId) && changeGuestList(change),
    getAccountFavourites().has(change.plotId) && changeAccount(change),
  ]);

/**
 * After a session expires, anyone may be holding the phone. So what is saved then is a guest's,
 * and goes to whoever signs in next.
 */
export const savePlot = (plot) =>
  (signedInId() ? changeAccount : changeGuestList)({
    type: "save",
    plotId: plot.id,
    values: { ...savedValuesOf(plot), createdAt: new Date().toISOString() },
  });

/** Returns the function that puts a favourite back as it is now, even if its plot is withdrawn. */
export const prepareUndo = (plotId) => {
  const favourite = getFavourites().get(plotId);
  const name = store.getState().favourites.names[plotId];
  const removedBy = ownerId();
  return async () => {
    if (removedBy !== null && removedBy !== ownerId()) return;
    // The server refuses to save a withdrawn plot, but takes it in a merge.
    const stored = signedInId()
      ? changeAccount({ type: "merge", favourites: [favourite] })
      : changeGuestList({ type: "save", plotId, values: favourite });
    store.dispatch(namesRemembered({ ...store.getState().favourites.names, [plotId]: name }));
    await stored;
  };
};

export const removeFavourite = (plotId) => changeWhereHeld({ type: "remove", plotId });

export const markPlotSeen = (plot) =>
  changeWhereHeld({ type: "seen", plotId: plot.id, values: savedValuesOf(plot) });
