import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { PICTURE_SIZES } from "../../domain/pictures.js";
import { MAX_PICTURE_PIXELS } from "../../domain/uploads.js";
import { tooLarge } from "../http/errors.js";
import { inNewMediaFolder } from "./mediaFolder.js";

// Each picture is read once, so sharp's cache would only hold memory and open files.
sharp.cache(false);

/** People read room names on the larger copies, so those lose the least. */
const QUALITY = { list: 80, screen: 86, zoom: 90 };

const within = (side) => ({ width: side, height: side, fit: "inside", withoutEnlargement: true });

/**
 * Writes a picture (a buffer or a path) to `folder`, upright and in every size, and resolves to the
 * name of its `screen` copy. The copies are made from bare pixels, so no tag survives, GPS included.
 */
export async function writePicture(folder, picture) {
  const { width, height } = await sharp(picture, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PICTURE_PIXELS) {
    throw tooLarge(`A picture can be up to ${MAX_PICTURE_PIXELS / 1e6} megapixels.`);
  }
  // Some phones write JPEGs that raise a harmless warning, which sharp refuses by default.
  const { data, info } = await sharp(picture, { autoOrient: true, failOn: "error" })
    .resize(within(PICTURE_SIZES.zoom))
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };

  const encode = (size) =>
    sharp(data, { raw })
      .resize(within(PICTURE_SIZES[size]))
      .webp({ quality: QUALITY[size], effort: 2 })
      .toBuffer();
  // A small picture has nothing more to show when zoomed, so it is not encoded a second time.
  const isSmall = Math.max(info.width, info.height) <= PICTURE_SIZES.screen;
  const [list, screen, zoom] = await Promise.all([
    encode("list"),
    encode("screen"),
    isSmall ? null : encode("zoom"),
  ]);
  const copies = { list, screen, zoom: zoom ?? screen };

  for (const [size, bytes] of Object.entries(copies)) {
    await writeFile(join(folder, `${size}.webp`), bytes, { flush: true });
  }
  return "screen.webp";
}

/** Stores a picture that we made ourselves, and resolves to its address. */
export const savePicture = (mediaDir, picture) =>
  inNewMediaFolder(mediaDir, (folder) => writePicture(folder, picture));
