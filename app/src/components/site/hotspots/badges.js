import { sharePlace } from "../../../utils/hotspots";

/** In points. A hotspot is a numbered badge where there is room for one, and a dot elsewhere. */
export const BADGE_SIZE = 30;
export const DOT_SIZE = 12;

const CHARACTER_WIDTH = 7.5;
const STEPS = [-1, 0, 1];

export const badgeWidth = (plotNumber) =>
  Math.max(BADGE_SIZE, Math.ceil(plotNumber.length * CHARACTER_WIDTH) + 12);

/** Finds neighbours through a grid, so that the cost grows with the plots and not their square. */
const cellFinder = (spots, cellSide) => {
  const cells = new Map();
  const keyOf = (spot, across, down) =>
    (Math.floor(spot.x / cellSide) + across) * 10_000 + Math.floor(spot.y / cellSide) + down;
  for (const spot of spots) {
    const key = keyOf(spot, 0, 0);
    if (!cells.has(key)) cells.set(key, []);
    cells.get(key).push(spot);
  }
  return (spot) =>
    STEPS.flatMap((across) => STEPS.map((down) => cells.get(keyOf(spot, across, down)) ?? []));
};

const gapBetween = (a, b, stretch) =>
  Math.hypot(Math.max(0, Math.abs(a.x - b.x) - stretch), a.y - b.y);

const hidesDot = (badge, dot) =>
  gapBetween(badge, dot, badge.stretch) < (BADGE_SIZE + DOT_SIZE) / 2 &&
  !sharePlace(badge.plot, dot.plot);

const overlap = (a, b) => a !== b && gapBetween(a, b, a.stretch + b.stretch) < BADGE_SIZE;

/**
 * The plots whose badge would hide no neighbour's dot on a plan shown at `size`, each as its `id`
 * and the `rivalIds` of those whose badges it would overlap.
 */
export const badgeCandidates = (plots, size) => {
  const spots = plots.map((plot) => ({
    plot,
    x: plot.hotspotX * size.width,
    y: plot.hotspotY * size.height,
    stretch: (badgeWidth(plot.plotNumber) - BADGE_SIZE) / 2,
  }));
  const widest = spots.reduce((most, spot) => Math.max(most, spot.stretch), 0);
  const cellsAround = cellFinder(spots, BADGE_SIZE + 2 * widest);

  return spots.flatMap((spot) => {
    const cells = cellsAround(spot);
    if (cells.some((cell) => cell.some((other) => hidesDot(spot, other)))) return [];
    const rivals = cells.flatMap((cell) => cell.filter((other) => overlap(spot, other)));
    return { id: spot.plot.id, rivalIds: rivals.map(({ plot }) => plot.id) };
  });
};

/** The ids of the candidates that show their number. Among rivals the preferred win, then the first. */
export const numberedPlotIds = (candidates, preferredIds) => {
  const preferred = preferredIds ? candidates.filter(({ id }) => preferredIds.has(id)) : [];
  const numbered = new Set();
  for (const { id, rivalIds } of [...preferred, ...candidates]) {
    if (!rivalIds.some((rivalId) => numbered.has(rivalId))) numbered.add(id);
  }
  return numbered;
};
