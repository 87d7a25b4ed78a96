import Animated, { useAnimatedStyle } from "react-native-reanimated";

/** A box that follows the zoom's `view` on the UI thread. */
const MovingBox = ({ view: { scale, x, y }, style, ...props }) => {
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return <Animated.View style={[style, moved]} {...props} />;
};

export default MovingBox;
