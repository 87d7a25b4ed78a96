import { randomUUID } from "node:crypto";
import { statSync } from "node:fs";
import { mkdir, open, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { MAX_PICTURE_BYTES, MAX_VIDEO_BYTES } from "../../domain/uploads.js";
import { overLimit, readUpload } from "../http/upload.js";
import { convert } from "./convert.js";
import { inNewMediaFolder } from "./mediaFolder.js";
import { judgeType, SIGNATURE_BYTES } from "./mediaTypes.js";

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;
/** More than any multipart form adds to its file. */
const FORM_BYTES = 1024 * 1024;

/** Apart from the media folder, so that a half-sent file is never served or backed up. */
const incomingDir = ({ dataDir }) => join(dataDir, "incoming");

/** Makes the folder for uploads in progress, and clears what a crash left in it. */
export async function prepareIncoming(settings) {
  const folder = incomingDir(settings);
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    // Another instance may finish with its file at any moment.
    const file = statSync(path, { throwIfNoEntry: false });
    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}

/** Streams the upload to `path`, and refuses it as soon as its type or size is known to be wrong. */
async function spool(request, path) {
  let type;
  const leastSize = Number(request.headers["content-length"] ?? 0) - FORM_BYTES;
  const checkSize = (sizeSoFar) => {
    const size = type ? Math.max(sizeSoFar, leastSize) : sizeSoFar;
    if (size > MAX_VIDEO_BYTES) throw overLimit("A video", MAX_VIDEO_BYTES);
    if (size > MAX_PICTURE_BYTES && type.kind === "picture")
      throw overLimit("A picture", MAX_PICTURE_BYTES);
  };
  async function* judged() {
    let head = Buffer.alloc(0);
    for await (const chunk of readUpload(request, checkSize)) {
      if (!type) head = Buffer.concat([head, chunk]);
      if (!type && head.length >= SIGNATURE_BYTES) type = await judgeType(head);
      yield chunk;
    }
    type ??= await judgeType(head);
  }
  const file = await open(path, "wx");
  try {
    await file.writeFile(judged());
  } finally {
    await file.close();
  }
  return type;
}

/** Stores a request's picture or video, and resolves to its address. A refusal leaves no file. */
export async function receiveMedia(request, settings) {
  const path = join(incomingDir(settings), randomUUID());
  try {
    const type = await spool(request, path);
    return await inNewMediaFolder(settings.mediaDir, (folder) => convert(folder, path, type));
  } finally {
    await rm(path, { force: true });
  }
}
