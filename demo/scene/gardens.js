import { createRandom, times } from "../random.js";
import { fromPlace, rectangle } from "../site/geometry.js";
import { DRIVE, FRONT_GARDEN } from "../site/layout.js";
import { car, fence } from "./fixtures.js";
import { doorOffset, house } from "./house.js";
import { GREENS, shrub, tree } from "./plants.js";

const CAR_COLOURS = ["#eef0f2", "#2f4f7a", "#a83a34", "#59626c", "#b8c0c8", "#35594c"];
const FLOWERS = ["#b79ae0", "#fff6ea", "#f291b0", "#f7d560", null];

/** A house with all that stands on its lot, and the shapes of its lawn, drive and paths. */
export function furnishLot(lot, leafColours) {
  const { left, right, back, width, depth } = lot;
  const random = createRandom([lot.x, lot.y]);
  const at = fromPlace(lot);
  // Every shape must wind the same way, or overlapping ones would cancel out.
  const patch = (...sides) =>
    (lot.mirror > 0 ? rectangle(...sides) : rectangle(...sides).reverse()).map(at);
  const door = doorOffset(lot);
  const drive = right - DRIVE + 0.3;
  const fenceLine = [
    [left, depth],
    [left, back],
    [right, back],
    [right, depth - 1],
    [width / 2, depth - 1],
  ].map(at);
  const row = (from, to, gap, plant) =>
    times(Math.max(0, Math.floor((to - from) / gap)), (index) => plant(from + gap * (index + 0.5)));
  const hedgeColour = random.pick(GREENS);

  const things = [
    house(lot),
    ...fenceLine.slice(1).flatMap((to, index) => fence(fenceLine[index], to)),
    ...row(left, door - 0.6, 0.7, (x) => shrub(at([x, 0.7 - FRONT_GARDEN]), 0.52, hedgeColour)),
    ...row(-width / 2, door - 0.8, 1, (x) =>
      shrub(at([x, -1.5]), random.between(0.4, 0.6), random.pick(GREENS), random.pick(FLOWERS)),
    ),
    ...row(door + 0.9, width / 2, 1, (x) =>
      shrub(at([x, -1.2]), random.between(0.4, 0.6), random.pick(GREENS), random.pick(FLOWERS)),
    ),
    random.chance(0.6) &&
      car(at([drive + 1.5, random.between(-2.6, -1.6)]), lot.angle, random.pick(CAR_COLOURS)),
    random.chance(0.6) &&
      tree(
        at([random.between(left + 2, right - 2), back - 2.2]),
        random.between(1.6, 2.6),
        random.pick(leafColours),
      ),
  ];
  return {
    things: things.filter(Boolean),
    lawns: [patch(left, -FRONT_GARDEN - 1, right - left, back + FRONT_GARDEN + 1)],
    stripes: row(left, right, 1.8, (x) => patch(x - 0.45, depth, 0.9, back - depth)),
    beds: [patch(-width / 2, -2, width, 2)],
    drives: [patch(drive, -FRONT_GARDEN - 2, DRIVE - 0.4, FRONT_GARDEN + depth + 1)],
    paths: [
      patch(door - 0.55, -FRONT_GARDEN - 1.5, 1.1, FRONT_GARDEN + 1.5),
      patch(-width / 2, depth, width * 0.75, 2.8),
    ],
  };
}
