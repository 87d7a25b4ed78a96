import { memo, useMemo } from "react";
import { layOutMarkers, selectedMarker } from "./markers";
import MarkerTile from "./MarkerTile";

// Android gives an SVG a bitmap of its whole size, which for a plan at full zoom would be over
// 100 MB. Tiles cover only the area in view, and a pan or a live change draws only those it touches.
const TILE_SIDE = 200;

const tileAt = (points) => Math.floor(points / TILE_SIDE);

const tilesIn = (area, size, markers) => {
  const [left, right] = [area.left, area.right].map((x) => tileAt(x * size.width));
  const [top, bottom] = [area.top, area.bottom].map((y) => tileAt(y * size.height));
  const tiles = {};
  for (const marker of markers) {
    const column = tileAt(marker.x);
    const row = tileAt(marker.y);
    if (column < left || column > right || row < top || row > bottom) continue;
    (tiles[`${column} ${row}`] ??= []).push(marker);
  }
  return Object.entries(tiles);
};

/** The hotspots in an `area` (0–1) of a plan shown at `size`. The plan reports taps itself. */
const Hotspots = ({ hotspots, size, area, selected }) => {
  const markers = useMemo(() => layOutMarkers(hotspots, size), [hotspots, size]);
  const chosen = selected && hotspots.find(({ plots }) => plots.includes(selected));
  const others = markers.filter(({ hotspot }) => hotspot !== chosen);
  return (
    <>
      {tilesIn(area, size, others).map(([key, inTile]) => (
        <MarkerTile key={key} markers={inTile} />
      ))}
      {chosen && <MarkerTile markers={[selectedMarker(chosen, size, selected)]} />}
    </>
  );
};

export default memo(Hotspots);
