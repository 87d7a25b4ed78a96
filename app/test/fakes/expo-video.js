import { useMemo } from "react";
import { View } from "react-native";
import createSignal from "../../src/utils/createSignal";

const createPlayer = (source) => {
  const statusChanges = createSignal();
  const player = {
    source,
    status: "loading",
    playing: false,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    addListener: (_name, listener) => ({ remove: statusChanges.subscribe(listener) }),
    /** For tests: the video has become "readyToPlay", or has met an "error". */
    become: (status) => {
      player.status = status;
      statusChanges.emit({ status });
    },
  };
  return player;
};

export const useVideoPlayer = (source, setUp) =>
  useMemo(() => {
    const player = createPlayer(source);
    setUp(player);
    return player;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- as in expo-video, only a new source makes a new player
  }, [source]);

export const VideoView = (props) => <View testID="video" {...props} />;
