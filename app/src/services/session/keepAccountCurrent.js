import { onlineManager } from "@tanstack/react-query";
import { selectUserId } from "../../redux/slices/sessionSlice";
import { watchStore } from "../../redux/store";
import ApiError from "../api/ApiError";
import { reportError } from "../../utils/crashes/crashReports";
import { fetchAccountFavourites } from "../favourites/accountFavourites";
import { refreshPreferences } from "../alerts/preferences";
import { checkForDeletions } from "./deletion";
import { sendEndedTokens } from "./endedTokens";
import { signedInId } from "./session";

// The event stream is public, so it cannot say what one person did on another device.
const POLL_MS = 60_000;

const catchUp = () => {
  const userId = signedInId();
  if (userId) {
    fetchAccountFavourites(userId);
    refreshPreferences(userId);
  }
  sendEndedTokens();
  checkForDeletions().catch((error) => {
    // A failed request is made again at the next poll.
    if (!(error instanceof ApiError)) reportError(error, "checking for a deleted account");
  });
};

/** Catches up with the account now, on sign-in, on reconnection and every minute. */
const keepAccountCurrent = () => {
  catchUp();
  const poll = setInterval(catchUp, POLL_MS);
  const stops = [
    watchStore(selectUserId, catchUp),
    onlineManager.subscribe((isOnline) => isOnline && catchUp()),
    () => clearInterval(poll),
  ];
  return () => stops.forEach((stop) => stop());
};

export default keepAccountCurrent;
