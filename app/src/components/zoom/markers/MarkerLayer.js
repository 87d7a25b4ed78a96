import { View } from "react-native";
import { OWN_LAYER } from "../ownLayer";
import CounterZoom from "./CounterZoom";

const MOST_COUNTER_ZOOMED = 120;

/**
 * Keeps markers at their drawn size, and so sharp, while the picture zooms. Each marker undoes the
 * zoom on every frame. With too many for that, the layer is laid out afresh where a zoom ends, and
 * they grow with the picture only while the fingers are down.
 */
const MarkerLayer = ({ frame, scale, restingScale, markerCount, children }) => {
  const isCrowded = markerCount > MOST_COUNTER_ZOOMED;
  const layoutScale = isCrowded ? restingScale : 1;
  const [width, height] = [frame.width * layoutScale, frame.height * layoutScale];
  return (
    <View
      aria-hidden
      style={[
        isCrowded && OWN_LAYER,
        {
          position: "absolute",
          left: (frame.width - width) / 2,
          top: (frame.height - height) / 2,
          width,
          height,
          transform: [{ scale: 1 / layoutScale }],
        },
      ]}
    >
      {isCrowded ? children : <CounterZoom scale={scale}>{children}</CounterZoom>}
    </View>
  );
};

export default MarkerLayer;
