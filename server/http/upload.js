import multipart from "@fastify/multipart";
import { formatMegabytes } from "../../domain/uploads.js";
import { invalid, tooLarge } from "./errors.js";

const noFile = () => invalid({ file: "Choose a file to upload." });
const cutShort = () => invalid({ file: "The file did not arrive whole. Try again." });

/** Lets a plugin's routes call `readUpload`, which is what limits a file's size. */
export const acceptUploads = (app) =>
  app.register(multipart, { limits: { fileSize: Infinity, files: 1, fields: 10 } });

export const overLimit = (what, maxBytes) =>
  tooLarge(`${what} can be up to ${formatMegabytes(maxBytes)}.`);

async function* chunksOf(request) {
  try {
    const part = await request.file();
    if (part) yield* part.file;
  } catch {
    // Whatever the parser's own words, the body was not a whole multipart form.
    throw cutShort();
  }
}

/**
 * Yields the chunks of a request's file. `checkSize(bytesSoFar)` may throw to refuse it, before the
 * rest has arrived.
 */
export async function* readUpload(request, checkSize) {
  if (!request.isMultipart()) throw noFile();
  let size = 0;
  try {
    for await (const chunk of chunksOf(request)) {
      size += chunk.length;
      checkSize(size);
      yield chunk;
    }
  } finally {
    // A client that cannot finish sending never reads the reason, so the rest is let in and dropped.
    request.raw.unpipe().resume();
  }
  if (size === 0) throw invalid({ file: "The file is empty. Choose another." });
}
