import { useIsFocused } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { SERVER_URL } from "../../constants/api";
import { mediaUrl } from "../../services/pictures/mediaUrl";
import Retryable from "../states/Retryable";
import SlowToLoad from "./SlowToLoad";
import TourPage from "./TourPage";
import VideoPlayer from "./VideoPlayer";

const panoramaPage = (pictureUrl) =>
  `${SERVER_URL}/tours/panorama.html?picture=${encodeURIComponent(mediaUrl(pictureUrl, "zoom"))}&reportLoad`;

const Tour = ({ tour: { kind, url, title }, onFail, onRetry }) => {
  const [hasLoaded, setHasLoaded] = useState(false);
  const onMessage = useCallback(
    (message) => (message === "loaded" ? setHasLoaded(true) : onFail()),
    [onFail],
  );
  // Our own page is there long before its picture, so it says when that has come.
  const page =
    kind === "tour_panorama"
      ? { url: panoramaPage(url), isOurs: true, onMessage }
      : { url, onLoad: () => setHasLoaded(true) };
  return (
    <>
      <TourPage {...page} title={title} onFail={onFail} />
      {!hasLoaded && <SlowToLoad what="tour" onRetry={onRetry} />}
    </>
  );
};

const TourViewer = ({ tour }) => {
  const { kind, url, title } = tour;
  const isFocused = useIsFocused();
  if (kind === "video") return <VideoPlayer url={url} label={title} style={{ flex: 1 }} />;
  // A page cannot be paused, so under another screen it is closed to stop its sound.
  if (!isFocused) return null;
  return (
    <Retryable key={url} what="this tour">
      {(onFail, onRetry) => <Tour {...{ tour, onFail, onRetry }} />}
    </Retryable>
  );
};

export default TourViewer;
