import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** An empty folder that goes when the test ends. */
export const temporaryFolder = async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), "new-homes-test-"));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
};
