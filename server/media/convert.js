import { runConfined } from "../confined/runConfined.js";
import { ApiError, invalid, tooLarge } from "../http/errors.js";

const WRITERS = {
  picture: { url: new URL("./pictureStore.js", import.meta.url), name: "writePicture" },
  video: { url: new URL("./videoStore.js", import.meta.url), name: "writeVideo" },
};

const SMALLER = {
  picture: "Save it as a JPEG of up to 50 megapixels.",
  video: "Save a shorter one, as MP4.",
};

/** Writes our copies of the upload at `path` to `folder`, and resolves to the main one's name. */
export async function convert(folder, path, { kind, extension }) {
  const args = [folder, path, extension];
  const { result, isOverLimit, thrown } = await runConfined({ ...WRITERS[kind], args });
  if (isOverLimit) throw tooLarge(`This ${kind} is too large to open. ${SMALLER[kind]}`);
  if (!thrown) return result;
  const { statusCode, code, message, details, syscall } = thrown;
  if (statusCode) throw new ApiError(statusCode, code, message, details);
  // A failed system call is our disk's fault; anything else is the decoder's verdict.
  if (syscall) throw Object.assign(new Error(message), thrown);
  throw invalid({
    file: `The ${kind} is damaged or incomplete. Save it again, or choose another.`,
  });
}
