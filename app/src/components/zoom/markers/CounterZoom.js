import { createContext } from "react";
import { useAnimatedStyle } from "react-native-reanimated";

export const CounterZoomStyle = createContext(null);

/** Shrinks each `Marker` inside it by as much as `scale` enlarges the picture, on the UI thread. */
const CounterZoom = ({ scale, children }) => {
  const style = useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));
  return <CounterZoomStyle value={style}>{children}</CounterZoomStyle>;
};

export default CounterZoom;
