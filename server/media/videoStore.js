import { createReadStream, createWriteStream } from "node:fs";
import { extname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { inNewMediaFolder } from "./mediaFolder.js";

/** Stores a copy of the video at `path` as it is, and resolves to its address. */
export const saveVideo = (mediaDir, path, extension = extname(path).slice(1)) =>
  inNewMediaFolder(mediaDir, async (folder) => {
    const name = `video.${extension}`;
    await pipeline(createReadStream(path), createWriteStream(join(folder, name), { flush: true }));
    return name;
  });
