import { hash } from "node:crypto";
import { deleteById, insertMissing } from "../db/queries.js";

/** Only someone who already holds the id can find its record. */
export const userIdHashOf = (userId) => hash("sha256", userId, "base64url");

/** False for a user who is merely unknown, such as one who joined after a restored backup. */
export const wasDeleted = async (db, userId) =>
  Boolean(
    await db
      .selectFrom("deletedAccounts")
      .select("deletedAt")
      .where("userIdHash", "=", userIdHashOf(userId))
      .executeTakeFirst(),
  );

export const eraseAccount = async (trx, userId) => {
  // The foreign keys do the rest: favourites, alert preferences and devices go with the user,
  // and viewing requests lose their link.
  await deleteById(trx, "users", userId);
  const record = { userIdHash: userIdHashOf(userId), deletedAt: new Date().toISOString() };
  await insertMissing(trx, "deletedAccounts", [record]);
};

export const deleteAccount = (db, userId) =>
  db.transaction().execute((trx) => eraseAccount(trx, userId));
