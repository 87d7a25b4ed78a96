import { createGrid } from "./grid";

/*
 * A marker is a hotspot as it is drawn on a plan of some size, in points: a badge with a `label`
 * where there is room for one, and a dot elsewhere.
 */

const BADGE_SIZE = 26;
const DOT_SIZE = 11;
const SELECTED_SCALE = 1.4;
const CHARACTER_WIDTH = 6.5;
const TAP_REACH = 20;

/** How far a badge may reach over a dot's rim. */
const RIM_OVERLAP = 3;

/** A plan smaller than this that has room for no badge gets a few, `LANDMARK_GAP` apart. */
const OVERVIEW_SIDE = 600;
const LANDMARK_GAP = 64;

const badgeWidth = (label) => Math.max(BADGE_SIZE, Math.ceil(label.length * CHARACTER_WIDTH) + 10);

const markerOf = (hotspot, size, { plot, label, width, height }) => ({
  hotspot,
  plot,
  label,
  width,
  height,
  x: Math.round(hotspot.x * size.width),
  y: Math.round(hotspot.y * size.height),
  isDimmed: hotspot.isDimmed,
});

const dotOf = (hotspot, size) =>
  markerOf(hotspot, size, { plot: hotspot.plot, label: null, width: DOT_SIZE, height: DOT_SIZE });

const badgeOf = (hotspot, size) => {
  const { plot, choices } = hotspot;
  const label = choices.length === 1 ? plot.plotNumber : `${choices.length} flats`;
  return markerOf(hotspot, size, { plot, label, width: badgeWidth(label), height: BADGE_SIZE });
};

/** The larger badge of a plot that has been chosen at a hotspot. */
export const selectedMarker = (hotspot, size, plot) => ({
  ...markerOf(hotspot, size, {
    plot,
    label: plot.plotNumber,
    width: badgeWidth(plot.plotNumber) * SELECTED_SCALE,
    height: BADGE_SIZE * SELECTED_SCALE,
  }),
  isDimmed: hotspot.isDimmed || !hotspot.choices.includes(plot),
});

/** From edge to edge, taking each as a pill. It is negative where they overlap. */
export const gapBetween = (a, b) => {
  const straightSides = (a.width - a.height + b.width - b.height) / 2;
  const across = Math.max(0, Math.abs(a.x - b.x) - straightSides);
  return Math.hypot(across, a.y - b.y) - (a.height + b.height) / 2;
};

/**
 * The markers of a plan shown at `size`. Matches get their badges first, blocks before houses, and
 * may cover dimmed dots. No badge covers another, or a match's dot, except that an overview with room
 * for none keeps a few to find one's way by.
 */
export const layOutMarkers = (hotspots, size) => {
  const spots = hotspots
    .map((hotspot) => ({ dot: dotOf(hotspot, size), badge: badgeOf(hotspot, size) }))
    .sort((a, b) => b.dot.hotspot.choices.length - a.dot.hotspot.choices.length);
  const widest = Math.max(BADGE_SIZE, ...spots.map(({ badge }) => badge.width));
  const [dots, badges] = [createGrid(widest), createGrid(widest + LANDMARK_GAP)];
  const numbered = new Set();

  const isClearOf = (grid, marker, gap = 0) =>
    !grid.findNear(
      marker,
      (other) => other.hotspot !== marker.hotspot && gapBetween(marker, other) < gap,
    );
  const numberThose = (candidates, hasRoom) => {
    for (const spot of candidates) {
      if (numbered.has(spot) || !hasRoom(spot.badge)) continue;
      numbered.add(spot);
      badges.add(spot.badge);
    }
  };
  const coversNothing = (badge) => isClearOf(dots, badge, -RIM_OVERLAP) && isClearOf(badges, badge);

  const matches = spots.filter(({ dot }) => !dot.isDimmed);
  for (const { dot } of matches) dots.add(dot);
  numberThose(matches, coversNothing);
  if (numbered.size === 0 && Math.max(size.width, size.height) < OVERVIEW_SIDE) {
    numberThose(matches, (badge) => isClearOf(badges, badge, LANDMARK_GAP));
  }

  const dimmed = spots.filter(({ dot }) => dot.isDimmed);
  for (const { dot } of dimmed) dots.add(dot);
  numberThose(dimmed, coversNothing);

  return spots.flatMap((spot) => {
    if (numbered.has(spot)) return spot.badge;
    return isClearOf(badges, spot.dot, -DOT_SIZE / 2) ? spot.dot : [];
  });
};

/**
 * The hotspot that a tap at a `point` (0–1) means: the nearest match within a finger's reach, or
 * else the nearest dimmed one.
 */
export const hotspotAtTap = (hotspots, point, size) => {
  const finger = { x: point.x * size.width, y: point.y * size.height, width: 0, height: 0 };
  const [meant] = layOutMarkers(hotspots, size)
    .map((marker) => ({ ...marker, gap: gapBetween(finger, marker) }))
    .filter(({ gap }) => gap <= TAP_REACH)
    .sort((a, b) => a.isDimmed - b.isDimmed || a.gap - b.gap);
  return meant?.hotspot;
};
