import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import { outageOf } from "../outages.js";

const TRY_EVERY_MS = 1000;
const WAIT_MS = 500;

/** Writes a row and removes it. Nothing less finds every way in which a database can refuse. */
const writeNothing = (db) =>
  db.transaction().execute(async (trx) => {
    const row = { key: randomUUID(), count: 0, resetAt: "" };
    await trx.insertInto("throttles").values(row).execute();
    await trx.deleteFrom("throttles").where("key", "=", row.key).execute();
  });

/**
 * Returns a function that gives the error with which the database refuses all writes, or null.
 * One that is only busy, slow or full is not refusing, and is not waited for.
 */
export const watchWritability = (db) => {
  let refusal = null;
  const attempts = new LRUCache({
    max: 1,
    ttl: TRY_EVERY_MS,
    fetchMethod: async () => {
      const error = await writeNothing(db).catch((failure) => failure);
      refusal = error && outageOf(error) === "readOnly" ? error : null;
      return true;
    },
  });
  return async () => {
    await Promise.race([attempts.fetch("latest"), sleep(WAIT_MS, null, { ref: false })]);
    return refusal;
  };
};
