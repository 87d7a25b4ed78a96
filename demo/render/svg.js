import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import opentype from "opentype.js";
import sharp from "sharp";

const fontFile = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
);
const font = opentype.parse(new Uint8Array(readFileSync(fontFile)).buffer);

// Set letter by letter, because opentype.js cannot read Inter's substitution tables.
const glyphsOf = (words) => [...words].map((letter) => font.charToGlyph(letter));
const advance = (glyph, size) => (glyph.advanceWidth * size) / font.unitsPerEm;

export const textWidth = (words, size) =>
  glyphsOf(words).reduce((width, glyph) => width + advance(glyph, size), 0);

// The library's own toPathData writes NaN for some coordinates.
const toSvgCommand = ({ type, x1, y1, x2, y2, x, y }) =>
  type +
  [x1, y1, x2, y2, x, y]
    .filter(Number.isFinite)
    .map((value) => value.toFixed(2))
    .join(" ");

/** Centred text as a path, since the machine may have no fonts. */
export function text(words, x, y, size, fill) {
  let left = x - textWidth(words, size) / 2;
  let outline = "";
  for (const glyph of glyphsOf(words)) {
    outline += glyph.getPath(left, y, size).commands.map(toSvgCommand).join("");
    left += advance(glyph, size);
  }
  return `<path d="${outline}" fill="${fill}"/>`;
}

export const gradient = (id, colours, attributes = 'x2="0" y2="1"') =>
  `<linearGradient id="${id}" ${attributes}>${colours
    .map(
      (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join("")}</linearGradient>`;

export const glow = (id, colour, opacity) =>
  `<radialGradient id="${id}"><stop stop-color="${colour}" stop-opacity="${opacity}"/><stop offset=".45" stop-color="${colour}" stop-opacity="${opacity * 0.55}"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>`;

/** A sharp pipeline for SVG content. The largest drawings pass the XML parser's usual limits. */
export const rasterise = ({ width, height }, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    ),
    { unlimited: true },
  );

/** Uncompressed, because whatever takes it encodes it again at once. */
export const toBitmap = (pipeline) =>
  pipeline.removeAlpha().tiff({ compression: "none" }).toBuffer();

export function cgiMark({ width, height }, size = width / 80) {
  const words = "Computer-generated image";

  const length = textWidth(words, size) + size * 1.6;
  const [x, y] = [width - length - size * 1.5, height - size * 3.5];
  return (
    `<rect x="${x}" y="${y}" width="${length}" height="${size * 2}" rx="${size}" fill="#111827" fill-opacity=".55"/>` +
    text(words, x + length / 2, y + size * 1.36, size, "#fff")
  );
}
