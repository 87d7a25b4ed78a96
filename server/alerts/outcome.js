import { SHARED_KINDS } from "../../domain/alerts/kinds.js";
import { takenText } from "../../domain/alerts/wording.js";
import { dueId, isSameSubject, lateId, withoutSavedPlots } from "../catalogue/dueIds.js";
import { readTogether } from "../db/queries.js";
import { wordAlert } from "./inbox.js";
import { readUpcoming } from "./upcoming.js";

/** The id that each phase and listed development had, or would have had, for its true time. */
const readPastIds = async (db) => {
  const phases = db
    .selectFrom("releases")
    .select(["id", "releaseAt as at"])
    .where("state", "=", "done");
  const developments = db
    .selectFrom("developments")
    .select(["id", "releasedAt as at"])
    .where("visibleSince", "is not", null);
  return (await phases.unionAll(developments).execute()).map(({ id, at }) => dueId(id, at));
};

const findAlert = (db, id) =>
  db
    .selectFrom("alerts")
    .selectAll()
    .where("id", "in", [id, lateId(id)])
    .where("kind", "in", SHARED_KINDS)
    .executeTakeFirst();

const stateWithoutAlert = async (db, id) => {
  const dueIds = (await readUpcoming(db)).map((each) => each.id);
  if (dueIds.includes(id)) return "waiting";
  const isOtherTime = (other) => other !== id && isSameSubject(other, id);
  return [...dueIds, ...(await readPastIds(db))].some(isOtherTime) ? "moved" : "cancelled";
};

/** What became of the release that a reminder with this id was set for. */
export const readOutcome = async ({ db, catalogue }, reminderId) => {
  const id = withoutSavedPlots(reminderId);
  const { row, state } = await readTogether(db, async (trx) => {
    const row = await findAlert(trx, id);
    return row ? { row } : { state: await stateWithoutAlert(trx, id) };
  });
  if (!row) return { state };
  const shown = (await catalogue.current()).shown(row.developmentId);
  if (!shown) return { state: "cancelled" };
  return { state: "released", alert: wordAlert(row, shown, takenText(shown.development)) };
};
