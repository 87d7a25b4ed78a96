import { readPosition } from "../../alerts/position.js";

/** Each table that a restore compares before and after, with the columns that it needs. */
const COLUMNS = {
  users: ["id", "passwordHash", "tokenVersion", "role", "hasAllDevelopments"],
  editorScopes: ["userId", "developmentId"],
  alertPreferences: ["userId", "developmentIds", "consentedAt", "savedPlotsConsentedAt"],
  mailSubscriptions: ["userId", "consentedAt"],
  alertDevices: ["tokenHash", "userId"],
  viewingRequests: ["id"],
  developments: ["id", "name", "status", "publishAt", "releasedAt"],
  plots: ["id", "developmentId", "plotNumber", "priceGbp", "status"],
  releases: ["id", "developmentId", "releaseAt", "state", "updatedAt"],
  deletedAccounts: ["userIdHash", "deletedAt"],
  deletedViewingRequests: ["id"],
  endedSignIns: ["id", "endedAt"],
};

export const byKey = (rows, key = "id") => new Map(rows.map((row) => [row[key], row]));

/** Those tables' rows, and the catalogue's `epoch` and `version`. */
export async function takeStock(db) {
  const stock = await readPosition(db);
  for (const [table, columns] of Object.entries(COLUMNS)) {
    stock[table] = await db.selectFrom(table).select(columns).execute();
  }
  return stock;
}
