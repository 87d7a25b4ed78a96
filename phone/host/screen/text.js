// Breaks text into lines by Inter's letter widths. With no kerning, a line can be a little off.
import fs from "node:fs";
import opentype from "opentype.js";
import { packageFile } from "../packages.js";

const WEIGHTS = { 400: "Regular", 500: "Medium", 600: "SemiBold", 700: "Bold" };
const NATURAL_LINE_HEIGHT = 1.21;

export const INTER_FILES = Object.entries(WEIGHTS).map(([weight, name]) => ({
  weight,
  file: packageFile(`@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`),
}));

const FONTS = Object.fromEntries(
  INTER_FILES.map(({ weight, file }) => [
    weight,
    opentype.parse(new Uint8Array(fs.readFileSync(file)).buffer),
  ]),
);

export const textOf = (node) =>
  node.view.name === "RCTRawText" ? node.props.text : node.children.map(textOf).join("");

export const wrapText = (node, maxWidth, fontScale) => {
  const { props } = node;
  const mostScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
  const scale = Math.min(fontScale, mostScale);
  const size = (props.fontSize ?? 14) * scale;
  const lineHeight = props.lineHeight ? props.lineHeight * scale : size * NATURAL_LINE_HEIGHT;
  const font = FONTS[props.fontWeight ?? 400] ?? FONTS[700];
  const ems = (letter) =>
    props.fontFamily === "ionicons" ? 1 : font.charToGlyph(letter).advanceWidth / font.unitsPerEm;
  const widthOf = (line) =>
    [...line.trimEnd()].reduce((sum, letter) => sum + ems(letter), 0) * size;

  const allLines = [];
  for (const paragraph of textOf(node).split("\n")) {
    let line = "";
    for (const word of paragraph.split(/(?<= )/)) {
      if (line && widthOf(line + word) > maxWidth + 0.5) {
        allLines.push(line);
        line = "";
      }
      line += word;
    }
    allLines.push(line);
  }
  const lines = allLines.slice(0, props.numberOfLines || undefined);
  const width = Math.min(maxWidth, Math.ceil(Math.max(...lines.map(widthOf))));
  return { lines, size, lineHeight, width, height: lines.length * lineHeight };
};
