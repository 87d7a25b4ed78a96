/**
 * Each outline starts from its own centre. `r` is half its height, and `s` the straight part that
 * stretches it for a long label. `share` evens out how large the shapes look.
 */
const SHAPES = {
  available: {
    share: 1,
    outline: (r, s) =>
      `m${-s / 2} ${-r}h${s}a${r} ${r} 0 0 1 0 ${2 * r}h${-s}a${r} ${r} 0 0 1 0 ${-2 * r}z`,
  },
  reserved: {
    share: 1.2,
    outline: (r, s) => `m${-s / 2} ${-r}h${s}l${r} ${r}l${-r} ${r}h${-s}l${-r} ${-r}z`,
  },
  sold: {
    share: 0.84,
    outline: (r, s) => `m${-r - s / 2} ${-r}h${2 * r + s}v${2 * r}h${-2 * r - s}z`,
  },
  coming_soon: {
    share: 0.94,
    outline: (r, s) => `m0 ${-r}l${r + s / 2} ${0.7 * r}v${1.3 * r}h${-2 * r - s}v${-1.3 * r}z`,
  },
};

// Hundreds of dots share four outlines.
const outlines = new Map();

/** SVG path data for a status as a shape as well as a colour: circle, diamond, square or house. */
export const statusOutline = (status, { x, y, width, height }) => {
  const key = `${status} ${width} ${height}`;
  if (!outlines.has(key)) {
    const { share, outline } = SHAPES[status];
    outlines.set(key, outline(Math.round(height * share) / 2, width - height));
  }
  return `M${x} ${y}${outlines.get(key)}`;
};
