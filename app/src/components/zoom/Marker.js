import { createContext, useContext } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

/** The animated style that undoes the picture's zoom, or null where markers go without. */
export const MarkerStyleContext = createContext(null);

/** Centres its children on a point (0–1) of the `ZoomablePicture` that it is in. */
const Marker = ({ x, y, width, height, style, ...props }) => {
  const counterZoom = useContext(MarkerStyleContext);
  const box = {
    position: "absolute",
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
    alignItems: "center",
    justifyContent: "center",
  };
  return counterZoom ? (
    <Animated.View {...props} style={[box, style, ...counterZoom]} />
  ) : (
    <View {...props} style={[box, style]} />
  );
};

export default Marker;
