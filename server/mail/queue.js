import { isPostgres } from "../db/postgres.js";

/** How long a mail is tried, and how long a sent one is remembered. */
export const MAIL_KEPT_MS = 3 * 24 * 60 * 60 * 1000;
/** How long a claim lasts unless it is renewed, and so how long a killed instance's mail waits. */
export const CLAIM_MS = 15_000;

const CLAIMED_AT_ONCE = 500;
const LONGEST_RETRY_MS = 10 * 60_000;

/** Queues `{id, kind, …}` once. Someone is waiting for it, so it goes ahead of any alerts. */
export const queueFirst = (db, mail) =>
  db
    .insertInto("mailQueue")
    .values({ ...mail, dueAt: 0, createdAt: new Date().toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Takes the next mails for this instance alone. An empty queue costs a read and no write. */
export const claimDue = async (db) => {
  const now = Date.now();
  const due = db.selectFrom("mailQueue").select("id").where("dueAt", "<=", now).orderBy("dueAt");
  if (!(await due.limit(1).executeTakeFirst())) return [];
  const free = due
    .limit(CLAIMED_AT_ONCE)
    .$if(isPostgres(db), (query) => query.forUpdate().skipLocked());
  const claimed = await db
    .updateTable("mailQueue")
    .set({ dueAt: now + CLAIM_MS })
    .where("id", "in", free)
    .returning(["id", "kind", "alertVersion", "failures"])
    .execute();
  return claimed.sort((a, b) => a.alertVersion - b.alertVersion);
};

const unsent = (db, ids) =>
  db.updateTable("mailQueue").where("id", "in", ids).where("dueAt", "is not", null);

export const putOff = (db, ids, ms) =>
  unsent(db, ids)
    .set({ dueAt: Date.now() + ms })
    .execute();

export const retryLater = (db, { id, failures }) =>
  unsent(db, [id])
    .set({
      failures: failures + 1,
      dueAt: Date.now() + Math.min(1000 * 2 ** failures, LONGEST_RETRY_MS),
    })
    .execute();

export const markDone = (db, ids) => unsent(db, ids).set({ dueAt: null }).execute();

export const dropMails = (db, ids) => db.deleteFrom("mailQueue").where("id", "in", ids).execute();

/** After a restore: what the backup had yet to send has been sent since, or is old news. */
export const abandonMail = async (trx) => {
  await trx.deleteFrom("mailQueue").where("dueAt", "is not", null).execute();
  await trx
    .updateTable("mailCursor")
    .set((eb) => ({ version: eb.selectFrom("catalogueState").select("version") }))
    .execute();
};
