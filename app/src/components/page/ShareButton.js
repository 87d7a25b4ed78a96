import { shareLink } from "../../services/shareLink";
import { showToast } from "../../services/toast";
import { reportError } from "../../utils/crashes/crashReports";
import RoundButton from "../ui/RoundButton";
import outsidePreview from "./outsidePreview";

const share = (link) =>
  shareLink(link).catch((error) => {
    reportError(error, "share");
    showToast("We couldn’t share this link.");
  });

const ShareButton = (link) => (
  <RoundButton label="Share" icon="share-outline" onPress={() => share(link)} />
);

export default outsidePreview(ShareButton);
