import { findWaitingPlots } from "../catalogue/write/heldPrices.js";
import { createPlots, updatePlots } from "../catalogue/write/index.js";
import { readTogether } from "../db/queries.js";
import { planChanges } from "./planChanges.js";

async function planFor(trx, developmentId, rows) {
  const read = (table) =>
    trx.selectFrom(table).selectAll().where("developmentId", "=", developmentId).execute();
  const waiting = await findWaitingPlots(trx, developmentId);
  const plots = (await read("plots")).map((plot) => ({ ...plot, ...waiting.get(plot.id) }));
  return planChanges(rows, { plots, houseTypes: await read("houseTypes") });
}

export const previewPriceList = (db, developmentId, rows) =>
  readTogether(db, (trx) => planFor(trx, developmentId, rows));

/**
 * Plans inside the catalogue write `change`, so that nothing can move between the check and the
 * save. Saves only a plan with no errors whose cursor is the one previewed, if one is given.
 */
export async function applyPriceList(change, developmentId, rows, previewedCursor) {
  const plan = await planFor(change.trx, developmentId, rows);
  const isStale = previewedCursor !== undefined && previewedCursor !== plan.cursor;
  if (isStale || plan.errors.length > 0) return { plan, isStale };

  const edits = plan.changes
    .filter(({ plotId }) => plotId)
    .map(({ plotId, after }) => ({ id: plotId, ...after }));
  const additions = plan.changes
    .filter(({ plotId }) => !plotId)
    .map(({ plotNumber, houseTypeId, after }) => ({ plotNumber, houseTypeId, ...after }));
  if (edits.length > 0) await updatePlots(change, developmentId, edits, { skipForward: true });
  if (additions.length > 0) await createPlots(change, developmentId, additions);
  return { plan, isStale };
}
