import { createRandom, times } from "../random.js";
import {
  distance,
  fromPlace,
  isInOval,
  oval,
  rectangle,
  ribbon,
  walkCurve,
} from "../site/geometry.js";
import {
  distanceToHomes,
  isOnLot,
  isOnStreet,
  ROAD_HALF_WIDTH,
  STREET_HALF_WIDTH,
} from "../site/layout.js";
import { sailingBoat } from "./fixtures.js";
import { furnishLot } from "./gardens.js";
import { buildGreen, grown } from "./green.js";
import { GREENS, tree } from "./plants.js";

const MEADOW = "#a9c97c";
const CROPS = ["#b9d185", "#9cc070", "#dcd493", "#c6d68a", "#8fb86c", "#e2cf86"];
const FIELD = 110;

/** A crooked patchwork of fields on the land that the site leaves free. */
function fieldsAround(site, random) {
  const corner = (column, row) => [
    FIELD * (column + 0.25 * Math.sin(row * 2.1 + column) + row * 0.2),
    FIELD * (row + 0.25 * Math.cos(column * 1.7 + row)),
  ];
  return times(256, (index) =>
    rectangle((index % 16) - 8, Math.floor(index / 16) - 8, 1, 1).map((at) => corner(...at)),
  )
    .filter((corners) => corners.every((point) => distanceToHomes(point, site) > 45))
    .map((corners) => ({ shapes: [corners], colour: random.pick(CROPS) }));
}

const leadsOn = (street, next) =>
  Math.hypot(street.at(-1).x - next[0].x, street.at(-1).y - next[0].y) < 2;

function paving(streets, halfWidth) {
  const turningHeads = streets
    .slice(1, -1)
    .filter((street) => !leadsOn(street, streets.at(-1)))
    .map((street) => grown([street.at(-1).x, street.at(-1).y, 1.5, 1.5], halfWidth));
  return [
    ...streets.map((street) => ribbon(street, halfWidth)),
    ...turningHeads.map((head) => oval(head)),
  ];
}

function plantTrees(site, random, { leaves, isClear }, fields) {
  const spots = [];
  const plant = (point, radius) => {
    if (
      !isClear(point) ||
      isOnStreet(point, site.streets, 1.5) ||
      site.lots.some((lot) => isOnLot(point, lot, 1.2))
    )
      return;
    if (spots.every((spot) => distance(spot.point, point) > (radius + spot.radius) * 0.7))
      spots.push({ point, radius });
  };
  for (const point of oval(grown(site.green, -3), { corners: 9 }))
    plant(point, random.between(1.9, 2.7));
  for (let tries = 0; tries < 4200; tries += 1) {
    const point = [random.between(-210, 210), random.between(-210, 210)];
    const range = distanceToHomes(point, site);
    const isWooded = Math.sin(point[0] / 27 + site.lots.length) + Math.cos(point[1] / 21) > 0.75;
    if (
      isInOval(point, site.green) ||
      !random.chance(range < 32 ? 0.6 : isWooded && range < 70 ? 0.45 : 0.01)
    )
      continue;
    plant(point, range < 16 ? random.between(1.8, 2.6) : random.between(3, 5.4));
  }
  const hedgerows = fields.flatMap(({ shapes: [corners] }) =>
    walkCurve(corners.slice(0, 2))
      .concat(walkCurve(corners.slice(1, 3)))
      .filter(() => random.chance(0.02)),
  );
  return [
    ...spots,
    ...hedgerows
      .map(({ x, y }) => ({ point: [x, y], radius: random.between(3, 6) }))
      .filter(({ point }) => isClear(point)),
  ].map(({ point, radius }) =>
    tree(point, radius, random.pick(leaves), random.pick([0.9, 1, 1, 1.25])),
  );
}

const boatsOn = (course, { halfWidth }, random) =>
  course
    .filter((_place, metre) => metre % 27 === 0)
    .map((place) =>
      sailingBoat(
        fromPlace(place)([0, random.between(-0.4, 0.8) * halfWidth]),
        place.angle + random.between(-0.4, 0.4),
        random.pick(["#d9573f", "#f2c14e", "#f4f1e8"]),
      ),
    );

/** Everything there is to see on a site: flat `ground` layers in order, and standing `things`. */
export function buildScene(site, { accents = [], river }) {
  const random = createRandom(`${site.name} landscape`);
  const leaves = [...GREENS, ...GREENS, ...accents];
  const gardens = site.lots.map((lot) => furnishLot(lot, [...GREENS, ...accents, ...accents]));
  const all = (part) => gardens.flatMap((garden) => garden[part]);
  const { ground, things, ...pond } = buildGreen(site.green, random);
  const course = river ? walkCurve(river.course) : [];
  const banks = (margin) => (river ? [ribbon(course, river.halfWidth + margin)] : []);
  const isClear = (point) =>
    course.every(({ x, y }) => distance(point, [x, y]) > river.halfWidth + 4);
  const fields = fieldsAround(site, random);
  const rough = times(120, () =>
    oval(
      [
        random.between(-220, 220),
        random.between(-220, 220),
        random.between(5, 16),
        random.between(4, 10),
      ],
      { wobble: 0.15, corners: 14 },
    ),
  );

  return {
    ...pond,
    grass: MEADOW,
    ground: [
      ...fields,
      { shapes: rough, colour: "#7fae5e", opacity: 0.16 },
      { shapes: banks(2.5), colour: "#e3d9b4" },
      { shapes: banks(0), colour: "#79b8d6" },
      { shapes: banks(-3), colour: "#68acd0" },
      { shapes: [...all("lawns"), oval(grown(site.green, 2))], colour: "#8fbf62" },
      { shapes: all("stripes"), colour: "#9dca6e" },
      { shapes: all("beds"), colour: "#6b5a45" },
      { shapes: all("drives"), colour: "#c9b9a2" },
      { shapes: all("paths"), colour: "#e6dcc8" },
      { shapes: paving(site.streets, STREET_HALF_WIDTH), colour: "#dfd9cc" },
      { shapes: paving(site.streets, ROAD_HALF_WIDTH + 0.18), colour: "#f1ede4" },
      { shapes: paving(site.streets, ROAD_HALF_WIDTH), colour: "#a3a2a2" },

      ...ground,
    ],
    things: [
      ...all("things"),
      ...plantTrees(site, random, { leaves, isClear }, fields),
      ...(river?.hasBoats ? boatsOn(course, river, random) : []),
      ...things,
    ],
  };
}
