import { useEffect, useMemo } from "react";
import { View } from "react-native";
import createSignal from "../../src/utils/createSignal";

const createPlayer = (source) => {
  const statusChanges = createSignal();
  const setPlaying = (isPlaying) => () => {
    if (player.isReleased) throw new Error("Cannot use shared object that was already released");
    player.playing = isPlaying;
  };
  const player = {
    source,
    status: "loading",
    playing: false,
    play: setPlaying(true),
    pause: setPlaying(false),
    addListener: (_name, listener) => ({ remove: statusChanges.subscribe(listener) }),
    /** For tests: the video has become "readyToPlay", or has met an "error". */
    become: (status) => {
      player.status = status;
      statusChanges.emit({ status });
    },
  };
  return player;
};

export const useVideoPlayer = (source, setUp) => {
  const player = useMemo(() => {
    const created = createPlayer(source);
    setUp(created);
    return created;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- as in expo-video, only a new source makes a new player
  }, [source]);
  useEffect(() => () => void (player.isReleased = true), [player]);
  return player;
};

export const VideoView = (props) => <View testID="video" {...props} />;
