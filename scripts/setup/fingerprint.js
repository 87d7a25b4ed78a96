import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { fromRoot } from "./run.js";

/**
 * Tells whether `files` are as they were when `save()` last wrote `stampFile`. It goes by content,
 * since switching branches changes dates alone.
 */
export const fingerprint = (stampFile, files, salt = "") => {
  const hash = createHash("sha256").update(salt);
  for (const file of files.toSorted()) hash.update(file).update(readFileSync(fromRoot(file)));
  const digest = hash.digest("hex");
  const stamp = fromRoot(stampFile);
  return {
    isCurrent: existsSync(stamp) && readFileSync(stamp, "utf8") === digest,
    save: () => writeFileSync(stamp, digest),
  };
};
