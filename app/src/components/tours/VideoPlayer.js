import { useIsFocused } from "@react-navigation/native";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { colours } from "../../constants/theme";
import { mediaUrl } from "../../services/pictures/mediaUrl";
import Retryable from "../states/Retryable";
import SlowToLoad from "./SlowToLoad";

// Until its page has been touched, as on a direct link, a browser refuses to start any sound.
const mayPlaySound = () => globalThis.navigator?.userActivation?.hasBeenActive ?? true;

const Video = ({ url, label, isActive, isBackdrop, onFail, onRetry }) => {
  const player = useVideoPlayer(mediaUrl(url), (created) => {
    created.loop = isBackdrop;
    created.muted = isBackdrop;
    created.keepScreenOnWhilePlaying = !isBackdrop;
    // A silent backdrop must not stop the buyer's own music.
    if (isBackdrop) created.audioMixingMode = "mixWithOthers";
  });

  const [hasLoaded, setHasLoaded] = useState(false);
  const [isBuffering, setBuffering] = useState(false);
  useEffect(() => {
    const follow = ({ status }) => {
      setBuffering(status === "loading");
      if (status === "readyToPlay") setHasLoaded(true);
      if (status === "error") onFail();
    };
    follow(player);
    const subscription = player.addListener("statusChange", follow);
    return () => subscription.remove();
  }, [player, onFail]);

  const isMotionReduced = useReducedMotion();
  const [mayStart] = useState(mayPlaySound);
  const isStill = isBackdrop ? isMotionReduced : !mayStart;
  const shouldPlay = useIsFocused() && isActive && !isStill;
  useEffect(() => {
    // Not before it has loaded: a browser rejects play() on a video that then fails.
    if (!hasLoaded) return;
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, hasLoaded, shouldPlay]);

  return (
    <>
      <VideoView
        player={player}
        accessibilityLabel={label}
        nativeControls={!isBackdrop}
        contentFit={isBackdrop ? "cover" : "contain"}
        playsInline
        // Android's default surface ignores the clipping and movement of the views around it.
        surfaceType="textureView"
        style={{ width: "100%", height: "100%" }}
      />
      {!hasLoaded && (
        <ActivityIndicator
          accessibilityLabel="Loading"
          color={colours.paper}
          style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
        />
      )}
      {(!hasLoaded || isBuffering) && <SlowToLoad what="video" onRetry={onRetry} />}
    </>
  );
};

/**
 * Plays while `isActive` and its screen is in front. A backdrop is muted, loops, has no
 * controls and lets the screen sleep. `style` gives the size.
 */
const VideoPlayer = ({ url, label, isActive = true, isBackdrop = false, style }) => (
  <View className="overflow-hidden bg-ink" style={style}>
    <Retryable key={url} what="this video">
      {(onFail, onRetry) => <Video {...{ url, label, isActive, isBackdrop, onFail, onRetry }} />}
    </Retryable>
  </View>
);

export default VideoPlayer;
