import { useState } from "react";

/** A view's `{width, height}`, null until it is known, and the `onLayout` that measures it. */
const useMeasuredSize = () => {
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // In a browser, a screen that another one covers measures nothing.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size?.height) setSize({ width, height });
  };
  return [size, onLayout];
};

export default useMeasuredSize;
