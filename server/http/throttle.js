import { createHash } from "node:crypto";
import { tooManyRequests } from "./errors.js";

// Keys are made of e-mail and network addresses, which need not be kept.
const digest = (key) => createHash("sha256").update(key).digest("base64url");

/**
 * Counts one attempt at `key`, and refuses with 429 past `limit` in a window. The count is in the
 * database, so it holds across instances and restarts. Call it outside any transaction, or a
 * refusal would roll the count back.
 */
export const throttle = async (db, key, { limit, windowMs, message }) => {
  const now = Date.now();
  await db.deleteFrom("throttles").where("resetAt", "<=", new Date(now).toISOString()).execute();
  const { count, resetAt } = await db
    .insertInto("throttles")
    .values({ key: digest(key), count: 1, resetAt: new Date(now + windowMs).toISOString() })
    .onConflict((onConflict) =>
      onConflict.column("key").doUpdateSet((eb) => ({ count: eb("throttles.count", "+", 1) })),
    )
    .returning(["count", "resetAt"])
    .executeTakeFirstOrThrow();
  if (count > limit) throw tooManyRequests(Math.ceil((Date.parse(resetAt) - now) / 1000), message);
};

export const clearThrottle = (db, key) =>
  db.deleteFrom("throttles").where("key", "=", digest(key)).execute();
