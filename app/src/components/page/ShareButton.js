import useShare from "../../hooks/useShare";
import RoundButton from "../ui/RoundButton";
import outsidePreview from "./outsidePreview";

const ShareButton = (link) => (
  <RoundButton label="Share" icon="share-outline" onPress={useShare(link)} />
);

export default outsidePreview(ShareButton);
