import { sql } from "kysely";
import { VISIBLE_STATUSES } from "../../../domain/catalogue/developments.js";
import { timedAlertId } from "../dueIds.js";
import { updateDevelopment } from "./developments.js";
import { retimeOffer } from "./offers.js";
import { performRelease } from "./releases.js";

// Instances whose clocks differ by less than this do not undo each other's work.
const CLOCK_SLACK_MS = 60_000;

/** When an offer's present phase began. One that is still to start has no such time. */
const PHASE_BEGAN_AT = sql`case phase when 'active' then "startsAt" when 'ended' then "endsAt" end`;

/** The releases that the clock will set off. Those of a hidden development wait for its return. */
export const waitingReleases = (db) =>
  db
    .selectFrom("releases")
    .innerJoin("developments", "developments.id", "releases.developmentId")
    .where("state", "=", "waiting")
    .where("developments.status", "in", VISIBLE_STATUSES);

/** When the clock last changed an offer, and when it next changes anything. Either may be null. */
export const findDueTimes = async (db) => {
  const earliest = (query, column) => query.select((eb) => eb.fn.min(column).as("at"));
  const rows = await earliest(db.selectFrom("developments"), "publishAt")
    .unionAll(earliest(db.selectFrom("offers"), "dueAt"))
    .unionAll(earliest(waitingReleases(db), "releaseAt"))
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
 * Releases the drafts and phases whose time has come, and brings offers into line with the clock.
 * It looks under the catalogue's lock, so of several instances only the first finds anything to do.
 */
export const runSchedule = async (change) => {
  const { trx, now } = change;
  const due = (table, column) =>
    trx.selectFrom(table).selectAll().where(column, "<=", now).orderBy(column).execute();
  for (const { id, publishAt } of await due("developments", "publishAt")) {
    await updateDevelopment(change, id, { status: "published" });
    change.timedAlertIds.set(id, timedAlertId(id, publishAt, now));
  }
  const phases = waitingReleases(trx).selectAll("releases").where("releaseAt", "<=", now);
  for (const release of await phases.orderBy("releaseAt").execute()) {
    await performRelease(change, release, { hasWaited: true });
  }
  const early = await trx
    .selectFrom("offers")
    .selectAll()
    .where(PHASE_BEGAN_AT, ">", new Date(Date.parse(now) + CLOCK_SLACK_MS).toISOString())
    .execute();
  for (const offer of [...early, ...(await due("offers", "dueAt"))])
    await retimeOffer(change, offer);
};
