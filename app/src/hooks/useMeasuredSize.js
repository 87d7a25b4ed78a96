import { useState } from "react";
import { Dimensions } from "react-native";

/**
 * A large view's `{width, height}` and the `onLayout` that measures it. The window's size serves
 * until then, so that the first render need not be empty.
 */
const useMeasuredSize = () => {
  const [size, setSize] = useState(() => Dimensions.get("window"));
  const onLayout = ({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // In a browser, a screen that another one covers measures nothing.
    if (width === 0 || height === 0) return;
    if (width !== size.width || height !== size.height) setSize({ width, height });
  };
  return [size, onLayout];
};

export default useMeasuredSize;
