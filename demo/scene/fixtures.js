import { times } from "../random.js";
import { darken, lighten } from "../render/colour.js";
import { distance, oval, rectangle } from "../site/geometry.js";
import { openWall } from "./wall.js";

const block = (x, y, width, depth, height) =>
  rectangle(x, y, width, depth).flatMap((corner) => [corner, [...corner, height]]);

const FENCE_HEIGHT = 1.5;
const TIMBER = "#c9a578";

/** A fence, in short lengths so that each sorts properly against its neighbours. */
export function fence(from, to) {
  const count = Math.ceil(distance(from, to) / 3);
  const length = distance(from, to) / count;
  const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
  return times(count, (index) => ({
    x: from[0] + Math.cos(angle) * length * (index + 0.5),
    y: from[1] + Math.sin(angle) * length * (index + 0.5),
    angle,
    isSmall: true,
    solids: [block(-length / 2, 0, length, 0.05, FENCE_HEIGHT)],
    draw(pen) {
      const ends = [
        [-length / 2, 0],
        [length / 2, 0],
      ];
      const panel = openWall(pen, ...ends) ?? openWall(pen, ...ends.reverse());
      panel?.rect(-0.02, 0, length + 0.04, FENCE_HEIGHT, TIMBER);
      if (!panel?.isClose) return;
      const gaps = times(Math.floor(length / 0.2), (board) =>
        rectangle(board * 0.2, 0, 0.025, FENCE_HEIGHT),
      );
      panel.paint(gaps, darken(TIMBER, 0.3), 0.6);
    },
  }));
}

// A hatchback's side, as [along, up] from the front bumper over the roof, and its glazed edges.
const PROFILE = [
  [-2, 0.25],
  [-2.05, 0.6],
  [-1.85, 0.8],
  [-0.95, 0.96],
  [-0.3, 1.42],
  [0.5, 1.47],
  [1.35, 1.4],
  [1.9, 0.98],
  [2.02, 0.7],
  [2, 0.25],
];
const GLAZED_EDGES = [3, 6];
const SIDE_WINDOWS = [
  [
    [-0.75, 0.98],
    [-0.25, 1.34],
    [0.35, 1.38],
    [0.35, 0.98],
  ],
  [
    [0.45, 0.98],
    [0.45, 1.38],
    [1.2, 1.32],
    [1.55, 1],
  ],
];
const GLASS = "#33475a";

function drawCar(pen, colour) {
  const at =
    (side) =>
    ([y, z]) => [side * (0.88 - Math.max(0, z - 0.95) * 0.35), y, z];
  const near = Math.sign(pen.eye[0]);
  const wheels = (side, radius) =>
    [-1.25, 1.25].map((y) => oval([y, 0.33, radius, radius], { corners: 16 }).map(at(side)));
  for (const side of [-1, -0.75, 0.75, 1]) pen.fillAll(wheels(side, 0.33), pen.tone("#22262b"));
  pen.fill(PROFILE.map(at(-near)), pen.tone(colour, [-near, 0, 0.2]));
  PROFILE.slice(1).forEach((to, edge) => {
    const from = PROFILE[edge];
    const normal = [0, from[1] - to[1], to[0] - from[0]];
    const panel = (left, right) => [at(left)(from), at(right)(from), at(right)(to), at(left)(to)];
    if (!pen.surface(panel(-1, 1), lighten(colour, 0.08), normal)) return;
    if (GLAZED_EDGES.includes(edge)) pen.surface(panel(-0.9, 0.9), GLASS, normal);
    if (edge === 0) pen.surface(panel(-0.55, 0.55), "#2c3138", normal);
    if (edge === 1 || edge === 7)
      pen.fillAll(
        [panel(-0.95, -0.55), panel(0.55, 0.95)],
        pen.tone(edge === 1 ? "#f4f6f8" : "#b8322c"),
      );
  });
  if (!pen.surface(PROFILE.map(at(near)), colour, [near, 0, 0.2])) return;
  pen.fillAll(
    SIDE_WINDOWS.map((pane) => pane.map(at(near))),
    pen.tone(GLASS),
  );
  pen.fillAll(wheels(near, 0.35), pen.tone("#22262b"));
  pen.fillAll(wheels(near, 0.2), pen.tone("#c3c8cf"));
}

export const car = ([x, y], angle, colour) => ({
  x,
  y,
  angle,
  solids: [block(-0.9, -2, 1.8, 4, 1)],
  draw: (pen) => drawCar(pen, colour),
});

const DECK = [
  [-3, -0.9],
  [1, -1.1],
  [3.6, 0],
  [1, 1.1],
  [-3, 0.9],
];

export const sailingBoat = ([x, y], angle, sailColour) => ({
  x,
  y,
  angle,
  solids: [DECK.map((corner) => [...corner, 0.7])],
  draw(pen) {
    DECK.forEach((from, index) => {
      const side = openWall(pen, from, DECK[(index + 1) % DECK.length]);
      side?.rect(0, 0, side.length, 0.7, "#27415e");
    });
    pen.fill(
      DECK.map((corner) => [...corner, 0.7]),
      pen.tone("#f1e6cf"),
    );
    pen.fill(
      [
        [0.4, 0, 1.2],
        [0.4, 0, 8.5],
        [-2.9, 0.5, 1.4],
      ],
      pen.tone("#ffffff"),
    );
    pen.fill(
      [
        [0.7, 0, 1.1],
        [0.6, 0, 7.4],
        [3.4, 0, 1],
      ],
      pen.tone(sailColour),
    );
  },
});
