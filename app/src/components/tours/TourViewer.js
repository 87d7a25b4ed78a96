import { useIsFocused } from "@react-navigation/native";
import { SERVER_URL } from "../../constants/api";
import { mediaUrl } from "../../utils/mediaUrl";
import Retryable from "../states/Retryable";
import TourPage from "./TourPage";
import VideoPlayer from "./VideoPlayer";

const panoramaPage = (pictureUrl) =>
  `${SERVER_URL}/tours/panorama.html?picture=${encodeURIComponent(mediaUrl(pictureUrl, "zoom"))}`;

const TourViewer = ({ tour: { kind, url, title } }) => {
  const isFocused = useIsFocused();
  if (kind === "video") return <VideoPlayer url={url} label={title} style={{ flex: 1 }} />;
  // A page cannot be paused, so under another screen it is closed to stop its sound.
  if (!isFocused) return null;
  const isOurs = kind === "tour_panorama";
  return (
    <Retryable key={url} what="this tour">
      {(onFail) => (
        <TourPage
          url={isOurs ? panoramaPage(url) : url}
          title={title}
          isOurs={isOurs}
          onFail={onFail}
        />
      )}
    </Retryable>
  );
};

export default TourViewer;
