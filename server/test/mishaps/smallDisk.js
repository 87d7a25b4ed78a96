import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmdirSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Mounts a disk in memory: `{folder, fill, makeRoom, unmount}`, or null without the right to. */
export const mountSmallDisk = (megabytes) => {
  const folder = mkdtempSync(path.join(tmpdir(), "new-homes-disk-"));
  const { status } = spawnSync("mount", [
    "-t",
    "tmpfs",
    "-o",
    `size=${megabytes}m`,
    "tmpfs",
    folder,
  ]);
  if (status !== 0) {
    rmdirSync(folder);
    return null;
  }
  const filler = path.join(folder, "filler");
  return {
    folder,
    fill: () =>
      writeFile(filler, Buffer.alloc(megabytes * 2 ** 20)).catch((error) => {
        if (error.code !== "ENOSPC") throw error;
      }),
    makeRoom: () => rm(filler),
    unmount: () => {
      execFileSync("umount", ["--lazy", folder]);
      rmdirSync(folder);
    },
  };
};
