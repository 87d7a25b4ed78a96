import { fileTypeFromBuffer } from "file-type";
import { unsupportedType } from "../http/errors.js";

/** As many bytes as file-type needs to tell. */
export const SIGNATURE_BYTES = 4100;

// No SVG: it can carry scripts.
const PICTURES = ["jpg", "png", "apng", "webp", "avif", "gif", "tif"];
const VIDEOS = ["mp4", "m4v", "mov", "webm"];

/** Judges a file by its first bytes, never by its name. Resolves to `{kind, extension}`. */
export async function judgeType(firstBytes) {
  const { ext: extension } = (await fileTypeFromBuffer(firstBytes)) ?? {};
  if (PICTURES.includes(extension)) return { kind: "picture", extension };
  if (VIDEOS.includes(extension)) return { kind: "video", extension };
  if (extension === "heic") throw unsupportedType("Save this HEIC photo as a JPEG first.");
  const what = extension ? `This is a .${extension} file` : "This is not a picture or a video";
  throw unsupportedType(`${what}. Upload a JPEG, PNG or WebP picture, or an MP4 or MOV video.`);
}
