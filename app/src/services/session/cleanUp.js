import { selectOwnerId } from "../../redux/slices/sessionSlice";
import { watchStore } from "../../redux/store";
import createSignal from "../../utils/createSignal";
import queryClient from "../api/queryClient";
import { reportError } from "../../utils/crashes/crashReports";
import { FAVOURITES_KEY } from "../favourites/accountFavourites";
import { PREFERENCES_KEY } from "../alerts/preferences";
import { emptyTrayIfLeft } from "../alerts/registration";
import { clearDrafts } from "../viewings/drafts";
import { ownerId } from "./session";

// What goes when the device's owner signs out, is deleted, or is replaced by someone who signs in.
// Redux slices see to themselves (redux/owned.js). Kept pictures follow the favourites, and the
// editor's cache follows the editor. Anything else that is personal needs a step here.

/** Each is keyed `[name, userId]`. */
const PERSONAL_QUERIES = [FAVOURITES_KEY, PREFERENCES_KEY];

const forgetOthersQueries = () =>
  queryClient.removeQueries({
    predicate: ({ queryKey: [name, userId] }) =>
      PERSONAL_QUERIES.includes(name) && userId !== null && userId !== ownerId(),
  });

const forgetSentForms = () => queryClient.getMutationCache().clear();

const cleanUps = createSignal();

/** For what a screen holds in its own state. */
export const onCleanUp = cleanUps.subscribe;

/** They also run at launch, to finish what a crash cut short, so each must spare the present owner. */
const STEPS = [forgetOthersQueries, forgetSentForms, clearDrafts, emptyTrayIfLeft, cleanUps.emit];

const cleanUp = () =>
  STEPS.forEach(async (step) => {
    try {
      await step();
    } catch (error) {
      reportError(error, "cleaning up after an owner");
    }
  });

export const cleanUpAfterOwners = () => {
  cleanUp();
  return watchStore(selectOwnerId, (_ownerId, previous) => previous !== null && cleanUp());
};
