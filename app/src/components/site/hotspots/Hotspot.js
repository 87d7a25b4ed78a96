import { memo } from "react";
import Marker from "../../zoom/markers/Marker";
import { BADGE_SIZE, badgeWidth, DOT_SIZE } from "./badges";
import StatusShape from "./StatusShape";

const Z_INDEXES = { dot: 0, badge: 1, selected: 2 };
const SELECTED_SCALE = 1.4;

const shapeFor = ({ plotNumber }, look) => {
  if (look === "dot") return { width: DOT_SIZE, rim: 1.5 };
  const scale = look === "selected" ? SELECTED_SCALE : 1;
  const [width, height] = [badgeWidth(plotNumber) * scale, BADGE_SIZE * scale];
  return { width, height, rim: 2 * scale, label: plotNumber };
};

/** `look` is "dot", "badge" or "selected". The plan reports taps itself, so this takes none. */
const Hotspot = ({ plot, look, opacity }) => (
  <Marker
    testID={`hotspot-${plot.plotNumber}`}
    x={plot.hotspotX}
    y={plot.hotspotY}
    zIndex={Z_INDEXES[look]}
    opacity={opacity}
  >
    <StatusShape status={plot.status} {...shapeFor(plot, look)} />
  </Marker>
);

export default memo(Hotspot);
