import { showToast } from "../toast";
import { onSessionLost } from "./session";

const WORDS = {
  deleted: "Your account has been deleted",
  expired: "You’ve been signed out. Sign in again from Account.",
};

const announceLostSessions = () => onSessionLost((reason) => showToast(WORDS[reason]));

export default announceLostSessions;
