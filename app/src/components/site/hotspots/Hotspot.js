import { memo } from "react";
import { StyleSheet } from "react-native";
import { BADGE_SIZE, badgeWidth, DOT_SIZE } from "../../../utils/hotspots";
import Marker from "../../zoom/Marker";
import StatusShape from "./StatusShape";

const styles = StyleSheet.create({
  badge: { zIndex: 1 },
  selected: { zIndex: 2 },
  dimmed: { opacity: 0.35 },
});

const SELECTED_SCALE = 1.4;

const shapeFor = ({ plotNumber }, look) => {
  if (look === "dot") return { width: DOT_SIZE, rim: 1.5 };
  const scale = look === "selected" ? SELECTED_SCALE : 1;
  const [width, height] = [badgeWidth(plotNumber) * scale, BADGE_SIZE * scale];
  return { width, height, rim: 2 * scale, label: plotNumber };
};

/** `look` is "dot", "badge" or "selected". The plan reports taps itself, so this takes none. */
const Hotspot = ({ plot, look, isDimmed }) => (
  <Marker
    testID={`hotspot-${plot.plotNumber}`}
    x={plot.hotspotX}
    y={plot.hotspotY}
    style={[styles[look], isDimmed && styles.dimmed]}
  >
    <StatusShape status={plot.status} {...shapeFor(plot, look)} />
  </Marker>
);

export default memo(Hotspot);
