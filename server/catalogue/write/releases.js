import { isVisibleToBuyers } from "../../../domain/catalogue/developments.js";
import { comparePlotNumbers } from "../../../domain/plots/plots.js";
import { deleteById, insertAll } from "../../db/queries.js";
import { conflict, fieldConflict, invalid } from "../../http/errors.js";
import { timedAlertId } from "../dueIds.js";
import { updatePlots } from "./plots.js";
import { insertRecord, mustFind, touch, updateRecord } from "./records.js";

/** The plots of a release that has not happened, each with the price that it holds for them. */
export const findMembers = async (db, releaseId) => {
  const rows = await db
    .selectFrom("waitingPlots")
    .innerJoin("plots", "plots.id", "plotId")
    .select(["plotId", "waitingPlots.priceGbp", "plotNumber", "status"])
    .where("releaseId", "=", releaseId)
    .execute();
  return rows.sort((a, b) => comparePlotNumbers(a.plotNumber, b.plotNumber));
};

/** What releasing `members` now would come to. */
export const outcomeOf = (members) => ({
  plots: members
    .filter(({ status }) => status === "coming_soon")
    .map(({ plotId, priceGbp }) => ({ plotId, priceGbp })),
  leftOutPlotNumbers: members
    .filter(({ status }) => status !== "coming_soon")
    .map(({ plotNumber }) => plotNumber),
});

/** Tells buyers when a release's plots are due, or with null that they no longer are. */
const showTime = async (change, { id, developmentId }, releaseAt) => {
  const { trx, version } = change;
  await touch(change, developmentId);
  change.isRetimed = true;
  await trx
    .updateTable("plots")
    .set({ releaseAt, version })
    .where("id", "in", trx.selectFrom("waitingPlots").select("plotId").where("releaseId", "=", id))
    .where("status", "=", "coming_soon")
    .execute();
};

const freePlots = async (change, release) => {
  await showTime(change, release, null);
  await change.trx.deleteFrom("waitingPlots").where("releaseId", "=", release.id).execute();
};

const checkJoining = (plot, releaseId) => {
  if (!plot) throw invalid({ plots: "Choose plots of this development." });
  if (plot.releaseId === releaseId) return;
  if (plot.status !== "coming_soon") {
    throw fieldConflict("plots", `Plot ${plot.plotNumber} is no longer coming soon.`);
  }
  if (plot.releaseId) {
    throw fieldConflict("plots", `Plot ${plot.plotNumber} is already in another release.`);
  }
};

/** A plot that was in the release already, and is given no price, keeps the one held for it. */
const setPlots = async (change, release, plots) => {
  const rows = await change.trx
    .selectFrom("plots")
    .leftJoin("waitingPlots", "plotId", "plots.id")
    .select(["plots.id", "plotNumber", "status", "releaseId", "waitingPlots.priceGbp as heldGbp"])
    .where("developmentId", "=", release.developmentId)
    .execute();
  const stored = new Map(rows.map((row) => [row.id, row]));
  for (const { plotId } of plots) checkJoining(stored.get(plotId), release.id);
  await freePlots(change, release);
  const toRow = ({ plotId, priceGbp = stored.get(plotId).heldGbp }) => ({
    plotId,
    priceGbp,
    releaseId: release.id,
  });
  await insertAll(change.trx, "waitingPlots", plots.map(toRow));
};

/** Puts a release's plots on sale. One that `hasWaited` gets an alert of its own. */
export const performRelease = async (change, release, { hasWaited }) => {
  const outcome = outcomeOf(await findMembers(change.trx, release.id));
  await freePlots(change, release);
  const edits = outcome.plots.map(({ plotId, priceGbp }) => ({
    id: plotId,
    status: "available",
    priceGbp: priceGbp ?? undefined,
  }));
  await updatePlots(change, release.developmentId, edits);
  if (hasWaited) {
    const alertId = timedAlertId(release.id, release.releaseAt, change.now);
    for (const { id } of edits) change.timedAlertIds.set(id, alertId);
  }
  return updateRecord(change, "releases", release, {
    state: "done",
    outcome: JSON.stringify(outcome),
  });
};

const performOrShow = async (change, release, options) => {
  if (release.state === "held") return release;
  const isListed = isVisibleToBuyers(await touch(change, release.developmentId));
  if (isListed && release.releaseAt <= change.now) return performRelease(change, release, options);
  await showTime(change, release, release.releaseAt);
  return release;
};

/** No time means now. */
const timing = ({ now }, releaseAt) => {
  if (releaseAt && releaseAt <= now) {
    throw invalid({ releaseAt: "The release time must be in the future." });
  }
  return { releaseAt: releaseAt ?? now, state: "waiting" };
};

export const createRelease = async (change, developmentId, { id, releaseAt, plots }) => {
  const fields = { id, developmentId, ...timing(change, releaseAt) };
  const release = await insertRecord(change, "releases", fields);
  await setPlots(change, release, plots);
  return performOrShow(change, release, { hasWaited: false });
};

const findUndone = async ({ trx }, id) => {
  const release = await mustFind(trx, "releases", id);
  if (release.state === "done") throw conflict("This release has already happened.");
  return release;
};

export const updateRelease = async (change, id, { releaseAt, plots }) => {
  const row = await findUndone(change, id);
  const isSameTime = releaseAt === row.releaseAt && row.state === "waiting";
  const fields = releaseAt === undefined || isSameTime ? {} : timing(change, releaseAt);
  const release = await updateRecord(change, "releases", row, fields);
  if (plots) await setPlots(change, release, plots);
  return performOrShow(change, release, { hasWaited: true });
};

/** The request that made `earlier` has come again, perhaps after the release has happened. */
export const repeatRelease = (change, earlier, { releaseAt = null, plots }) =>
  earlier.state === "done" ? earlier : updateRelease(change, earlier.id, { releaseAt, plots });

export const cancelRelease = async (change, id) => {
  await freePlots(change, await findUndone(change, id));
  await deleteById(change.trx, "releases", id);
};

/** Stops a release until an editor gives it a time again. Its prices stay secret meanwhile. */
export const holdPhase = async (change, release) => {
  await showTime(change, release, null);
  await updateRecord(change, "releases", release, { state: "held" });
};
