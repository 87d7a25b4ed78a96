import { dueDevelopmentText, duePhaseText } from "../../domain/alerts/wording.js";
import { dueId } from "../catalogue/dueIds.js";
import { waitingReleases } from "../catalogue/write/schedule.js";

const readDueDevelopments = async (db) => {
  const drafts = await db
    .selectFrom("developments")
    .select(["id", "publishAt as at"])
    .where("publishAt", "is not", null)
    // One that was listed before comes back without an alert.
    .where("releasedAt", "is", null)
    .execute();
  return drafts.map(({ id, at }) => ({
    id: dueId(id, at),
    kind: "new_development",
    at,
    ...dueDevelopmentText(at),
  }));
};

const readDuePhases = async (db) => {
  const phases = await waitingReleases(db)
    .innerJoin("waitingPlots", "releaseId", "releases.id")
    .innerJoin("plots", "plots.id", "plotId")
    .select(["releases.id", "releases.developmentId", "releases.releaseAt as at", "name"])
    .distinct()
    .where("plots.status", "=", "coming_soon")
    .execute();
  return phases.map(({ id, developmentId, at, name }) => ({
    id: dueId(id, at),
    kind: "plots_released",
    developmentId,
    at,
    ...duePhaseText({ name }, at),
  }));
};

/** Every timed release that will cause an alert, soonest first, worded as its reminder. */
export const readUpcoming = async (db) =>
  [...(await readDueDevelopments(db)), ...(await readDuePhases(db))].sort(
    (a, b) => a.at.localeCompare(b.at) || a.id.localeCompare(b.id),
  );
