import { polygonHull } from "d3-polygon";
import { distance, fromPlace } from "../site/geometry.js";
import { createPen } from "./pen.js";
import { glow, gradient } from "./svg.js";

function shadowOf(thing, sun) {
  const onGround = ([x, y, z]) => [x - (z * sun[0]) / sun[2], y - (z * sun[1]) / sun[2]];
  return thing.solids.map((solid) => polygonHull(solid.map(fromPlace(thing)).map(onGround)));
}

// Near the ground, whatever is further than this stands behind something else.
const STREET_LEVEL = { eyeHeight: 6, small: 55, large: 120 };

function isWorthDrawing({ isSmall }, centre, camera) {
  const limit = isSmall ? STREET_LEVEL.small : STREET_LEVEL.large;
  if (camera.eye[2] < STREET_LEVEL.eyeHeight && distance(centre, camera.eye) > limit) return false;
  return camera.sees(centre, isSmall ? 3 : 14);
}

const spanOf = (shape) =>
  shape.reduce((span, point) => Math.max(span, distance(point, shape[0])), 0);

/** Water is palest at its far bank, where it mirrors the horizon. */
const waterSpan = ({ horizon, height }) =>
  `gradientUnits="userSpaceOnUse" x2="0" y1="${Math.max(horizon, -height)}" y2="${height}"`;

/** The scene upside down in the pond. */
function drawReflection(scene, things, view) {
  const { camera, paths } = view;
  const flip = ([x, y, z]) => [x, y, -z];
  const mirrored = {
    ...camera,
    eye: flip(camera.eye),
    focal: camera.focal / 3,
    outline: (points) => camera.outline(points.map(flip)),
  };
  const water = camera.outline(scene.water);
  paths.push(`<clipPath id="pond"><path d="${water}"/></clipPath><g clip-path="url(#pond)">`);
  for (const thing of things.filter(({ x, y }) => distance([x, y], scene.pond) < 50)) {
    thing.draw(createPen({ ...view, camera: mirrored }, thing));
  }
  paths.push(`</g><path d="${water}" fill="url(#water)" fill-opacity=".5"/>`);
}

/** Fades the ground into the sky towards the horizon. */
function groundHaze({ eye, focal, horizon, width }, light, hazeRange) {
  const depth = (focal * eye[2] * 8) / hazeRange;
  const stop = (offset, opacity) =>
    `<stop offset="${offset}" stop-color="${light.sky[2]}" stop-opacity="${opacity}"/>`;
  return `<linearGradient id="haze" x2="0" y2="1">${stop(0, 0.95)}${stop(0.12, 0.5)}${stop(0.4, 0.16)}${stop(1, 0)}</linearGradient><rect y="${horizon - 1}" width="${width}" height="${depth}" fill="url(#haze)"/>`;
}

/**
 * Paints a scene from back to front: the ground, the shadows on it, then each thing.
 * A thing is a place with `draw(pen)`, the `solids` that cast its shadow, and perhaps a `centre`.
 */
export function drawScene(
  scene,
  camera,
  { light, sunHeading, hazeRange = Infinity, hides = () => false, reflects = false },
) {
  const level = Math.cos(light.sunHeight);
  const sun = [
    level * Math.cos(sunHeading),
    level * Math.sin(sunHeading),
    Math.sin(light.sunHeight),
  ];
  const paths = [
    gradient("glass", light.glass, 'x2=".35" y2="1"'),
    gradient("water", light.water, waterSpan(camera)),
    glow("lamp", "#ffd98a", 0.75),
  ];
  const view = { camera, light, sun, hazeRange, paths };
  const things = scene.things
    .map((thing) => ({ thing, centre: fromPlace(thing)(thing.centre ?? [0, 0]) }))
    .filter(({ thing, centre }) => isWorthDrawing(thing, centre, camera) && !hides(centre, thing))
    .sort((a, b) => distance(b.centre, camera.eye) - distance(a.centre, camera.eye))
    .map(({ thing }) => thing);

  const groundPen = createPen(view, { x: 0, y: 0, isGround: true });
  const castsShadow = ({ isSmall, x, y }) =>
    !isSmall || distance([x, y], camera.eye) < STREET_LEVEL.small;
  const top = Math.max(0, camera.horizon);
  paths.push(
    `<rect y="${top}" width="${camera.width}" height="${camera.height}" fill="${groundPen.tone(scene.grass)}"/>`,
  );
  for (const { shapes, colour, paint, opacity } of scene.ground) {
    const inView = shapes.filter((shape) => camera.sees(shape[0], spanOf(shape)));
    groundPen.fillAll(inView, paint ?? groundPen.tone(colour), opacity);
  }
  if (reflects) drawReflection(scene, things, view);
  groundPen.fillAll(scene.lilies, groundPen.tone("#6fae62"));
  groundPen.fillAll(
    things.filter(castsShadow).flatMap((thing) => shadowOf(thing, sun)),
    "#12283f",
    light.shadow,
  );
  if (camera.horizon > 0 && hazeRange < Infinity) paths.push(groundHaze(camera, light, hazeRange));
  for (const thing of things) thing.draw(createPen(view, thing));
  return paths.join("");
}
