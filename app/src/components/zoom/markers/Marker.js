import { use } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { CounterZoomStyle } from "./CounterZoom";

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

/** Centres its child, which may overflow it, on a point (0–1) of its `ZoomablePicture`. */
const Marker = ({ x, y, zIndex, opacity, testID, children }) => {
  const counterZoom = use(CounterZoomStyle);
  const Box = counterZoom ? Animated.View : View;
  const place = { left: `${x * 100}%`, top: `${y * 100}%`, zIndex, opacity };
  return (
    <Box testID={testID} style={[box, place, counterZoom]}>
      {children}
    </Box>
  );
};

export default Marker;
