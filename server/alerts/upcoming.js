import { wantsAlert } from "../../domain/alerts/audience.js";
import { dueDevelopmentText, duePhaseText, dueSavedPlotText } from "../../domain/alerts/wording.js";
import { dueId, savedPlotsId } from "../catalogue/dueIds.js";
import { waitingReleases } from "../catalogue/write/schedule.js";
import { inBatches } from "../db/queries.js";
import { gather } from "./gather.js";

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
    developmentId: null,
    at,
  }));
};

const comingSoonIn = (query) =>
  query
    .innerJoin("plots", "plots.id", "waitingPlots.plotId")
    .where("plots.status", "=", "coming_soon");

const readDuePhases = async (db) => {
  const phases = await waitingReleases(db)
    .select(["releases.id as releaseId", "developmentId", "releaseAt as at", "name"])
    .select("releases.updatedAt")
    .where(({ exists, selectFrom }) =>
      exists(
        comingSoonIn(selectFrom("waitingPlots"))
          .select("plotId")
          .whereRef("releaseId", "=", "releases.id"),
      ),
    )
    .execute();
  return phases.map((phase) => ({
    ...phase,
    id: dueId(phase.releaseId, phase.at),
    kind: "plots_released",
  }));
};

/** Every timed release that will cause an alert, soonest first. Of a draft it has only the time. */
export const readUpcoming = async (db) =>
  [...(await readDueDevelopments(db)), ...(await readDuePhases(db))].sort(
    (a, b) => a.at.localeCompare(b.at) || a.id.localeCompare(b.id),
  );

/** For each user, the ids of the releases that hold a plot that they have saved. */
const readSavedReleaseIds = async (db, userIds) => {
  const found = new Map(userIds.map((id) => [id, new Set()]));
  for (const batch of inBatches([...found.keys()])) {
    const rows = await comingSoonIn(db.selectFrom("waitingPlots"))
      .innerJoin("favourites", "favourites.plotId", "plots.id")
      .select(["userId", "releaseId"])
      .where("userId", "in", batch)
      .execute();
    for (const { userId, releaseId } of rows) found.get(userId).add(releaseId);
  }
  return userIds.map((id) => found.get(id));
};

const toReminder = ({ id, kind, at, name }) => ({
  id,
  kind,
  at,
  ...(kind === "plots_released" ? duePhaseText({ name }, at) : dueDevelopmentText(at)),
});

const toSavedPlotReminder = ({ id, at, name }) => ({
  id: savedPlotsId(id),
  kind: "saved_plot",
  at,
  ...dueSavedPlotText({ name }, at),
});

/** Returns the function that words, for one buyer, those of `upcoming` that they will hear of. */
export const createReminders = (db) => {
  const savedReleaseIdsOf = gather(0, (userIds) => readSavedReleaseIds(db, userIds));
  return async (upcoming, userId, preferences) => {
    const isWanted = (release) => wantsAlert(preferences, release);
    const mayHoldSavedPlot = (release) => release.releaseId && !isWanted(release);
    const saved =
      preferences.savedPlots && upcoming.some(mayHoldSavedPlot)
        ? await savedReleaseIdsOf(userId)
        : new Set();
    return upcoming.flatMap((release) => {
      if (isWanted(release)) return toReminder(release);
      return saved.has(release.releaseId) ? toSavedPlotReminder(release) : [];
    });
  };
};
