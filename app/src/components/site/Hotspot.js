import { memo } from "react";
import { BADGE_SIZE, badgeWidth } from "../../utils/hotspots";
import Marker from "../zoom/Marker";
import HotspotFace from "./HotspotFace";

// Room for the largest look, so that no look moves the marker.
const ROOM = 20;
const LAYERS = { dot: 0, badge: 1, selected: 2 };
const DIMMED_OPACITY = 0.35;

/** A plot on the site plan. The plan reports taps itself, so this takes none. */
const Hotspot = ({ plot, look, isDimmed }) => (
  <Marker
    testID={`hotspot-${plot.plotNumber}`}
    x={plot.hotspotX}
    y={plot.hotspotY}
    width={badgeWidth(plot.plotNumber) + ROOM}
    height={BADGE_SIZE + ROOM}
    style={{ zIndex: LAYERS[look], opacity: isDimmed ? DIMMED_OPACITY : 1 }}
  >
    <HotspotFace status={plot.status} plotNumber={plot.plotNumber} look={look} />
  </Marker>
);

export default memo(Hotspot);
