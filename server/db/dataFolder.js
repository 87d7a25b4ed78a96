import { chmod, stat } from "node:fs/promises";
import path from "node:path";
import { SQLITE_FILE } from "./sqlite.js";

// By name, since DATA_DIR itself may be a folder that other programs use too.
const OURS = [SQLITE_FILE, `${SQLITE_FILE}-wal`, `${SQLITE_FILE}-shm`, "media", "incoming"];
// A folder that someone else owns, or a disk that has no permissions, is the operator's to guard.
const CANNOT_CHANGE = ["ENOENT", "EPERM", "EROFS", "ENOTSUP"];

/** Closes what is in the data folder to everyone but its owner, however it was made. */
export const keepPrivate = async (dataDir) => {
  for (const entry of OURS.map((name) => path.join(dataDir, name))) {
    try {
      const { mode } = await stat(entry);
      if (mode & 0o077) await chmod(entry, mode & 0o700);
    } catch (error) {
      if (!CANNOT_CHANGE.includes(error.code)) throw error;
    }
  }
};
