// A hold is an empty file in the media folder, which every instance and command shares. It is not a
// row, because a backup must work on a database that can no longer be written.
import { randomUUID } from "node:crypto";
import { statSync } from "node:fs";
import { readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

const PREFIX = ".hold-";
/** A command that is killed leaves its hold behind. */
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;
// None of these is a reason to go without a backup, which reports any file that it misses.
const CANNOT_HOLD = ["ENOENT", "EROFS", "EACCES", "ENOSPC", "EDQUOT"];

export const isHold = (name) => name.startsWith(PREFIX);

/** Runs `work`, during which no upload is deleted. */
export async function holdingMedia(mediaDir, work) {
  const hold = join(mediaDir, PREFIX + randomUUID());
  const isHolding = await writeFile(hold, "").then(
    () => true,
    (error) => (CANNOT_HOLD.includes(error.code) ? false : Promise.reject(error)),
  );
  try {
    return await work();
  } finally {
    if (isHolding) await rm(hold, { force: true });
  }
}

/** Also clears the holds that were abandoned. */
export async function isMediaHeld(mediaDir) {
  for (const name of (await readdir(mediaDir)).filter(isHold)) {
    const hold = statSync(join(mediaDir, name), { throwIfNoEntry: false });
    if (hold && Date.now() - hold.mtimeMs < ABANDONED_AFTER_MS) return true;
    await rm(join(mediaDir, name), { force: true });
  }
  return false;
}
