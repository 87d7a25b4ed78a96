import { updateDevelopment } from "./developments.js";
import { advanceOffer } from "./offers.js";

/** When the catalogue next changes by the clock alone, or null. */
export const findNextDueAt = async (db) => {
  const earliest = (table, column) =>
    db.selectFrom(table).select((eb) => eb.fn.min(column).as("at"));
  const rows = await earliest("developments", "publishAt")
    .unionAll(earliest("offers", "dueAt"))
    .execute();
  return (
    rows
      .map((row) => row.at)
      .filter(Boolean)
      .sort()[0] ?? null
  );
};

/**
 * Releases the drafts, and starts and ends the offers, whose time has come. It looks for them
 * under the catalogue's lock, so of several instances only the first finds anything to do.
 */
export const runSchedule = async (change) => {
  const due = (table, column) =>
    change.trx
      .selectFrom(table)
      .selectAll()
      .where(column, "<=", change.now)
      .orderBy(column)
      .execute();
  for (const { id } of await due("developments", "publishAt")) {
    await updateDevelopment(change, id, { status: "published" });
  }
  for (const offer of await due("offers", "dueAt")) await advanceOffer(change, offer);
};
