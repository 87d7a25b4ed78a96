import { updateOffer, updatePlot, writeCatalogue } from "../../server/catalogue/write/index.js";
import { findById } from "../../server/db/queries.js";
import { stableId } from "../random.js";
import { daysFrom, offerPeriod } from "../sample/records.js";

/** A development's available three-bedroom homes, in a fixed order. */
export const familyHomesAt = (db, name) =>
  db
    .selectFrom("plots")
    .innerJoin("houseTypes", "houseTypes.id", "plots.houseTypeId")
    .select(["plots.id", "priceGbp", "status"])
    .where("plots.developmentId", "=", stableId(name))
    .where("status", "=", "available")
    .where("bedrooms", "=", 3)
    .orderBy("plots.id")
    .execute();

const hasChangedPrices = (db, name) =>
  db
    .selectFrom("plotHistory")
    .innerJoin("plots", "plots.id", "plotHistory.plotId")
    .select("plots.id")
    .where("developmentId", "=", stableId(name))
    .where("previousStatus", "is not", null)
    .executeTakeFirst();

/** Cuts a few prices as an editor would have some days ago, unless any plot has been edited. */
export async function reducePrices(db, { name, reductionsGbp }, now) {
  if (!reductionsGbp || (await hasChangedPrices(db, name))) return;
  const plots = await familyHomesAt(db, name);
  const reduce = async (change) => {
    for (const [index, cut] of reductionsGbp.entries()) {
      await updatePlot(change, plots[index].id, { priceGbp: plots[index].priceGbp - cut });
    }
  };
  await writeCatalogue(db, reduce, { now: daysFrom(now, -3) });
}

/** Extends a sample offer that has less than a week to run. One that was deleted stays deleted. */
export async function renewOffer(db, { name }, now) {
  const offer = await findById(db, "offers", stableId(stableId(name), "offer"));
  if (!offer || offer.endsAt > daysFrom(now, 7)) return;
  await writeCatalogue(db, (change) => updateOffer(change, offer.id, offerPeriod(now)));
}
