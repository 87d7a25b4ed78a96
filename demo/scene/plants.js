import { createRandom, times } from "../random.js";
import { darken, lighten } from "../render/colour.js";
import { oval, rectangle } from "../site/geometry.js";

export const GREENS = ["#5f9a4a", "#4c8a4c", "#79a845", "#3f7a4e", "#6aa257"];
export const BLOSSOM = "#f0b4c4";
export const AUTUMN = ["#d9982f", "#c8662f", "#b5a53c"];

/** Turns flat [across, up] shapes to face the camera, around a point `height` above the ground. */
function facingCamera({ eye, sun }, height) {
  const level = Math.hypot(eye[0], eye[1]);
  const tilt = Math.atan2(eye[2] - height, level);
  const across = [-eye[1] / level, eye[0] / level];
  const back = [-across[1] * Math.sin(tilt), across[0] * Math.sin(tilt)];
  return {
    sunSide: sun[0] * across[0] + sun[1] * across[1],
    turn: (points) =>
      points.map(([u, v]) => [
        across[0] * u + back[0] * v,
        across[1] * u + back[1] * v,
        height + v * Math.cos(tilt),
      ]),
  };
}

/** Layers of leaf clumps, each smaller, paler and nearer the sun than the one beneath. */
function drawFoliage(pen, random, { radius, stretch, height, colour, flowers }) {
  const { turn, sunSide } = facingCamera(pen, height);
  const pixels = radius * pen.pixelsPerMetre;
  const fineness = Math.min(6, Math.max(1, pixels / 26));
  const clumps = (count, spread, shift, size) =>
    times(Math.round(count), () => {
      const [angle, reach] = [
        random.between(0, 7),
        Math.sqrt(random.between(0, 1)) * spread * radius,
      ];
      const lobe = 1 + 0.12 * Math.sin(angle * 5 + radius * 40);
      const clump = radius * size * random.between(0.6, 1.2);
      const x = Math.cos(angle) * reach * lobe + shift * sunSide * radius;
      const y = (Math.sin(angle) * reach * lobe + shift * radius) * stretch;
      return turn(
        oval([x, y, clump, clump * 0.82], { corners: clump * pen.pixelsPerMetre > 7 ? 9 : 6 }),
      );
    });
  if (pixels < 9) {
    const blob = (scale, shift) =>
      turn(
        oval([shift * sunSide * radius, shift * radius, scale * radius, scale * radius * stretch], {
          corners: 8,
        }),
      );
    pen.fill(blob(1, 0), pen.tone(darken(colour, 0.22)));
    pen.fill(blob(0.68, 0.22), pen.tone(colour));
    return;
  }
  const size = 0.3 / fineness ** 0.8;
  const count = 9.5 * fineness ** 1.6;
  const core = turn(oval([0, 0, radius * 0.8, radius * 0.8 * stretch], { corners: 12 }));
  pen.fillAll([core, ...clumps(count * 1.5, 1.02 - size, 0, size)], pen.tone(darken(colour, 0.3)));
  pen.fillAll(clumps(count * 1.4, 0.88 - size, 0.13, size), pen.tone(darken(colour, 0.08)));
  pen.fillAll(
    clumps(count * 0.7, 0.66 - size / 2, 0.3, size * 0.75),
    pen.tone(lighten(colour, 0.17)),
    0.85,
  );
  if (flowers) pen.fillAll(clumps(26, 0.8, 0.15, 0.075), pen.tone(flowers));
}

export function tree([x, y], radius, colour, stretch = 1) {
  const height = radius * (0.35 + stretch);
  const ring = (size, z) => oval([0, 0, size, size], { corners: 10 }).map((point) => [...point, z]);
  return {
    x,
    y,
    solids: [
      [
        ...ring(radius * 0.5, height - radius * 0.7),
        ...ring(radius * 0.9, height),
        ...ring(radius * 0.5, height + radius * 0.7),
      ],
      [...rectangle(-0.12, -0.12, 0.24, 0.24), [0, 0, height]],
    ],
    draw(pen) {
      const girth = radius * 0.06;
      const trunk = [
        [-girth * 1.2, 0],
        [girth * 1.2, 0],
        [girth * 0.6, height],
        [-girth * 0.6, height],
      ];
      pen.fill(facingCamera(pen, 0).turn(trunk), pen.tone("#5d4a3c"));
      drawFoliage(pen, createRandom([x, y]), { radius, stretch, height, colour });
    },
  };
}

export const shrub = ([x, y], radius, colour, flowers) => ({
  x,
  y,
  isSmall: true,
  solids: [[...oval([0, 0, radius, radius], { corners: 8 }), [0, 0, radius * 1.5]]],
  draw: (pen) =>
    drawFoliage(pen, createRandom([x, y]), {
      radius,
      stretch: 0.85,
      height: radius * 0.7,
      colour,
      flowers,
    }),
});
