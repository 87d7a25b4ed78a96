import { times } from "../random.js";

const piece = (x, y, width, depth, radius = 0.03) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${depth}" rx="${radius}"/>`;

const toilet = (x, y) =>
  piece(x - 0.16, y - 0.55, 0.32, 0.45, 0.16) + piece(x - 0.2, y - 0.17, 0.4, 0.17);
const sink = (x, y) => piece(x, y + 0.1, 0.7, 0.4) + piece(x + 0.05, y + 0.15, 0.36, 0.3, 0.08);

// Each takes the room's length and width, and draws from its back left corner.
const FITTINGS = {
  Living: (length, width) => [
    piece(0.08, width / 2 - 1, 0.72, 2, 0.1),
    ...times(3, (seat) => piece(0.26, width / 2 - 0.84 + seat * 0.56, 0.54, 0.56, 0.06)),
    piece(length / 2 - 0.5, 0.06, 1.3, 0.32),
    piece(length - 0.95, width - 0.9, 0.75, 0.75, 0.14),
  ],
  Kitchen: (length, width) => [
    `<path d="M0 0H${length * 0.7}V.6H.6V${width}H0Z"/>`,
    sink(length / 2 - 0.35, 0),
    ...times(4, (ring) =>
      piece(0.09 + (ring % 2) * 0.23, 1.2 + Math.floor(ring / 2) * 0.25, 0.18, 0.18, 0.09),
    ),
  ],
  Utility: (length) => [piece(0, 0, length, 0.6), sink(length / 2 - 0.35, 0)],
  Bedroom: (length, width) =>
    length < 3
      ? []
      : [
          piece(0.02, width / 2 - 0.7, 1.95, 1.4, 0.06),
          ...[-0.6, 0.05].map((side) => piece(0.1, width / 2 + side, 0.34, 0.55, 0.08)),
          ...[-1.12, 0.76].map((side) => piece(0.02, width / 2 + side, 0.36, 0.36)),
        ],
  Bathroom: (length, width) => {
    const top = width > 2 ? 0 : width - 0.7;
    return [piece(length - 1.7, top, 1.7, 0.7), piece(length - 1.62, top + 0.08, 1.54, 0.54, 0.25)];
  },
  En: (_length, width) => [piece(0, 0, 0.55, width), piece(0.22, width / 2 - 0.05, 0.1, 0.1, 0.05)],
  WC: (length, width) => [toilet(length - 0.42, width)],
  Study: (length, width) => [piece(length / 2 - 0.7, width - 0.6, 1.4, 0.55)],
};

/** Faint outlines that give a room its scale without competing with its name. */
export function furniture({ name, x, y, lengthM, widthM }) {
  const pieces = FITTINGS[name.split(" ")[0]](lengthM, widthM).join("");
  return `<g transform="translate(${x} ${y})" fill="#fff" fill-opacity=".7" stroke="#c3c9cf" stroke-width=".016">${pieces}</g>`;
}
