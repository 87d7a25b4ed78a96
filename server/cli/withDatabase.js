import { openDatabase } from "../db/index.js";
import { readSettings } from "../settings.js";

/** Runs a command's `work({db, settings})`, and closes the database afterwards. */
export const withDatabase = async (work, settings = readSettings()) => {
  const db = await openDatabase(settings);
  try {
    return await work({ db, settings });
  } finally {
    await db.destroy();
  }
};
