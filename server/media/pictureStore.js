import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { PICTURE_SIZES } from "../../domain/pictures.js";
import { inNewMediaFolder } from "./mediaFolder.js";

// Each picture is read once, so sharp's cache would only hold memory and open files.
sharp.cache(false);

/** People read room names on the larger copies, so those lose the least. */
const QUALITY = { list: 80, screen: 86, zoom: 90 };

const within = (side) => ({ width: side, height: side, fit: "inside", withoutEnlargement: true });

/**
 * Stores a picture (a buffer or a path) upright and in every size, and resolves to the address of
 * its `screen` copy. The copies are made from bare pixels, so no GPS position or other tag survives.
 */
export async function savePicture(mediaDir, picture) {
  // Some phones write JPEGs that raise a harmless warning, which sharp refuses by default.
  const { data, info } = await sharp(picture, { autoOrient: true, failOn: "error" })
    .resize(within(PICTURE_SIZES.zoom))
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };

  const copies = await Promise.all(
    Object.entries(PICTURE_SIZES).map(async ([size, side]) => ({
      name: `${size}.webp`,
      bytes: await sharp(data, { raw })
        .resize(within(side))
        .webp({ quality: QUALITY[size], effort: 2 })
        .toBuffer(),
    })),
  );

  return inNewMediaFolder(mediaDir, async (folder) => {
    for (const { name, bytes } of copies)
      await writeFile(join(folder, name), bytes, { flush: true });
    return "screen.webp";
  });
}
