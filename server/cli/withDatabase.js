import { openDatabase } from "../db/index.js";
import { LONG_WAIT_MS } from "../db/postgres.js";
import { readSettings } from "../settings.js";

const commandSettings = () => ({ ...readSettings(), databaseWaitMs: LONG_WAIT_MS });

/** Runs a command's `work({db, settings})`, and closes the database afterwards. */
export const withDatabase = async (work, settings = commandSettings()) => {
  const db = await openDatabase(settings);
  try {
    return await work({ db, settings });
  } finally {
    await db.destroy();
  }
};
