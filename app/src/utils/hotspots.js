/** In points. A hotspot is a numbered badge where there is room for one, and a dot elsewhere. */
export const BADGE_SIZE = 30;
export const DOT_SIZE = 12;

const TAP_REACH = 32;
const SAME_PLACE = 0.002;
const CHARACTER_WIDTH = 7.5;

export const hasHotspot = (plot) => plot.hotspotX != null && plot.hotspotY != null;

export const hotspotPoint = (plot) => ({ x: plot.hotspotX, y: plot.hotspotY });

export const badgeWidth = (plotNumber) =>
  Math.max(BADGE_SIZE, Math.ceil(plotNumber.length * CHARACTER_WIDTH) + 12);

const gapBetween = (plot, point, size) =>
  Math.hypot((plot.hotspotX - point.x) * size.width, (plot.hotspotY - point.y) * size.height);

/** Flats in one block share a hotspot. */
const sharePlace = (a, b) =>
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

/** Finds neighbours through a grid, so that the cost grows with the plots and not their square. */
const neighbourFinder = (spots, cellSide) => {
  const cells = new Map();
  const keyOf = (spot, across, down) =>
    (Math.floor(spot.x / cellSide) + across) * 10_000 + Math.floor(spot.y / cellSide) + down;
  for (const spot of spots) {
    const key = keyOf(spot, 0, 0);
    if (!cells.has(key)) cells.set(key, []);
    cells.get(key).push(spot);
  }
  const steps = [0, -1, 1];
  return (spot, test) =>
    steps.some((across) => steps.some((down) => cells.get(keyOf(spot, across, down))?.some(test)));
};

/**
 * The ids of the plots that show their number on a plan shown at `size`. No badge overlaps another
 * or hides a neighbour's dot, and where two compete the one that comes first in `plots` wins.
 */
export const numberedPlotIds = (plots, size) => {
  const spots = plots.map((plot) => ({
    plot,
    x: plot.hotspotX * size.width,
    y: plot.hotspotY * size.height,
    stretch: (badgeWidth(plot.plotNumber) - BADGE_SIZE) / 2,
  }));
  const widest = spots.reduce((most, spot) => Math.max(most, spot.stretch), 0);
  const hasNeighbour = neighbourFinder(spots, BADGE_SIZE + 2 * widest);
  const numbered = new Set();

  const isInTheWay = (spot, other) => {
    const isBadge = numbered.has(other.plot.id);
    if (!isBadge && sharePlace(spot.plot, other.plot)) return false;
    const stretch = spot.stretch + (isBadge ? other.stretch : 0);
    const gap = Math.hypot(Math.max(0, Math.abs(spot.x - other.x) - stretch), spot.y - other.y);
    return gap < (BADGE_SIZE + (isBadge ? BADGE_SIZE : DOT_SIZE)) / 2;
  };

  for (const spot of spots) {
    if (!hasNeighbour(spot, (other) => isInTheWay(spot, other))) numbered.add(spot.plot.id);
  }
  return numbered;
};
