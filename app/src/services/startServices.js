import store, { storeRestored, wasLost } from "../redux/store";
import announceGoingOffline from "./announceGoingOffline";
import { watchForeground, whileInFront } from "./api/foreground";
import keepCatalogueLive from "./catalogue/keepCatalogueLive";
import keepCatalogueStored, { restoreCatalogue } from "./catalogue/keepCatalogueStored";
import { runClock } from "./clock";
import { forgetWhenEditorLeaves } from "./editor/editorCache";
import { favouritesSender } from "./favourites/accountFavourites";
import { OUTBOX_KIND as FAVOURITES } from "./favourites/changes";
import followAccount from "./favourites/followAccount";
import keepSavedPlots from "./favourites/keepSavedPlots";
import { runOutbox } from "./outbox/outbox";
import { startSession } from "./session/session";
import followOtherTabs from "./storage/followOtherTabs";
import { restorePictures } from "./storage/keptPictures";
import { keepQueriesStored, restoreQueries } from "./storage/storedQueries";
import forgetWhenBuyerLeaves from "./viewings/forgetWhenBuyerLeaves";
import { VIEWING, viewingSender } from "./viewings/requests";

/** How each kind of queued entry is sent. */
const SENDERS = { [FAVOURITES]: favouritesSender, [VIEWING]: viewingSender };

/** Reads what the device holds. It never waits for the network, and never fails. */
export const restoreDevice = () =>
  Promise.all([
    storeRestored.then(() => startSession(store, { wasUserLost: wasLost("session") })),
    restoreCatalogue(),
    restoreQueries(),
    restorePictures(),
  ]);

/** Starts the work that belongs to no screen, and returns the function that stops it. */
export const startServices = () => {
  const stops = [
    watchForeground(),
    announceGoingOffline(),
    runClock(),
    keepCatalogueStored(),
    keepQueriesStored(),
    followOtherTabs(),
    whileInFront(keepCatalogueLive),
    // Before followAccount, which may finish a sign-out that a crash interrupted.
    forgetWhenBuyerLeaves(),
    followAccount(),
    forgetWhenEditorLeaves(),
    whileInFront(keepSavedPlots),
    whileInFront(() => runOutbox(SENDERS)),
  ];
  return () => stops.forEach((stop) => stop());
};
