import { hash, randomInt } from "node:crypto";
import { hashPassword } from "./passwords.js";
import { storePasswordHash } from "./users.js";

export const CODE_LIFETIME_MINUTES = 30;

// Without the characters that are read for one another. Eight of these are too many to guess, so
// wrong guesses need not cancel a code, which would let a stranger block someone's reset.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH = 8;

const digest = (code) => hash("sha256", code, "base64url");

/** Earlier codes stay good until they expire, since e-mails can arrive in any order. */
export const issueResetCode = async (db, userId) => {
  const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
    "",
  );
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000).toISOString();
  await db
    .insertInto("resetCodes")
    .values({ userId, codeHash: digest(code), expiresAt })
    .execute();
  return code;
};

/** Spends a code on a new password. Resolves to the user, or undefined if the code is no good. */
export const redeemResetCode = async (db, { email, code, password }) => {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const spent = await trx
      .deleteFrom("resetCodes")
      .where("userId", "in", trx.selectFrom("users").select("id").where("authSubject", "=", email))
      .where("codeHash", "=", digest(code))
      .where("expiresAt", ">", new Date().toISOString())
      .returning("userId")
      .executeTakeFirst();
    return spent && storePasswordHash(trx, spent.userId, passwordHash);
  });
};
