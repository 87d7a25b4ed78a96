import { newsThatHolds } from "../../domain/alerts/savedPlots.js";
import { savedPlotsText } from "../../domain/alerts/wording.js";
import { VISIBLE_STATUSES } from "../../domain/catalogue/developments.js";
import { comparePlotNumbers } from "../../domain/plots/plots.js";
import { inBatches } from "../db/queries.js";

const selectNews = (db, devices) =>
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
    .select(["news.userId", "savedPriceGbp"])
    .where(
      "news.userId",
      "in",
      devices.map(({ userId }) => userId),
    )
    .where("news.version", ">", Math.min(...devices.map(({ cursor }) => cursor)))
    .where("developments.status", "in", VISIBLE_STATUSES)
    .execute();

const toAlerts = (news, device) => {
  const waiting = news
    .filter(({ version }) => version > device.cursor && version <= device.version)
    .filter(({ news, id }) => news !== "released" || !device.toldPlotIds?.has(id))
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

/**
 * For each device, its unacknowledged news of saved plots, where that news still holds. The release
 * of a plot in its `toldPlotIds` is left to the alert that already tells of it.
 */
export const readSavedPlotAlerts = async (db, devices) => {
  const alerts = [];
  for (const batch of inBatches(devices)) {
    const newsOf = new Map(batch.map(({ userId }) => [userId, []]));
    for (const row of await selectNews(db, batch)) newsOf.get(row.userId).push(row);
    alerts.push(...batch.map((device) => toAlerts(newsOf.get(device.userId), device)));
  }
  return alerts;
};
