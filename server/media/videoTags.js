import { open } from "node:fs/promises";
import { invalid } from "../http/errors.js";

// MP4 and MOV files are trees of boxes: a 32-bit size, a four-letter type, then the contents.
const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const PARENTS = ["moov", "trak"];
const TAGS = ["udta", "meta"];
// Hours of video in one-second fragments stay well under this.
const MOST_BOXES = 50_000;
const ZEROS = Buffer.alloc(64 * 1024);

/** Null where no whole box starts. A size of 0 means "to the end", and 1 that a longer one follows. */
const readBox = async (file, start, limit) => {
  const { buffer } = await file.read(Buffer.alloc(LONG_HEADER_BYTES), { position: start });
  const stated = buffer.readUInt32BE(0);
  const isLong = stated === 1;
  const contents = start + (isLong ? LONG_HEADER_BYTES : HEADER_BYTES);
  const end = start + (isLong ? Number(buffer.readBigUInt64BE(8)) : stated || limit - start);
  const type = buffer.toString("latin1", 4, 8);
  return contents <= end && end <= limit ? { type, start, contents, end } : null;
};

/** The box becomes padding of the same size, because a video finds its frames by file position. */
const blank = async (file, { start, contents, end }) => {
  await file.write("free", start + 4, "latin1");
  for (let at = contents; at < end; at += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, end - at), at);
  }
};

/** Erases an MP4 or MOV file's tags, where phones note the place of filming. */
export async function eraseVideoTags(path) {
  const file = await open(path, "r+");
  try {
    const stretches = [{ contents: 0, end: (await file.stat()).size }];
    let count = 0;
    for (const { contents, end } of stretches) {
      for (
        let box = await readBox(file, contents, end);
        box;
        box = await readBox(file, box.end, end)
      ) {
        if (++count > MOST_BOXES) throw invalid({ file: "The video is damaged. Save it again." });
        if (PARENTS.includes(box.type)) stretches.push(box);
        if (TAGS.includes(box.type)) await blank(file, box);
      }
    }
  } finally {
    await file.close();
  }
}
