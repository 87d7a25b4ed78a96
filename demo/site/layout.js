import { createRandom, times } from "../random.js";
import { distance, fromPlace, intoPlace, isInOval, oval, walkCurve } from "./geometry.js";

export const ROAD_HALF_WIDTH = 2.7;
export const STREET_HALF_WIDTH = 4.4;
export const FRONT_GARDEN = 5.5;
const BACK_GARDEN = 9;
export const DRIVE = 3.4;
const SIDE_PATH = 1;
const OUTER_WALLS = 0.6;

/** A lot's origin is the middle of the house's front wall. Its drive is on the +x side. */
function measureLot(houseType) {
  const width = houseType.width + OUTER_WALLS;
  const depth = houseType.depth + OUTER_WALLS;
  const left = -width / 2 - (houseType.isPaired ? 0 : SIDE_PATH);
  return { houseType, width, depth, left, right: width / 2 + DRIVE, back: depth + BACK_GARDEN };
}

export function isOnLot(point, lot, margin = 0) {
  if (Math.abs(point[0] - lot.x) + Math.abs(point[1] - lot.y) > 32 + 2 * margin) return false;
  const [x, y] = intoPlace(lot)(point);
  return (
    x > lot.left - margin &&
    x < lot.right + margin &&
    y > -FRONT_GARDEN - margin &&
    y < lot.back + margin
  );
}

export const isOnStreet = ([x, y], streets, margin = 0) => {
  const reach = (STREET_HALF_WIDTH + margin) ** 2;
  return streets.some((street) => street.some((at) => (at.x - x) ** 2 + (at.y - y) ** 2 < reach));
};

function hasRoom(lot, { lots, streets, green }) {
  const probes = [lot.left + 0.3, 0, lot.right - 0.3].flatMap((x) =>
    [-3, 2, lot.depth, lot.back - 0.5].map((y) => fromPlace(lot)([x, y])),
  );
  return !probes.some(
    (probe) =>
      isInOval(probe, green) ||
      lots.some((other) => isOnLot(probe, other)) ||
      isOnStreet(probe, streets),
  );
}

/** One detached house, or a mirrored pair, facing the street at `place`. */
function lotsBeside(place, side, size, mirror) {
  const facing = { ...place, angle: place.angle + (side < 0 ? Math.PI : 0) };
  const lotAt = (along, hand) => {
    const [x, y] = fromPlace(facing)([along, STREET_HALF_WIDTH + FRONT_GARDEN]);
    return { ...size, x, y, angle: facing.angle, mirror: hand };
  };
  return size.houseType.isPaired
    ? [-side, side].map((hand) => lotAt((hand * size.width) / 2, hand))
    : [lotAt((-mirror * (size.left + size.right)) / 2, mirror)];
}

const ringAround = ([x, y, radiusX, radiusY]) => {
  const ring = oval([x, y, radiusX + 5, radiusY + 5], { corners: 12 });
  const join = ring[0].map((value, axis) => (value + ring[1][axis]) / 2);
  const [first, ...rest] = ring;
  // It runs a little past its start, to leave no gap.
  return [join, ...rest, first, join.map((value, axis) => value + (ring[1][axis] - value) * 0.3)];
};

const pairUp = (numbers) =>
  times(numbers.length / 2, (index) => numbers.slice(index * 2, index * 2 + 2));

/**
 * Lines a development's streets with as many houses as fit. One street circles the green; the
 * others are x, y, x, y… lists, and the last of them is the way in, which has no houses.
 */
export function layOutSite({ name, houseTypes, green, streets: lines, finishes }) {
  const random = createRandom(name);
  const streets = [ringAround(green), ...lines.map(pairUp)].map(walkCurve);
  const site = { name, green, streets, lots: [] };
  let built = 0;
  for (const street of streets.slice(0, -1)) {
    for (const side of [-1, 1]) {
      for (const place of street) {
        const size = measureLot(houseTypes[built % houseTypes.length]);
        const lots = lotsBeside(place, side, size, built % 2 ? 1 : -1);
        if (!lots.every((lot) => hasRoom(lot, site))) continue;
        const finish = { ...random.pick(finishes), seed: `${name} ${built}` };
        site.lots.push(...lots.map((lot) => ({ ...lot, finish })));
        built += 1;
      }
    }
  }
  return site;
}

export const distanceToHomes = (point, { lots }) =>
  Math.min(...lots.map((lot) => distance(point, [lot.x, lot.y])));
