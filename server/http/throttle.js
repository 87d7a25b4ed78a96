import { hash } from "node:crypto";
import { tooManyRequests } from "./errors.js";

// Keys are made of e-mail and network addresses, which need not be kept.
const digest = (key) => hash("sha256", key, "base64url");

/**
 * Counts one attempt at `key`, and gives the `count` in its window and the `secondsLeft` of that.
 * The count is in the database, so it holds across instances and restarts.
 */
export const countAttempt = async (db, key, windowMs) => {
  const now = Date.now();
  const fresh = { count: 1, resetAt: new Date(now + windowMs).toISOString() };
  const countOn = (eb) => {
    const isOver = eb("throttles.resetAt", "<=", new Date(now).toISOString());
    const unlessOver = (name, value) =>
      eb
        .case()
        .when(isOver)
        .then(eb.ref(`excluded.${name}`))
        .else(value)
        .end();
    return {
      count: unlessOver("count", eb("throttles.count", "+", 1)),
      resetAt: unlessOver("resetAt", eb.ref("throttles.resetAt")),
    };
  };
  const { count, resetAt } = await db
    .insertInto("throttles")
    .values({ key: digest(key), ...fresh })
    .onConflict((onConflict) => onConflict.column("key").doUpdateSet(countOn))
    .returning(["count", "resetAt"])
    .executeTakeFirstOrThrow();
  return { count, secondsLeft: Math.ceil((Date.parse(resetAt) - now) / 1000) };
};

/**
 * Counts an attempt, and refuses with 429 past `limit`. Call it outside any transaction, or a
 * refusal would roll the count back.
 */
export const throttle = async (db, key, { limit, windowMs, message }) => {
  const { count, secondsLeft } = await countAttempt(db, key, windowMs);
  if (count > limit) throw tooManyRequests(secondsLeft, message);
};

export const attemptsAt = async (db, key) => {
  const running = await db
    .selectFrom("throttles")
    .select("count")
    .where("key", "=", digest(key))
    .where("resetAt", ">", new Date().toISOString())
    .executeTakeFirst();
  return running?.count ?? 0;
};

export const clearThrottle = (db, key) =>
  db.deleteFrom("throttles").where("key", "=", digest(key)).execute();

/** Takes back one attempt, which turned out not to be what the limit is for. */
export const refundAttempt = (db, key) =>
  db
    .updateTable("throttles")
    .set((eb) => ({ count: eb("count", "-", 1) }))
    .where("key", "=", digest(key))
    .where("count", ">", 0)
    .execute();
