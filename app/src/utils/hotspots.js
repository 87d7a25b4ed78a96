const TAP_REACH = 32;
const SAME_PLACE = 0.002;

export const hasHotspot = (plot) => plot.hotspotX != null && plot.hotspotY != null;

export const hotspotPoint = (plot) => ({ x: plot.hotspotX, y: plot.hotspotY });

const gapBetween = (plot, point, size) =>
  Math.hypot((plot.hotspotX - point.x) * size.width, (plot.hotspotY - point.y) * size.height);

/** Flats in one block share a hotspot. */
export const sharePlace = (a, b) =>
  Math.abs(a.hotspotX - b.hotspotX) < SAME_PLACE && Math.abs(a.hotspotY - b.hotspotY) < SAME_PLACE;

/**
 * The plot that a tap picks on a plan shown at `size`: the nearest within a finger's reach, or null.
 * Tapping a shared hotspot again moves on to its next plot.
 */
export const plotAtTap = (plots, point, size, selectedId) => {
  const [nearest] = plots
    .map((plot) => ({ plot, gap: gapBetween(plot, point, size) }))
    .filter(({ gap }) => gap <= TAP_REACH)
    .sort((a, b) => a.gap - b.gap);
  if (!nearest) return null;
  const here = plots.filter((plot) => sharePlace(plot, nearest.plot));
  return here[(here.findIndex((plot) => plot.id === selectedId) + 1) % here.length];
};
