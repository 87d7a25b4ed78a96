import { conflict } from "../../http/errors.js";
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
 * it. Gives the edits that are left for the plots themselves. A `releasePriceGbp` can go nowhere
 * else, so it is refused if a colleague has cancelled the release meanwhile.
 */
export const holdPrices = async (change, developmentId, edits) => {
  const { trx } = change;
  const waiting = await findWaitingPlots(trx, developmentId);
  const isHeld = ({ id, status = "coming_soon" }) => waiting.has(id) && status === "coming_soon";
  if (edits.some((edit) => edit.releasePriceGbp && !isHeld(edit))) {
    throw conflict("This plot is no longer in a release. Open it again to set its own price.");
  }
  const repriced = new Set();
  for (const edit of edits.filter(isHeld)) {
    const { id, releasePriceGbp: priceGbp = edit.priceGbp } = edit;
    const { releaseId, releasePriceGbp } = waiting.get(id);
    if (priceGbp === undefined || priceGbp === releasePriceGbp) continue;
    await trx.updateTable("waitingPlots").set({ priceGbp }).where("plotId", "=", id).execute();
    repriced.add(releaseId);
  }
  for (const id of repriced) {
    await updateRecord(change, "releases", await mustFind(trx, "releases", id), {});
  }
  return edits.map(({ releasePriceGbp, ...edit }) =>
    isHeld(edit) ? { ...edit, priceGbp: undefined } : edit,
  );
};
