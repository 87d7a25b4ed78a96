const parsed = new Map();

function channelsOf(hex) {
  if (!parsed.has(hex)) parsed.set(hex, [...Buffer.from(hex.slice(1), "hex")]);
  return parsed.get(hex);
}

const toHex = ([red, green, blue]) => {
  const byte = (value) => Math.min(255, Math.round(value));
  return `#${((1 << 24) | (byte(red) << 16) | (byte(green) << 8) | byte(blue)).toString(16).slice(1)}`;
};

export const mix = (from, to, amount) =>
  toHex(channelsOf(from).map((value, index) => value + (channelsOf(to)[index] - value) * amount));

export const darken = (colour, amount) => mix(colour, "#141a26", amount);
export const lighten = (colour, amount) => mix(colour, "#fffbe8", amount);

/** A colour as seen under `light`, where `sunshine` runs from 0 in shade to 1 facing the sun. */
export const illuminate = (colour, light, sunshine) =>
  toHex(
    channelsOf(colour).map(
      (value, index) => value * (light.ambient[index] + light.direct[index] * sunshine),
    ),
  );
