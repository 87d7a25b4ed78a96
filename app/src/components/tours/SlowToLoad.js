import { useEffect, useState } from "react";
import { View } from "react-native";
import Notice from "../states/Notice";
import Button from "../ui/Button";

const PATIENCE_MS = 15_000;

/**
 * Render it while something is loading. Players and pages never give up by themselves, so after a
 * while it offers Retry. The loading goes on beneath it, since on a weak signal it may yet finish.
 */
const SlowToLoad = ({ what, onRetry }) => {
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isOverdue) return null;
  return (
    // Clear of a player's controls, and of the hero's dots.
    <View className="absolute bottom-[76px] w-full max-w-page self-center px-4">
      <Notice icon="time-outline" message={`This ${what} is slow to load.`}>
        <View className="flex-row">
          <Button isSmall label="Retry" onPress={onRetry} />
        </View>
      </Notice>
    </View>
  );
};

export default SlowToLoad;
