import { savedValuesOf, wasSeenEarlier } from "../../domain/favourites.js";

/** The prices and statuses that buyers could see before the present ones, oldest first. */
const pastOf = (db, { id, releasedAt }) =>
  db
    .selectFrom("plotHistory")
    .select(["previousPriceGbp as priceGbp", "previousStatus as status"])
    .where("plotId", "=", id)
    .where("changedAt", ">=", releasedAt)
    .orderBy("version")
    .execute();

/** Whether `values` waited in a phone's queue while the buyer saw later ones on another. */
export const isStale = async (db, values, favourite) => {
  const plot = await db
    .selectFrom("plots")
    .innerJoin("developments", "developments.id", "plots.developmentId")
    .select(["plots.id", "plots.priceGbp", "plots.status", "releasedAt"])
    .where("plots.id", "=", favourite.plotId)
    .executeTakeFirst();
  if (!plot) return false;
  // A sold plot's earlier prices are private, and the answer would confirm a guess at one.
  if (plot.status === "sold") return favourite.savedStatus === "sold";
  return wasSeenEarlier(values, favourite, [...(await pastOf(db, plot)), plot].map(savedValuesOf));
};
