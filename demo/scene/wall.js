import { createRandom, times } from "../random.js";
import { darken, lighten } from "../render/colour.js";
import { distance, oval, rectangle } from "../site/geometry.js";

export const STOREY = 2.65;
const STONE = "#efe6d2";
const CLOSE_UP = 22;

/** An upright plane running left to right as seen from outside, or null if it faces away. */
export function openWall(pen, from, to) {
  const length = distance(from, to);
  const along = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
  const normal = [along[1], -along[0], 0];
  if (!pen.faces([...from, 0], normal)) return null;
  const lift = (points) =>
    points.map(([u, z]) => [from[0] + along[0] * u, from[1] + along[1] * u, z]);
  const paint = (shapes, colour, opacity) =>
    pen.fillAll(
      shapes.map(lift),
      colour.startsWith("url") ? colour : pen.tone(colour, normal),
      opacity,
    );
  return {
    length,
    paint,
    isClose: pen.pixelsPerMetre > CLOSE_UP,
    hasLampsOn: pen.light.hasLampsOn,
    rect: (u, z, width, height, colour, opacity) =>
      paint([rectangle(u, z, width, height)], colour, opacity),
  };
}

/** Brick or render from the ground to `eaves`, with a gable of `rise` above. */
export function buildWall(wall, finish, eaves, rise = 0) {
  const { length } = wall;
  const above = (z) => [
    [0, z],
    [length, z],
    [length, eaves],
    [length / 2, eaves + rise],
    [0, eaves],
  ];
  const inset = (z) => (z > eaves ? ((z - eaves) / rise) * (length / 2) : 0);
  const courses = (from, to, gap, thickness) =>
    times(Math.floor((to - from) / gap), (index) => {
      const z = from + index * gap;
      return rectangle(inset(z), z, length - 2 * inset(z), thickness);
    });
  const isClad = finish.upper && eaves > STOREY;

  wall.paint([above(0)], finish.wall);
  if (wall.isClose && finish.isBrick) {
    const random = createRandom(finish.seed);
    const bricks = () =>
      times(Math.round(length * eaves * 4), () =>
        rectangle(
          random.between(0, length - 0.3),
          Math.floor(random.between(0, eaves / 0.12 - 1)) * 0.12,
          0.3,
          0.12,
        ),
      );
    wall.paint(bricks(), darken(finish.wall, 0.3), 0.3);
    wall.paint(bricks(), lighten(finish.wall, 0.4), 0.3);
    wall.paint(courses(0, eaves + rise, 0.12, 0.016), STONE, 0.3);
  }
  if (isClad) {
    wall.paint([above(STOREY)], finish.upper);
    if (wall.isClose)
      wall.paint(courses(STOREY, eaves + rise, 0.2, 0.03), darken(finish.upper, 0.5), 0.35);
  }
  if (eaves > STOREY)
    wall.rect(0, STOREY - 0.07, length, 0.12, isClad ? finish.frame : STONE, 0.85);
  wall.rect(0, 0, length, 0.35, finish.isBrick ? darken(finish.wall, 0.2) : "#a8664c");
  const underRoof = [
    [0, eaves],
    [length / 2, eaves + rise],
    [length, eaves],
  ];
  wall.paint(
    [[...underRoof, ...underRoof.map(([u, z]) => [u, z - 0.5]).reverse()]],
    "#101828",
    0.22,
  );
}

export function addWindow(wall, finish, middle, sill, width, height = 1.3) {
  const left = middle - width / 2;
  wall.rect(left, sill, width, height, finish.frame);
  const panes = Math.max(1, Math.round(width / 0.6));
  const pitch = (width - 0.08) / panes;
  for (let pane = 0; pane < panes; pane += 1) {
    wall.rect(left + 0.08 + pane * pitch, sill + 0.08, pitch - 0.08, height - 0.16, "url(#glass)");
  }
  if (!wall.isClose) return;
  wall.paint(
    [left + 0.08, left + width - 0.26].map((u) => rectangle(u, sill + 0.08, 0.18, height - 0.16)),
    "#fffaf0",
    0.35,
  );
  wall.rect(left, sill + height * 0.66, width, 0.035, finish.frame);
  wall.rect(left, sill + height - 0.16, width, 0.16, "#101828", 0.2);
  wall.rect(left - 0.08, sill + height, width + 0.16, 0.17, STONE);
  wall.rect(left - 0.06, sill - 0.17, width + 0.12, 0.09, "#101828", 0.22);
  wall.rect(left - 0.1, sill - 0.09, width + 0.2, 0.09, STONE);
}

export function addDoor(wall, finish, middle) {
  wall.rect(middle - 0.57, 0, 1.14, 2.25, finish.frame);
  wall.rect(middle - 0.46, 0.12, 0.92, 2.03, finish.door);
  if (!wall.isClose) return;
  for (const left of [middle - 0.32, middle + 0.05]) {
    wall.rect(left, 1.25, 0.27, 0.7, "url(#glass)");
    wall.rect(left, 0.3, 0.27, 0.62, darken(finish.door, 0.25));
  }
  wall.rect(middle - 0.14, 1.04, 0.28, 0.07, "#e3c376");
  wall.rect(middle + 0.72, 1.75, 0.13, 0.26, wall.hasLampsOn ? "url(#glass)" : "#30363d");
  if (wall.hasLampsOn)
    wall.paint([oval([middle + 0.78, 1.85, 0.9, 1.1], { corners: 12 })], "url(#lamp)");
}
