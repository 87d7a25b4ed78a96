import { savedValuesOf } from "@new-homes/domain/favourites";
import { guestFavouritesSet } from "../../redux/slices/favouritesSlice";
import { selectUser } from "../../redux/slices/sessionSlice";
import store, { confirmStored } from "../../redux/store";
import { enqueue } from "../outbox/outbox";
import { listAfter, OUTBOX_KIND } from "./changes";
import { getAccountFavourites } from "./currentFavourites";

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

const changeAccount = (change) => enqueue(OUTBOX_KIND, change, store.getState().favourites.ownerId);

const changeWhereHeld = (change) =>
  Promise.all([
    findInGuestList(change.plotId) && changeGuestList(change),
    getAccountFavourites().has(change.plotId) && changeAccount(change),
  ]);

/**
 * After a session expires, anyone may be holding the phone. So what is saved then is a guest's,
 * and goes to whoever signs in next.
 */
export const restoreFavourite = ({ plotId, ...values }) =>
  (selectUser(store.getState()) ? changeAccount : changeGuestList)({
    type: "save",
    plotId,
    values,
  });

export const savePlot = (plot) =>
  restoreFavourite({
    plotId: plot.id,
    ...savedValuesOf(plot),
    createdAt: new Date().toISOString(),
  });

export const removeFavourite = (plotId) => changeWhereHeld({ type: "remove", plotId });

export const markPlotSeen = (plot) =>
  changeWhereHeld({ type: "seen", plotId: plot.id, values: savedValuesOf(plot) });
