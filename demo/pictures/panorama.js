import { times } from "../random.js";
import { LIGHTS } from "../render/lights.js";
import { drawScene } from "../render/scene.js";
import { drawSky } from "../render/sky.js";
import { rasterise, toBitmap } from "../render/svg.js";
import { distance } from "../site/geometry.js";

const SIZE = { width: 4000, height: 2000 };
const FOCAL = SIZE.width / (2 * Math.PI);
const EYE_HEIGHT = 2.2;

/** Straight edges curve in a panorama, so each is cut into more steps the nearer it passes. */
const subdivide = (points) =>
  points.flatMap((from, index) => {
    const to = points[(index + 1) % points.length];
    const steps = Math.min(40, Math.ceil((25 * distance(from, to)) / Math.hypot(...from)));
    if (steps < 2) return [from];
    return times(steps, (step) =>
      from.map((value, axis) => value + ((to[axis] - value) * step) / steps),
    );
  });

/** An equirectangular camera, with `heading` in the middle of the picture. */
function panoramicCamera(eye, heading) {
  const { width, height } = SIZE;
  function outline(points) {
    const around = subdivide(points.map(([x, y, z = 0]) => [x - eye[0], y - eye[1], z - eye[2]]));
    let previous = width / 2;
    const pixels = [...around, around[0]].map(([x, y, z]) => {
      const across = width / 2 + (heading - Math.atan2(y, x)) * FOCAL;
      previous = across - width * Math.round((across - previous) / width);
      return [previous, height / 2 - Math.atan2(z, Math.hypot(x, y)) * FOCAL];
    });
    const isUnderfoot = Math.abs(previous - pixels[0][0]) > width / 2;
    if (isUnderfoot) pixels.push([previous, height], [pixels[0][0], height]);
    // A shape that runs off one side comes back on the other.
    const laps = new Set(pixels.map(([x]) => Math.floor(x / width)));
    const round = (value) => Math.round(value * 10) / 10;
    return [...laps]
      .map(
        (lap) => `M${pixels.map(([x, y]) => `${round(x - lap * width)} ${round(y)}`).join(" ")}Z`,
      )
      .join("");
  }
  return { ...SIZE, eye, focal: FOCAL, horizon: height / 2, outline, sees: () => true };
}

/** The view all round from the green, opening across the pond. */
export function drawPanorama(scene, time) {
  const [x, y, , pondRadius] = scene.pond;
  const camera = panoramicCamera([x, y - pondRadius - 3, EYE_HEIGHT], Math.PI / 2);
  const light = LIGHTS[time];
  const sky = drawSky(camera, light, time, { cloudSize: 170, clouds: 14, margin: 300 });
  const hides = (centre, { isSmall }) => distance(centre, camera.eye) < (isSmall ? 4 : 8);
  const drawing = drawScene(scene, camera, {
    light,
    sunHeading: -1,
    hazeRange: 700,
    hides,
    reflects: true,
  });
  return toBitmap(rasterise(SIZE, sky + drawing));
}
