import { sql } from "kysely";
import { readPosition } from "../../alerts/position.js";

/** Each table that a restore compares before and after, with the columns that it needs. */
const COLUMNS = {
  users: ["id", "passwordHash", "tokenVersion", "role", "hasAllDevelopments", "createdAt"],
  editorScopes: ["userId", "developmentId"],
  alertPreferences: ["userId", "developmentIds", "consentedAt", "savedPlotsConsentedAt"],
  alertDevices: ["tokenHash", "userId"],
  viewingRequests: ["id", "createdAt"],
  developments: ["id", "name", "status", "publishAt", "releasedAt"],
  plots: ["id", "developmentId", "plotNumber", "priceGbp", "status"],
  deletedAccounts: ["userIdHash", "deletedAt"],
  deletedViewingRequests: ["id"],
  endedSignIns: ["id", "endedAt"],
};

export const byKey = (rows, key = "id") => new Map(rows.map((row) => [row[key], row]));

/** Those tables' rows, the catalogue's `epoch` and `version`, and `recordedSince`. */
export async function takeStock(db) {
  const stock = await readPosition(db);
  for (const [table, columns] of Object.entries(COLUMNS)) {
    stock[table] = await db.selectFrom(table).select(columns).execute();
  }
  // Until this migration ran, deleting an account or a request left no record.
  const { rows } =
    await sql`select "timestamp" from kysely_migration where name = '010-keeping'`.execute(db);
  return { ...stock, recordedSince: rows[0].timestamp };
}

/** Whether the present data is known to have grown out of the backup's, with no restore between. */
export const followsOn = (present, backup) =>
  present.epoch === backup.epoch && present.version >= backup.version;
