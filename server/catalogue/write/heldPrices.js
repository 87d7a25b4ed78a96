import { mustFind, updateRecord } from "./records.js";

/** Maps each coming-soon plot that is in a release to its `releaseId` and `releasePriceGbp`. */
export const findWaitingPlots = async (db, developmentId) => {
  const rows = await db
    .selectFrom("waitingPlots")
    .innerJoin("releases", "releases.id", "releaseId")
    .innerJoin("plots", "plots.id", "plotId")
    .select(["plotId", "releaseId", "waitingPlots.priceGbp as releasePriceGbp"])
    .where("releases.developmentId", "=", developmentId)
    .where("status", "=", "coming_soon")
    .execute();
  return new Map(rows.map(({ plotId, ...waiting }) => [plotId, waiting]));
};

/**
 * Moves the price of each edit whose plot goes on waiting into its release, where buyers cannot see
 * it. Gives the edits that are left for the plots themselves.
 */
export const holdPrices = async (change, developmentId, edits) => {
  const { trx } = change;
  const waiting = await findWaitingPlots(trx, developmentId);
  const isHeld = ({ id, status = "coming_soon" }) => waiting.has(id) && status === "coming_soon";
  const repriced = new Set();
  for (const { id, priceGbp } of edits.filter(isHeld)) {
    const { releaseId, releasePriceGbp } = waiting.get(id);
    if (priceGbp === undefined || priceGbp === releasePriceGbp) continue;
    await trx.updateTable("waitingPlots").set({ priceGbp }).where("plotId", "=", id).execute();
    repriced.add(releaseId);
  }
  for (const id of repriced) {
    await updateRecord(change, "releases", await mustFind(trx, "releases", id), {});
  }
  return edits.map((edit) => (isHeld(edit) ? { ...edit, priceGbp: undefined } : edit));
};
