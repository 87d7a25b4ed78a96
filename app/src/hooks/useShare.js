import { reportError } from "../utils/crashes/crashReports";
import { shareLink } from "../services/shareLink";
import { showToast } from "../services/toast";

/** A press handler that shares one of the app's links. */
const useShare = (link) => () =>
  shareLink(link).catch((error) => {
    reportError(error, "share");
    showToast("We couldn’t share this link.");
  });

export default useShare;
