import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

export const Bone = ({ className }) => <View className={`bg-sold-wash ${className}`} />;

/** A loading page: `Bone`s in the page's shape, shimmering together. */
const Skeleton = ({ className, children }) => {
  const opacity = useSharedValue(1);
  useEffect(() => {
    // Reanimated stands still by itself under the system's reduce-motion setting.
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const shimmer = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={shimmer}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
};

export default Skeleton;
