import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import PlainBox from "./PlainBox";

const SIDE = 44;

const { box } = StyleSheet.create({
  box: {
    position: "absolute",
    width: SIDE,
    height: SIDE,
    margin: -SIDE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});

/** The animated styles that undo the picture's zoom, or null where markers go without. */
export const MarkerStyleContext = createContext(null);

/** Centres its child, which may overflow it, on a point (0–1) of its `ZoomablePicture`. */
const Marker = ({ x, y, style, testID, children }) => {
  const counterZoom = useContext(MarkerStyleContext);
  const Box = counterZoom ? Animated.View : PlainBox;
  const place = { left: `${x * 100}%`, top: `${y * 100}%` };
  return (
    <Box testID={testID} style={[box, style, place, counterZoom]}>
      {children}
    </Box>
  );
};

export default Marker;
