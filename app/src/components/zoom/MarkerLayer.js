import { useMemo } from "react";
import { View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { areaInView, holdsArea } from "./zoomGeometry";
import { OWN_LAYER } from "./ownLayer";

/** In points beyond the viewport: how far markers are drawn, and how near their end may come. */
const DRAWN_MARGIN = 180;
const LEAST_MARGIN = 20;

/**
 * Markers are laid out for the view at rest, at their true size and so sharp, and then ride on the
 * picture: a gesture moves one view, however many they are. Only those near the viewport are
 * drawn, so a gesture that would run out of them has them laid out again.
 */
const MarkerLayer = ({ frame, view, restingView, renderMarkers }) => {
  const { scale } = restingView;
  const size = useMemo(
    () => ({ width: frame.width * scale, height: frame.height * scale }),
    [frame, scale],
  );
  const area = useMemo(() => areaInView(frame, restingView, DRAWN_MARGIN), [frame, restingView]);

  // Naming the area that was left asks once for each, however long React takes to answer.
  const areaName = Object.values(area).join();
  useAnimatedReaction(
    () => (holdsArea(area, areaInView(frame, view.read(), LEAST_MARGIN)) ? null : areaName),
    (leftArea, before) => {
      if (leftArea !== null && leftArea !== before) view.rest();
    },
  );

  // With no size of its own, it shrinks about the picture's corner.
  const place = { position: "absolute", width: 0, height: 0, transform: [{ scale: 1 / scale }] };
  return (
    <View aria-hidden style={[place, OWN_LAYER]}>
      {renderMarkers(size, area)}
    </View>
  );
};

export default MarkerLayer;
