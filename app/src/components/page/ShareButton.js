import useShare from "../../hooks/useShare";
import RoundButton from "../ui/RoundButton";

const ShareButton = (link) => (
  <RoundButton label="Share" icon="share-outline" onPress={useShare(link)} />
);

export default ShareButton;
