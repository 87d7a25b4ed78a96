import { cameraAbove } from "../render/camera.js";
import { LIGHTS } from "../render/lights.js";
import { drawScene } from "../render/scene.js";
import { cgiMark, rasterise, toBitmap } from "../render/svg.js";
import { EAVES } from "../scene/house.js";
import { fromPlace } from "../site/geometry.js";

// sharp draws an SVG afresh for each 2,000-pixel tile, so a taller plan would take twice as long.
const SIZE = { width: 2400, height: 2000 };
const ANGLES = { heading: Math.PI * 0.64, tilt: 0.72 };
// From this far away, lines no longer converge: the view is isometric.
const RANGE = 100_000;
const MARGIN_M = 18;

const roofOf = (lot) => fromPlace(lot)([0, lot.depth / 2, EAVES + 1.5]);

/** The camera that frames every house of a site. */
function planCamera({ lots }) {
  const metreCamera = cameraAbove([0, 0], RANGE, { ...ANGLES, focal: RANGE, width: 0, height: 0 });
  const roofs = lots.map((lot) => metreCamera.project(roofOf(lot)));
  const [across, down] = [0, 1].map((axis) => {
    const values = roofs.map((roof) => roof[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, span: high - low + 2 * MARGIN_M };
  });
  const target = fromPlace({ x: 0, y: 0, angle: ANGLES.heading })([
    -down.middle / Math.sin(ANGLES.tilt),
    -across.middle,
  ]);
  const focal = RANGE * Math.min(SIZE.width / across.span, SIZE.height / down.span);
  return cameraAbove(target, RANGE, { ...ANGLES, ...SIZE, focal });
}

/** Where each lot's roof is on the plan, from 0 to 1. */
export function hotspotsOf(site) {
  const camera = planCamera(site);
  return site.lots.map((lot) => {
    const [x, y] = camera.project(roofOf(lot));
    return {
      hotspotX: Number((x / SIZE.width).toFixed(4)),
      hotspotY: Number((y / SIZE.height).toFixed(4)),
    };
  });
}

export function drawSitePlan(site, scene) {
  const drawing = drawScene(scene, planCamera(site), {
    light: LIGHTS.noon,
    sunHeading: ANGLES.heading + 2.1,
  });
  return toBitmap(rasterise(SIZE, drawing + cgiMark(SIZE, 18)));
}
