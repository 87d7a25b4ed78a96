import { VISIBLE_STATUSES } from "../../domain/catalogue/developments.js";
import { inBatches, insertMissing } from "../db/queries.js";
import { notFound } from "../http/errors.js";
import { isStale } from "./staleValues.js";

const isOne = (userId, plotId) => (eb) => eb.and({ userId, plotId });

export const listFavourites = (db, userId) =>
  db
    .selectFrom("favourites")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .orderBy("plotId")
    .execute();

export const findFavourite = (db, userId, plotId) =>
  db.selectFrom("favourites").selectAll().where(isOne(userId, plotId)).executeTakeFirst();

/**
 * Runs `work(trx)` unless a change with this id has been made before. A phone that lost the reply
 * sends the change again, however much later, and must not undo what another phone did meanwhile.
 */
export const changeOnce = (db, userId, id, work) =>
  db.transaction().execute(async (trx) => {
    if (!id) return work(trx);
    const isNew = await trx
      .insertInto("favouriteChanges")
      .values({ userId, id, createdAt: new Date().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (isNew) await work(trx);
  });

const selectPlots = (trx, plotIds) =>
  trx
    .selectFrom("plots")
    .innerJoin("developments", "developments.id", "plots.developmentId")
    .select("plots.id as id")
    .where("plots.id", "in", plotIds);

/** A phone's clock may run ahead, which would pin its favourites to the top of the list. */
const toRow = (userId, { createdAt, ...favourite }) => ({
  ...favourite,
  userId,
  createdAt: new Date(Math.min(Date.now(), Date.parse(createdAt) || Infinity)).toISOString(),
});

export const saveFavourite = async (trx, userId, favourite) => {
  const { plotId, savedPriceGbp, savedStatus } = favourite;
  const plot = await selectPlots(trx, [plotId])
    .where("developments.status", "in", VISIBLE_STATUSES)
    .executeTakeFirst();
  if (!plot) throw notFound("That plot");
  await insertMissing(trx, "favourites", [toRow(userId, favourite)]);
  await markSeen(trx, userId, plotId, { savedPriceGbp, savedStatus });
};

export const markSeen = async (trx, userId, plotId, savedValues) => {
  const favourite = await findFavourite(trx, userId, plotId);
  if (!favourite || (await isStale(trx, savedValues, favourite))) return;
  await trx.updateTable("favourites").set(savedValues).where(isOne(userId, plotId)).execute();
};

export const removeFavourite = (trx, userId, plotId) =>
  trx.deleteFrom("favourites").where(isOne(userId, plotId)).execute();

/** The account's saved values win. Plots withdrawn or deleted since they were saved are kept. */
export const mergeFavourites = async (trx, userId, favourites) => {
  const byPlot = new Map(favourites.map((favourite) => [favourite.plotId, favourite]));
  // In one order, so that two merges at once cannot deadlock on PostgreSQL.
  for (const plotIds of inBatches([...byPlot.keys()].sort())) {
    const known = await selectPlots(trx, plotIds)
      .where("developments.releasedAt", "is not", null)
      .union(trx.selectFrom("removedPlots").select("id").where("id", "in", plotIds))
      .orderBy("id")
      .execute();
    const rows = known.map(({ id }) => toRow(userId, byPlot.get(id)));
    await insertMissing(trx, "favourites", rows);
  }
};
