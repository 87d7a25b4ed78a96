import { fromPlace, intoPlace } from "../site/geometry.js";
import { dot } from "./camera.js";
import { illuminate, mix } from "./colour.js";

const UP = [0, 0, 1];

/** Draws one thing, in that thing's own coordinates, by adding SVG paths to `paths`. */
export function createPen({ camera, light, sun, hazeRange, paths }, place) {
  const toWorld = fromPlace(place);
  const eye = intoPlace(place)(camera.eye);
  const localSun = intoPlace({ ...place, x: 0, y: 0 })(sun);
  // A moving camera judges detail from one spot, or leaves would flicker between frames.
  const range = Math.hypot(...intoPlace(place)(camera.detailFrom ?? camera.eye));
  const haze = place.isGround ? 0 : 0.75 * (1 - Math.exp(-range / hazeRange));

  const pen = {
    eye,
    sun: localSun,
    light,
    pixelsPerMetre: camera.focal / range,

    faces: (point, normal) => dot(normal, eye) > dot(normal, point),

    /** The colour that a surface with this normal shows. */
    tone(colour, normal = UP) {
      const sunshine = Math.max(0, dot(normal, localSun) / Math.hypot(...normal));
      return mix(illuminate(colour, light, Math.sqrt(sunshine)), light.sky[2], haze);
    },

    fillAll(polygons, fill, opacity = 1) {
      const outline = polygons.map((points) => camera.outline(points.map(toWorld))).join("");
      const translucency = opacity < 1 ? ` fill-opacity="${opacity}"` : "";
      if (outline) paths.push(`<path d="${outline}" fill="${fill}"${translucency}/>`);
    },

    fill: (points, fill, opacity) => pen.fillAll([points], fill, opacity),

    /** A lit surface, left out when it faces away. Tells whether it was drawn. */
    surface(points, colour, normal) {
      const isVisible = pen.faces(points[0], normal);
      if (isVisible) pen.fill(points, pen.tone(colour, normal));
      return isVisible;
    },

    box([x, y, z], [width, depth, height], colour) {
      const [x2, y2, z2] = [x + width, y + depth, z + height];
      const side = (a, b, normal) =>
        pen.surface(
          [
            [...a, z],
            [...b, z],
            [...b, z2],
            [...a, z2],
          ],
          colour,
          normal,
        );
      side([x, y], [x2, y], [0, -1, 0]);
      side([x, y2], [x2, y2], [0, 1, 0]);
      side([x, y], [x, y2], [-1, 0, 0]);
      side([x2, y], [x2, y2], [1, 0, 0]);
      pen.surface(
        [
          [x, y, z2],
          [x2, y, z2],
          [x2, y2, z2],
          [x, y2, z2],
        ],
        colour,
        UP,
      );
    },
  };
  return pen;
}
