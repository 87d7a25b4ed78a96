import { fromUkClock, ukDay } from "../../domain/formats/ukTime.js";
import { inPlotOrder } from "../../server/catalogue/read/buyerRecords.js";
import { createRelease, writeCatalogue } from "../../server/catalogue/write/index.js";
import { stableId } from "../random.js";
import { daysFrom } from "../sample/records.js";

const SATURDAY = 6;

const nextSaturday = (now) => {
  const weekday = new Date(ukDay(now)).getUTCDay();
  const day = ukDay(daysFrom(now, SATURDAY - weekday || 7));
  return fromUkClock({ day, time: "10:00" });
};

/** Sets the next `phaseSize` coming-soon plots for Saturday morning, unless a release is to come. */
export async function schedulePhase(db, { name, phaseSize, poundsPerM2 }, now) {
  if (!phaseSize) return;
  const developmentId = stableId(name);
  const toCome = await db
    .selectFrom("releases")
    .select("id")
    .where("developmentId", "=", developmentId)
    .where("state", "!=", "done")
    .executeTakeFirst();
  const homes = await db
    .selectFrom("plots")
    .innerJoin("houseTypes", "houseTypes.id", "plots.houseTypeId")
    .select(["plots.id", "plotNumber", "priceGbp", "areaM2"])
    .where("plots.developmentId", "=", developmentId)
    .where("status", "=", "coming_soon")
    .execute();
  if (toCome || homes.length === 0) return;
  const plots = inPlotOrder(homes)
    .slice(0, phaseSize)
    .map(({ id, priceGbp, areaM2 }) => ({
      plotId: id,
      priceGbp: priceGbp ?? Math.round((areaM2 * poundsPerM2) / 5000) * 5000,
    }));
  const release = { releaseAt: nextSaturday(now), plots };
  await writeCatalogue(db, (change) => createRelease(change, developmentId, release));
}
