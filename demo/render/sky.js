import { createRandom, times } from "../random.js";
import { glow, gradient } from "./svg.js";

function cloud(random, x, y, size) {
  return times(14, () => {
    const along = random.between(-1, 1);
    const radius = size * random.between(0.25, 0.42) * (1.25 - Math.abs(along));
    return `<ellipse cx="${x + along * size}" cy="${y - radius * random.between(0, 0.5)}" rx="${radius * 1.9}" ry="${radius * 0.75}" fill="url(#cloud)"/>`;
  }).join("");
}

/** The sky down to `horizon`. Clouds keep `margin` from the sides, where a panorama joins up. */
export function drawSky(
  { width, height, horizon },
  light,
  seed,
  { cloudSize = width / 7, clouds = 7, margin = 0 } = {},
) {
  const random = createRandom(seed);
  const top = horizon - Math.min(cloudSize * 3.6, Math.max(horizon, cloudSize * 1.5));
  return [
    gradient("sky", light.sky, `gradientUnits="userSpaceOnUse" x2="0" y1="${top}" y2="${horizon}"`),
    glow("cloud", light.cloud, 0.6),
    `<rect width="${width}" height="${height}" fill="url(#sky)"/>`,
    ...times(clouds, (index) => {
      const altitude = random.between(0.25, 0.92);
      const x = margin + ((index + random.between(0, 1)) / clouds) * (width - 2 * margin);
      return cloud(
        random,
        x,
        horizon - (horizon - top) * altitude,
        cloudSize * (0.25 + altitude * 0.7),
      );
    }),
  ].join("");
}
