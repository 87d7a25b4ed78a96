import { times } from "../random.js";

// Plane geometry in metres. A "place" is {x, y, angle, mirror?}: an origin with its own axes.

export const distance = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

export const rectangle = (x, y, width, depth) => [
  [x, y],
  [x + width, y],
  [x + width, y + depth],
  [x, y + depth],
];

export function fromPlace({ x, y, angle = 0, mirror = 1 }) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return ([u, v, z = 0]) => [x + u * mirror * cos - v * sin, y + u * mirror * sin + v * cos, z];
}

export function intoPlace({ x, y, angle = 0, mirror = 1 }) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return ([u, v, z = 0]) => [
    ((u - x) * cos + (v - y) * sin) * mirror,
    (v - y) * cos - (u - x) * sin,
    z,
  ];
}

/** An ellipse, made irregular by `wobble`. */
export const oval = ([x, y, radiusX, radiusY], { wobble = 0, corners = 48 } = {}) =>
  times(corners, (index) => {
    const turn = (index / corners) * 2 * Math.PI;
    const swell = 1 + wobble * (Math.sin(2 * turn + x) + 0.7 * Math.cos(3 * turn + radiusX));
    return [x + radiusX * swell * Math.cos(turn), y + radiusY * swell * Math.sin(turn)];
  });

export const isInOval = ([u, v], [x, y, radiusX, radiusY], margin = 0) =>
  Math.hypot((u - x) / (radiusX + margin), (v - y) / (radiusY + margin)) < 1;

const cutCorners = (points) => [
  points[0],
  ...points
    .slice(1)
    .flatMap((to, index) =>
      [0.25, 0.75].map((part) =>
        points[index].map((from, axis) => from + (to[axis] - from) * part),
      ),
    ),
  points.at(-1),
];

/** Rounds a line's corners and returns a place for each metre of it, heading along the line. */
export function walkCurve(corners) {
  const curve = cutCorners(cutCorners(cutCorners(cutCorners(corners))));
  const places = [];
  let along = 0;
  curve.slice(1).forEach((to, index) => {
    const from = curve[index];
    const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
    const length = distance(from, to);
    for (; along < length; along += 1) {
      places.push({
        x: from[0] + along * Math.cos(angle),
        y: from[1] + along * Math.sin(angle),
        angle,
      });
    }
    along -= length;
  });
  return places;
}

/** The outline of a strip that follows a walked curve, overshooting so that strips join up. */
export function ribbon(places, halfWidth) {
  const edge = (side) => [
    ...places.map((place) => fromPlace(place)([0, side])),
    fromPlace(places.at(-1))([1.5, side]),
  ];
  return [...edge(-halfWidth), ...edge(halfWidth).reverse()];
}
