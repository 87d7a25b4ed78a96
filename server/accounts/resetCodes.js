import { issueCode, spendCode } from "./codes.js";
import { hashPassword } from "./passwords.js";
import { storePasswordHash } from "./users.js";

export const issueResetCode = (db, userId) => issueCode(db, "resetCodes", userId);

/** Spends a code on a new password. Resolves to the user, or undefined if the code is no good. */
export const redeemResetCode = async (db, { email, code, password }) => {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const owner = trx.selectFrom("users").select("id").where("authSubject", "=", email);
    const spent = await spendCode(trx, "resetCodes", owner, code);
    return spent && storePasswordHash(trx, spent.userId, passwordHash);
  });
};
