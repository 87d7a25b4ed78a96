// Redraws the icons in app/assets. Run: node demo/scripts/drawIcons.js
import { fileURLToPath } from "node:url";
import { gradient, rasterise } from "../render/svg.js";

const FOREST = "#20604C";

// On a 100-unit square: a gabled house with an arched door, and a leaf for a window.
const HOUSE =
  "M46 7.5a6 6 0 0 1 8 0L92 41a4 4 0 0 1-2.7 7H84v38a6 6 0 0 1-6 6H60V72a10 10 0 0 0-20 0v20H22a6 6 0 0 1-6-6V48h-5.3A4 4 0 0 1 8 41Z";
const LEAF = "M41 52C38 39 46 30.5 60 31C61 45 54 53.5 41 52Z";

/** The mark, centred and covering `share` of the icon's width. */
const mark = (share, fill) =>
  `<path transform="translate(50 49) scale(${share}) translate(-50 -50)" d="${HOUSE}${LEAF}" fill="${fill}" fill-rule="evenodd"/>`;

const tile = (radius) =>
  `${gradient("tile", ["#2a7860", FOREST])}<rect width="100" height="100" rx="${radius}" fill="url(#tile)"/>`;

const ICONS = [
  { name: "icon", size: 1024, drawing: tile(0) + mark(0.66, "#fff"), isOpaque: true },
  // Android may mask away all but a central circle, 61% as wide.
  { name: "adaptive-icon", size: 1024, drawing: mark(0.5, "#fff") },
  { name: "notification-icon", size: 96, drawing: mark(0.95, "#fff") },
  { name: "splash-icon", size: 1024, drawing: tile(23) + mark(0.66, "#fff") },
  { name: "favicon", size: 96, drawing: tile(23) + mark(0.76, "#fff") },
];

for (const { name, size, drawing, isOpaque } of ICONS) {
  const icon = rasterise(
    { width: size, height: size },
    `<g transform="scale(${size / 100})">${drawing}</g>`,
  );
  const file = fileURLToPath(new URL(`../../app/assets/${name}.png`, import.meta.url));
  await (isOpaque ? icon.removeAlpha() : icon).png({ compressionLevel: 9 }).toFile(file);
}
