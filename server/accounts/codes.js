import { hash, randomInt } from "node:crypto";

export const CODE_LIFETIME_MINUTES = 30;

// Without the characters that are read for one another. Eight of these are too many to guess, so
// wrong guesses need not cancel a code, which would let a stranger block someone's reset.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH = 8;

const digest = (code) => hash("sha256", code, "base64url");

/** Earlier codes in `table` stay good until they expire, since e-mails can arrive in any order. */
export const issueCode = async (db, table, userId) => {
  const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
    "",
  );
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000).toISOString();
  await db
    .insertInto(table)
    .values({ userId, codeHash: digest(code), expiresAt })
    .execute();
  return code;
};

/** Resolves to `{userId}` if the code was good. `owner` is a user's id, or a query for it. */
export const spendCode = (db, table, owner, code) =>
  db
    .deleteFrom(table)
    .where("userId", "=", owner)
    .where("codeHash", "=", digest(code))
    .where("expiresAt", ">", new Date().toISOString())
    .returning("userId")
    .executeTakeFirst();
