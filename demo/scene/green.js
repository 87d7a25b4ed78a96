import { times } from "../random.js";
import { isInOval, oval } from "../site/geometry.js";
import { GREENS, shrub } from "./plants.js";

const FLOWERS = ["#b79ae0", "#f7d560", "#fff6ea", null];

export const grown = ([x, y, radiusX, radiusY], margin) => [
  x,
  y,
  radiusX + margin,
  radiusY + margin,
];

const bench = ([x, y], angle) => ({
  x,
  y,
  angle,
  isSmall: true,
  solids: [
    [
      [-0.9, 0, 0],
      [0.9, 0, 0],
      [0.9, 0.5, 0.9],
      [-0.9, 0.5, 0.9],
    ],
  ],
  draw(pen) {
    for (const side of [-0.8, 0.72]) pen.box([side, 0, 0], [0.08, 0.5, 0.42], "#3b4148");
    pen.box([-0.9, 0, 0.42], [1.8, 0.5, 0.06], "#b98a58");
    for (const z of [0.56, 0.76]) pen.box([-0.9, 0.46, z], [1.8, 0.05, 0.14], "#b98a58");
  },
});

/** The village green: its pond, with lilies, and the daisies, shrubs and benches around it. */
export function buildGreen(green, random) {
  const pond = [green[0], green[1], green[2] * 0.56, green[3] * 0.48];
  const shore = (margin, corners = 64) => oval(grown(pond, margin), { wobble: 0.08, corners });
  const speck = ([x, y], spread, size, corners) =>
    oval([x + random.between(-spread, spread), y + random.between(-spread, spread), size, size], {
      corners,
    });
  const lilies = shore(-1.8, 7).flatMap((at) =>
    times(6, () => speck(at, 0.8, random.between(0.14, 0.26), 9)),
  );
  const specks = (count, size) =>
    times(count, () => speck(green, green[2], size, 5)).filter(([at]) => isInOval(at, green));
  const seats = [0, Math.PI].map((turn) =>
    bench([pond[0] + (pond[2] + 4) * Math.cos(turn), pond[1] + 2], turn - Math.PI / 2),
  );
  const shrubs = shore(1.2, 56)
    .filter(() => random.chance(0.5))
    .map((at) => shrub(at, random.between(0.4, 0.8), random.pick(GREENS), random.pick(FLOWERS)));

  return {
    pond,
    water: shore(0),
    ground: [
      { shapes: [shore(2.6)], colour: "#7fb257" },
      { shapes: specks(500, 0.06), colour: "#fffbea" },
      { shapes: specks(250, 0.06), colour: "#f7d560" },
      { shapes: [shore(0.45)], colour: "#cfc9a0" },
      { shapes: [shore(0)], paint: "url(#water)" },
    ],
    lilies,
    things: [...seats, ...shrubs],
  };
}
