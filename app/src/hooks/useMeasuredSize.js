import { useState } from "react";
import { Dimensions } from "react-native";

/**
 * A large view's `{width, height}` and the `onLayout` that measures it. Until then it is taken to
 * fill the window but for `heightTaken`, so that the first render is seldom wasted.
 */
const useMeasuredSize = (heightTaken = 0) => {
  const [size, setSize] = useState(() => {
    const { width, height } = Dimensions.get("window");
    return { width, height: height - heightTaken };
  });
  const onLayout = ({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // In a browser, a screen that another one covers measures nothing.
    if (width === 0 || height === 0) return;
    // A phone rounds a layout to its own pixels.
    if (Math.hypot(width - size.width, height - size.height) >= 1) setSize({ width, height });
  };
  return [size, onLayout];
};

export default useMeasuredSize;
