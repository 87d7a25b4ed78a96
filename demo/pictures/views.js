import { cameraAbove, createCamera } from "../render/camera.js";
import { LIGHTS } from "../render/lights.js";
import { drawScene } from "../render/scene.js";
import { drawSky } from "../render/sky.js";
import { cgiMark, rasterise, toBitmap } from "../render/svg.js";
import { distance, fromPlace } from "../site/geometry.js";

// The subject stays near the middle, so that a picture crops well from square to wide.
const SIZE = { width: 1440, height: 1080 };
const PORTRAIT_SIZE = { width: 1200, height: 900 };

const headingTo = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);

/** A sharp pipeline for a view with its sky. Things within `clearing` of the camera are left out. */
export function photograph(
  scene,
  camera,
  { light: time, clearing = 0, sunTurn = 2.35, hazeRange = 700, reflects },
) {
  const light = LIGHTS[time];
  const drawing = drawScene(scene, camera, {
    light,
    sunHeading: camera.heading + sunTurn,
    hazeRange,
    reflects,
    hides: (centre, thing) =>
      distance(centre, camera.eye) < (thing.isSmall ? Math.min(clearing, 11) : clearing),
  });
  return rasterise(
    camera,
    drawSky(camera, light, `${time} ${scene.things.length}`) + drawing + cgiMark(camera),
  );
}

/** From the street, at `stand` in the lot's own coordinates, towards its house. */
function viewOfLot(scene, lot, stand, { size = SIZE, focal, ...options }) {
  const eye = fromPlace(lot)(stand);
  const heading = headingTo(eye, fromPlace(lot)([0, 2]));
  const camera = createCamera({ ...size, eye, heading, focal, axis: 0.65 });
  return toBitmap(
    photograph(scene, camera, { sunTurn: -2.3 * lot.mirror * Math.sign(stand[0]), ...options }),
  );
}

export const drawHousePortrait = (scene, lot, light) =>
  viewOfLot(scene, lot, [6.5, -16, 1.9], {
    light,
    size: PORTRAIT_SIZE,
    focal: 1000,
    clearing: 10.5,
  });

export const drawStreetScene = (scene, lot, light) =>
  viewOfLot(scene, lot, [-13, -24, 3.2], { light, focal: 1330, clearing: 17 });

/** Across the pond, to the house that `lot` holds. */
export function drawPondView(scene, lot, light) {
  const heading = headingTo(scene.pond, [lot.x, lot.y]);
  const eye = fromPlace({ x: scene.pond[0], y: scene.pond[1], angle: heading })([
    -scene.pond[3],
    0,
    2.6,
  ]);
  const camera = createCamera({ ...SIZE, eye, heading, focal: 1560, axis: 0.52 });
  return toBitmap(
    photograph(scene, camera, {
      light,
      clearing: distance(eye, [lot.x, lot.y]) - 12,
      reflects: true,
    }),
  );
}

/** From the air, with the horizon near the top. */
export const aerialCamera = (scene, heading, size = SIZE) =>
  cameraAbove(scene.pond, 88, { ...size, heading, tilt: 0.33, focal: size.width, axis: 0.64 });

export const drawAerialView = (scene, light, heading = 0.9) =>
  toBitmap(photograph(scene, aerialCamera(scene, heading), { light, hazeRange: 900 }));
