import { isStillTrue } from "../../domain/alerts/savedPlots.js";
import { savedPlotsText } from "../../domain/alerts/wording.js";
import { VISIBLE_STATUSES } from "../../domain/catalogue/developments.js";
import { comparePlotNumbers } from "../../domain/catalogue/plots.js";

const selectNews = (db, { userId, cursor, version }) =>
  db
    .selectFrom("savedPlotNews as news")
    .innerJoin("plots", "plots.id", "news.plotId")
    .innerJoin("houseTypes", "houseTypes.id", "plots.houseTypeId")
    .innerJoin("developments", "developments.id", "plots.developmentId")
    .select(["news.news", "news.alertId", "news.version", "news.priceGbp as priceThenGbp"])
    .select(["plots.id", "plots.developmentId", "plotNumber", "plots.status", "plots.priceGbp"])
    .select(["houseTypes.name as houseTypeName", "bedrooms", "developments.name as place"])
    .where("news.userId", "=", userId)
    .where("news.version", ">", cursor)
    .where("news.version", "<=", version)
    .where("developments.status", "in", VISIBLE_STATUSES)
    .execute();

/** The device's unacknowledged news of saved plots, where that news still holds. */
export const readSavedPlotAlerts = async (db, device) => {
  const rows = (await selectNews(db, device))
    .filter((row) => isStillTrue({ news: row.news, priceGbp: row.priceThenGbp }, row))
    .sort((a, b) => comparePlotNumbers(a.plotNumber, b.plotNumber));
  return [...new Set(rows.map((row) => row.alertId))].map((id) => {
    const plots = rows.filter((row) => row.alertId === id);
    const [{ developmentId, place, version }] = plots;
    const items = plots.map((plot) => ({ news: plot.news, plot }));
    return {
      id,
      kind: "saved_plot",
      developmentId,
      plotId: plots.length === 1 ? plots[0].id : null,
      version,
      ...savedPlotsText({ name: place }, items),
    };
  });
};
