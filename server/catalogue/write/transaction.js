import { isVisibleToBuyers, settleStatus } from "../../../domain/catalogue/developments.js";
import { updateById } from "../../db/queries.js";
import { readCursor } from "../cursor.js";
import { figuresOf } from "../figures.js";
import { wakeOtherInstances } from "../live/wakeUps.js";
import { toDevelopment } from "../rows.js";
import { markOffersAnnounced } from "./offers.js";
import { mustFind, resendPlots } from "./records.js";
import { findDueTimes } from "./schedule.js";

const settleDevelopment = async (change, before) => {
  const { trx, version } = change;
  const row = await mustFind(trx, "developments", before.id);
  const plots = await trx
    .selectFrom("plots")
    .innerJoin("houseTypes", "houseTypes.id", "plots.houseTypeId")
    .select(["status", "priceGbp", "bedrooms", "releaseAt"])
    .where("plots.developmentId", "=", row.id)
    .execute();
  const figures = figuresOf(plots);
  const [nextReleaseAt = null] = plots.flatMap((plot) => plot.releaseAt ?? []).sort();
  if (isVisibleToBuyers(row) !== isVisibleToBuyers(before)) {
    await resendPlots(change, "developmentId", row.id);
  }
  return updateById(trx, "developments", row.id, {
    status: settleStatus(row.status, figures),
    figures: JSON.stringify(figures),
    nextReleaseAt,
    version,
    detailVersion: change.touchedDetails.has(row.id) ? version : row.detailVersion,
  });
};

/** Settles each touched development, and keeps as news only what buyers were there to see. */
const settle = async (change) => {
  const onShow = new Map();
  const returned = [];
  for (const before of change.touched.values()) {
    const after = toDevelopment(await settleDevelopment(change, before));
    const [wasVisible, isVisible] = [before, after].map(isVisibleToBuyers);
    if (wasVisible && isVisible) onShow.set(after.id, after);
    // The offers that its release covered are no news when it returns. Any that start meanwhile are.
    else if (wasVisible) await markOffersAnnounced(change, after.id);
    else if (isVisible) (before.releasedAt === null ? change.released : returned).push(after);
  }
  change.startedOffers = change.startedOffers.filter((offer) => onShow.has(offer.developmentId));
  for (const { id } of change.startedOffers) {
    await updateById(change.trx, "offers", id, { announcedAt: change.now });
  }
  for (const development of returned) {
    change.startedOffers.push(...(await markOffersAnnounced(change, development.id)));
    // A return has no alert of its own to cover a phase that was waiting for it.
    onShow.set(development.id, development);
  }
  change.plotChanges = change.plotChanges
    .map((news) => ({ ...news, development: onShow.get(news.after.developmentId) }))
    .filter((news) => news.development);
};

/**
 * Every catalogue write goes through here. Its first statement raises the one counter, whose lock
 * is held until commit, so versions commit in order and a reader that follows them misses nothing.
 * `work` and then each of `listeners` get the `change`, inside the transaction.
 */
export const writeCatalogue = (db, work, { userId = null, listeners = [], now } = {}) =>
  db.transaction().execute(async (trx) => {
    const state = await trx
      .updateTable("catalogueState")
      .set((eb) => ({ version: eb("version", "+", 1) }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const change = {
      trx,
      userId,
      epoch: state.epoch,
      version: state.version,
      now: now ?? new Date().toISOString(),
      touched: new Map(),
      touchedDetails: new Set(),
      isRetimed: false,
      timedAlertIds: new Map(),
      released: [],
      plotChanges: [],
      startedOffers: [],
    };
    const result = await work(change);
    await settle(change);
    for (const listener of listeners) await listener(change);
    if (change.isRetimed || change.touchedDetails.size > 0) {
      await trx
        .updateTable("catalogueState")
        .set(await findDueTimes(trx))
        .execute();
    }
    await wakeOtherInstances(trx);
    return result;
  });

/** Whether any of these plot rows was saved after `cursor` was handed out. */
export const changedSince = (change, cursor, plots) => {
  const version = readCursor(cursor, change);
  return version === null || plots.some((plot) => plot.version > version);
};
