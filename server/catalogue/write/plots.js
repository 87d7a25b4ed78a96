import { randomUUID } from "node:crypto";
import { plotNumberKey } from "../../../domain/plots/plots.js";
import { canMoveStatus, statusWord } from "../../../domain/plots/plotStatus.js";
import { rememberPrice } from "../../../domain/plots/reductions.js";
import { deleteById, inBatches, insertAll, isUniqueViolation } from "../../db/queries.js";
import { fieldConflict, invalid, notFound } from "../../http/errors.js";
import { holdPrices } from "./heldPrices.js";
import { removePlotFromOffers } from "./offers.js";
import { mustFind, toColumns, touch, updateRecord } from "./records.js";

const explainDuplicate = (error) => {
  if (!isUniqueViolation(error)) throw error;
  throw fieldConflict("plotNumber", "This development already has a plot with that number.");
};

const checkHouseTypes = async ({ trx }, developmentId, plots) => {
  const wanted = [...new Set(plots.map((plot) => plot.houseTypeId).filter(Boolean))];
  if (wanted.length === 0) return;
  const found = await trx
    .selectFrom("houseTypes")
    .select("id")
    .where("developmentId", "=", developmentId)
    .where("id", "in", wanted)
    .execute();
  if (found.length < wanted.length) {
    throw invalid({ houseTypeId: "Choose a house type of this development." });
  }
};

const checkMove = ({ status: from }, { status: to = from }, options) => {
  if (canMoveStatus(from, to, options)) return;
  throw fieldConflict("status", `A plot cannot go from ${statusWord(from)} to ${statusWord(to)}.`);
};

/** Records who changed a price or a status and when, and tells the write's listeners. */
const recordHistory = (change, saves, saveKey = null) => {
  const news = saves.filter(
    ({ before, after }) => before?.status !== after.status || before.priceGbp !== after.priceGbp,
  );
  for (const item of news) change.plotChanges.push(item);
  const toRow = ({ before, after }) => ({
    id: randomUUID(),
    plotId: after.id,
    userId: change.userId,
    saveKey,
    priceGbp: after.priceGbp,
    status: after.status,
    previousPriceGbp: before?.priceGbp ?? null,
    previousStatus: before?.status ?? null,
    changedAt: change.now,
    version: change.version,
  });
  return insertAll(change.trx, "plotHistory", news.map(toRow));
};

export const createPlots = async (change, developmentId, plots) => {
  await touch(change, developmentId);
  await checkHouseTypes(change, developmentId, plots);
  const rows = plots.map((fields) => ({
    id: randomUUID(),
    priceGbp: null,
    ...toColumns(fields),
    developmentId,
    plotNumberKey: plotNumberKey(fields.plotNumber),
    priceSetAt: change.now,
    updatedAt: change.now,
    version: change.version,
  }));
  await insertAll(change.trx, "plots", rows).catch(explainDuplicate);
  await recordHistory(
    change,
    rows.map((after) => ({ before: null, after })),
  );
  return rows;
};

const findPlots = async ({ trx }, developmentId, plots) => {
  const found = new Map();
  for (const ids of inBatches(plots.map((plot) => plot.id))) {
    const rows = await trx.selectFrom("plots").selectAll().where("id", "in", ids).execute();
    for (const row of rows) if (row.developmentId === developmentId) found.set(row.id, row);
  }
  return found;
};

/** Each of `plots` is an `id` and the fields to change. `saveKey` marks the save in their history. */
export const updatePlots = async (change, developmentId, plots, { skipForward, saveKey } = {}) => {
  const { visibleSince } = await touch(change, developmentId);
  await checkHouseTypes(change, developmentId, plots);
  const stored = await findPlots(change, developmentId, plots);
  const saves = [];
  for (const { id, ...fields } of await holdPrices(change, developmentId, plots)) {
    const before = stored.get(id);
    if (!before) throw notFound("That plot");
    checkMove(before, fields, { skipForward });
    const isRepriced = fields.priceGbp !== undefined && fields.priceGbp !== before.priceGbp;
    const after = await updateRecord(change, "plots", before, {
      ...fields,
      ...(isRepriced && rememberPrice(before, visibleSince, change.now)),
      ...(fields.status && fields.status !== "coming_soon" && { releaseAt: null }),
      plotNumberKey: fields.plotNumber && plotNumberKey(fields.plotNumber),
      version: change.version,
    }).catch(explainDuplicate);
    stored.set(id, after);
    saves.push({ before, after });
  }
  await recordHistory(change, saves, saveKey);
  return saves.map(({ after }) => after);
};

export const createPlot = async (change, developmentId, fields) =>
  (await createPlots(change, developmentId, [fields]))[0];

export const updatePlot = async (change, id, fields, options) => {
  const { developmentId } = await mustFind(change.trx, "plots", id);
  return (await updatePlots(change, developmentId, [{ ...fields, id }], options))[0];
};

export const deletePlot = async (change, id) => {
  const plot = await mustFind(change.trx, "plots", id);
  const { id: developmentId, releasedAt } = await touch(change, plot.developmentId);
  await removePlotFromOffers(change, plot);
  await deleteById(change.trx, "plots", id);
  if (releasedAt !== null) {
    const removed = { id, developmentId, plotNumber: plot.plotNumber, version: change.version };
    await insertAll(change.trx, "removedPlots", [removed]);
  }
};
