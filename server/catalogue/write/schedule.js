import { sql } from "kysely";
import { updateDevelopment } from "./developments.js";
import { retimeOffer } from "./offers.js";

// Instances whose clocks differ by less than this do not undo each other's work.
const CLOCK_SLACK_MS = 60_000;

/** When an offer's present phase began. One that is still to start has no such time. */
const PHASE_BEGAN_AT = sql`case phase when 'active' then "startsAt" when 'ended' then "endsAt" end`;

/** When the clock last changed an offer, and when it next changes anything. Either may be null. */
export const findDueTimes = async (db) => {
  const earliest = (table, column) =>
    db.selectFrom(table).select((eb) => eb.fn.min(column).as("at"));
  const rows = await earliest("developments", "publishAt")
    .unionAll(earliest("offers", "dueAt"))
    .execute();
  const [nextDueAt = null] = rows
    .map((row) => row.at)
    .filter(Boolean)
    .sort();
  const { lastDueAt } = await db
    .selectFrom("offers")
    .select((eb) => eb.fn.max(PHASE_BEGAN_AT).as("lastDueAt"))
    .executeTakeFirst();
  return { lastDueAt, nextDueAt };
};

/** Whether the clock has left the span between those times, forwards or by being set back. */
export const isScheduleDue = ({ lastDueAt, nextDueAt }, now) =>
  Date.parse(nextDueAt) <= now || Date.parse(lastDueAt) > now + CLOCK_SLACK_MS;

/**
 * Releases the drafts whose time has come, and brings offers into line with the clock. It looks
 * for them under the catalogue's lock, so of several instances only the first finds anything to do.
 */
export const runSchedule = async (change) => {
  const { trx, now } = change;
  const due = (table, column) =>
    trx.selectFrom(table).selectAll().where(column, "<=", now).orderBy(column).execute();
  for (const { id } of await due("developments", "publishAt")) {
    await updateDevelopment(change, id, { status: "published" });
  }
  const early = await trx
    .selectFrom("offers")
    .selectAll()
    .where(PHASE_BEGAN_AT, ">", new Date(Date.parse(now) + CLOCK_SLACK_MS).toISOString())
    .execute();
  for (const offer of [...early, ...(await due("offers", "dueAt"))])
    await retimeOffer(change, offer);
};
