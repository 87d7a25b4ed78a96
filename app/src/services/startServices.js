import { FAVOURITES } from "../redux/slices/outboxSlice";
import announceGoingOffline from "./announceGoingOffline";
import { watchForeground, whileInFront } from "./api/foreground";
import keepCatalogueLive from "./catalogue/keepCatalogueLive";
import keepCatalogueStored, { restoreCatalogue } from "./catalogue/keepCatalogueStored";
import { runClock } from "./clock";
import { keepComparedNames } from "./comparison";
import { forgetWhenEditorLeaves } from "./editor/editorCache";
import { favouritesSender } from "./favourites/accountFavourites";
import keepSavedPlots from "./favourites/keepSavedPlots";
import mergeOnSignIn from "./favourites/mergeOnSignIn";
import { runOutbox } from "./outbox/outbox";
import announceLostSessions from "./session/announceLostSessions";
import { cleanUpAfterOwners } from "./session/cleanUp";
import keepAccountCurrent from "./session/keepAccountCurrent";
import { startSession } from "./session/session";
import followOtherTabs from "./storage/followOtherTabs";
import { restorePictures } from "./pictures/keptPictures";
import { keepQueriesStored, restoreQueries } from "./storage/storedQueries";
import { VIEWING, viewingSender } from "./viewings/requests";

/** How each kind of queued entry is sent. */
const SENDERS = { [FAVOURITES]: favouritesSender, [VIEWING]: viewingSender };

/** Reads what the device holds. It never waits for the network, and never fails. */
export const restoreDevice = () =>
  Promise.all([startSession(), restoreCatalogue(), restoreQueries(), restorePictures()]);

/** Starts the work that belongs to no screen, and returns the function that stops it. */
export const startServices = () => {
  const stops = [
    watchForeground(),
    announceGoingOffline(),
    runClock(),
    keepCatalogueStored(),
    keepQueriesStored(),
    keepComparedNames(),
    followOtherTabs(),
    whileInFront(keepCatalogueLive),
    // After keepQueriesStored, which takes what this removes out of storage.
    cleanUpAfterOwners(),
    announceLostSessions(),
    mergeOnSignIn(),
    whileInFront(keepAccountCurrent),
    forgetWhenEditorLeaves(),
    whileInFront(keepSavedPlots),
    whileInFront(() => runOutbox(SENDERS)),
  ];
  return () => stops.forEach((stop) => stop());
};
