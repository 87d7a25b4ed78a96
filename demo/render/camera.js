const NEAREST = 0.3;

export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** Cuts away the part of a polygon that lies behind the lens. */
function clipToFront(points) {
  if (points.every((point) => point[2] >= NEAREST)) return points;
  return points.flatMap((from, index) => {
    const to = points[(index + 1) % points.length];
    const kept = from[2] >= NEAREST ? [from] : [];
    if (from[2] >= NEAREST === to[2] >= NEAREST) return kept;
    const part = (NEAREST - from[2]) / (to[2] - from[2]);
    return [...kept, from.map((value, axis) => value + (to[axis] - value) * part)];
  });
}

/**
 * A pinhole camera at `eye`. `heading` and `tilt` (downwards) are in radians, and `focal` in
 * pixels. `axis` is how far down the picture it aims: moving that keeps walls upright.
 */
export function createCamera({ eye, heading, tilt = 0, focal, width, height, axis = 0.5 }) {
  const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
  const forward = [cos * Math.cos(tilt), sin * Math.cos(tilt), -Math.sin(tilt)];
  const right = [sin, -cos, 0];
  const up = [cos * Math.sin(tilt), sin * Math.sin(tilt), Math.cos(tilt)];
  const toView = ([x, y, z = 0]) => {
    const offset = [x - eye[0], y - eye[1], z - eye[2]];
    return [dot(offset, right), dot(offset, up), dot(offset, forward)];
  };
  const toPixel = ([x, y, depth]) => [
    width / 2 + (focal * x) / depth,
    height * axis - (focal * y) / depth,
  ];

  return {
    eye,
    heading,
    focal,
    width,
    height,
    basis: { right, up, forward },
    horizon: height * axis - focal * Math.tan(tilt),
    project: (point) => toPixel(toView(point)),
    outline(points) {
      let path = "";
      for (const point of clipToFront(points.map(toView))) {
        const [x, y] = toPixel(point);
        path += `${path ? " " : "M"}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
      }
      return path && `${path}Z`;
    },
    sees(point, radius) {
      const [x, y, depth] = toView(point);
      const reach = (depth + radius) / focal;
      return (
        depth > -radius &&
        Math.abs(x) - radius < (reach * width) / 2 &&
        Math.abs(y) - radius < reach * height * Math.max(axis, 1 - axis)
      );
    },
  };
}

/** A camera `range` metres from `target`, looking down at it. */
export function cameraAbove(target, range, { heading, tilt, ...lens }) {
  const back = range * Math.cos(tilt);
  const eye = [
    target[0] - back * Math.cos(heading),
    target[1] - back * Math.sin(heading),
    range * Math.sin(tilt),
  ];
  return createCamera({ eye, heading, tilt, ...lens });
}
