import { randomUUID } from "node:crypto";
import { ALERT_KINDS, SHARED_KINDS } from "../../domain/alerts/kinds.js";
import { isNewsTo, savedPlotNews } from "../../domain/alerts/savedPlots.js";
import { savedPlotsId } from "../catalogue/dueIds.js";
import { isPostgres } from "../db/postgres.js";
import { inBatches, updateById } from "../db/queries.js";

const insertAlert = async ({ trx, now, epoch, version }, { plotIds = [], ...alert }) => {
  await trx
    .insertInto("alerts")
    .values({ ...alert, plotIds: JSON.stringify(plotIds), epoch, version, createdAt: now })
    // An offer that a wrong clock started early is announced again at its true start.
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ epoch, version, createdAt: now }))
    .execute();
};

/** Adds an alert's plots to the latest of its kind, if that is recent. Says whether it was. */
const joinRecent = async ({ trx, now, epoch, version }, alert, withinMs) => {
  const { kind, developmentId, plotIds } = alert;
  const recent = await trx
    .selectFrom("alerts")
    .selectAll()
    .where((eb) => eb.and({ kind, developmentId, epoch }))
    .where("createdAt", ">", new Date(Date.parse(now) - withinMs).toISOString())
    .orderBy("version", "desc")
    .executeTakeFirst();
  if (!recent) return false;
  await updateById(trx, "alerts", recent.id, {
    plotIds: JSON.stringify([...JSON.parse(recent.plotIds), ...plotIds]),
    firstVersion: recent.firstVersion ?? recent.version,
    version,
  });
  return true;
};

const findWatchers = async (trx, plotIds) => {
  const batches = [];
  for (const batch of inBatches(plotIds)) {
    const watchers = trx
      .selectFrom("favourites")
      .innerJoin("alertPreferences", "alertPreferences.userId", "favourites.userId")
      .select(["favourites.userId", "plotId", "savedPriceGbp"])
      .where("plotId", "in", batch)
      .where("savedPlotsConsentedAt", "is not", null)
      // A favourite removed before its news is written would fail the editor's save.
      .$if(isPostgres(trx), (query) => query.forKeyShare("favourites"));
    batches.push(await watchers.execute());
  }
  return batches.flat();
};

const saveNews = async (trx, rows) => {
  const replacement = ({ ref }) => ({
    priceGbp: ref("excluded.priceGbp"),
    alertId: ref("excluded.alertId"),
    version: ref("excluded.version"),
  });
  for (const batch of inBatches(rows)) {
    await trx
      .insertInto("savedPlotNews")
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(["userId", "plotId", "news"]).doUpdateSet(replacement),
      )
      .execute();
  }
};

/**
 * The news of one development's plots shares one alert, so a buyer hears once of a whole import.
 * It is recorded even where a release's alert stands in for it, since 1.0.1 wakes only for this kind.
 */
const recordSavedPlots = async (change, developmentId) => {
  const { trx, version, plotChanges, timedAlertIds } = change;
  const changed = new Map();
  for (const { before, after } of plotChanges) {
    const news = before && after.developmentId === developmentId && savedPlotNews(before, after);
    if (news) changed.set(after.id, { news, before, after });
  }
  const untimedId = `plots-${randomUUID()}`;
  const alertIdOf = (plotId) =>
    timedAlertIds.has(plotId) ? savedPlotsId(timedAlertIds.get(plotId)) : untimedId;
  const rows = (await findWatchers(trx, [...changed.keys()])).flatMap((favourite) => {
    const { userId, plotId } = favourite;
    const { news, ...edit } = changed.get(plotId);
    if (!isNewsTo(favourite, news, edit)) return [];
    return {
      userId,
      plotId,
      news,
      priceGbp: edit.after.priceGbp,
      alertId: alertIdOf(plotId),
      version,
    };
  });
  await saveNews(trx, rows);
  const toldOf = [...new Set(rows.map((row) => row.plotId))];
  for (const id of new Set(toldOf.map(alertIdOf))) {
    const plotIds = toldOf.filter((plotId) => alertIdOf(plotId) === id);
    await insertAlert(change, { id, kind: "saved_plot", developmentId, plotIds });
  }
};

/**
 * Runs inside each catalogue write, so an alert exists exactly when its cause does. A release or
 * an offer is one row however many devices there are. Its id comes from its subject, so that if a
 * restored backup announces it again, devices know it for a repeat.
 */
export const recordAlerts = async (change) => {
  for (const kind of SHARED_KINDS) {
    for (const { joinsWithinMs, ...cause } of ALERT_KINDS[kind].causes(change)) {
      const alert = { ...cause, kind };
      const hasJoined = joinsWithinMs && (await joinRecent(change, alert, joinsWithinMs));
      if (!hasJoined) await insertAlert(change, alert);
    }
  }
  for (const id of new Set(change.plotChanges.map(({ after }) => after.developmentId))) {
    await recordSavedPlots(change, id);
  }
};
