import { newsThatHolds } from "../../domain/alerts/savedPlots.js";
import { savedPlotsText } from "../../domain/alerts/wording.js";
import { VISIBLE_STATUSES } from "../../domain/catalogue/developments.js";
import { comparePlotNumbers } from "../../domain/catalogue/plots.js";

const selectNews = (db, { userId, cursor, version }) =>
  db
    .selectFrom("savedPlotNews as news")
    .innerJoin("favourites", (join) =>
      join
        .onRef("favourites.userId", "=", "news.userId")
        .onRef("favourites.plotId", "=", "news.plotId"),
    )
    .innerJoin("plots", "plots.id", "news.plotId")
    .innerJoin("houseTypes", "houseTypes.id", "plots.houseTypeId")
    .innerJoin("developments", "developments.id", "plots.developmentId")
    .select(["news.news", "news.alertId", "news.version", "news.priceGbp as priceThenGbp"])
    .select(["plots.id", "plots.developmentId", "plotNumber", "plots.status", "plots.priceGbp"])
    .select(["houseTypes.name as houseTypeName", "bedrooms", "developments.name as place"])
    .select("savedPriceGbp")
    .where("news.userId", "=", userId)
    .where("news.version", ">", cursor)
    .where("news.version", "<=", version)
    .where("developments.status", "in", VISIBLE_STATUSES)
    .execute();

/** The device's unacknowledged news of saved plots, where that news still holds. */
export const readSavedPlotAlerts = async (db, device) => {
  const waiting = (await selectNews(db, device))
    .sort((a, b) => comparePlotNumbers(a.plotNumber, b.plotNumber))
    .map((row) => ({ ...row, plot: row }));
  const held = newsThatHolds(waiting);
  return [...new Set(held.map((item) => item.alertId))].map((id) => {
    const items = held.filter((item) => item.alertId === id);
    const [{ developmentId, place, version, plot }] = items;
    return {
      id,
      kind: "saved_plot",
      developmentId,
      plotId: items.length === 1 ? plot.id : null,
      version,
      ...savedPlotsText({ name: place }, items),
    };
  });
};
