import { LRUCache } from "lru-cache";
import { wasListening } from "../../domain/alerts/audience.js";
import { offerText, releaseText } from "../../domain/alerts/wording.js";
import { VISIBLE_STATUSES } from "../../domain/catalogue/developments.js";
import { toCursor } from "../catalogue/cursor.js";
import { gather } from "./gather.js";
import { NEVER_SET, toPreferences } from "./preferences.js";
import { readSavedPlotAlerts } from "./savedPlotAlerts.js";

const WORDING_KEPT_MS = 1000;

/** Every release that buyers can still see, and every offer still running there. */
const readPublicAlerts = async (db) => {
  const now = new Date().toISOString();
  const rows = await db
    .selectFrom("alerts")
    .innerJoin("developments", "developments.id", "alerts.developmentId")
    .leftJoin("offers", "offers.id", "alerts.offerId")
    .select(["alerts.id", "kind", "alerts.developmentId", "alerts.version"])
    .select(["name", "town", "figures", "offers.title", "endsAt"])
    .where("kind", "in", ["new_development", "offer"])
    .where("status", "in", VISIBLE_STATUSES)
    // The instance that started an offer may have a clock that is ahead of this one.
    .where((eb) =>
      eb("kind", "=", "new_development").or(eb("phase", "=", "active").and("endsAt", ">", now)),
    )
    .execute();
  return rows.map(({ id, kind, developmentId, version, name, town, figures, ...offer }) => {
    const development = { name, town, ...JSON.parse(figures) };
    const text = kind === "offer" ? offerText(development, offer, now) : releaseText(development);
    return { id, kind, developmentId, plotId: null, version, ...text };
  });
};

/**
 * Returns the function that answers a device. Alerts are worded when collected, not when made, so
 * one that waited a week gives today's price. All devices at one version share that work.
 */
export const createInbox = (db) => {
  const publicAlerts = new LRUCache({
    max: 8,
    ttl: WORDING_KEPT_MS,
    ignoreFetchAbort: true,
    fetchMethod: () => readPublicAlerts(db),
  });
  // Devices that were looked up together arrive here together, so there is nothing to wait for.
  const savedPlotAlerts = gather(0, (devices) => readSavedPlotAlerts(db, devices));

  return async (device) => {
    const cursor = toCursor(device.epoch, device.version);
    const choices = device.listeningSince === null ? NEVER_SET : device;
    const listeningSince = JSON.parse(choices.listeningSince);
    const isDue = (alert) =>
      alert.version > device.cursor &&
      alert.version <= device.version &&
      wasListening(listeningSince, alert);

    const hasPlotNews = device.latestSavedPlotNews > device.cursor;
    const personal = hasPlotNews ? await savedPlotAlerts(device) : [];
    const alerts = [...(await publicAlerts.fetch(cursor)), ...personal]
      .filter(isDue)
      .sort((a, b) => a.version - b.version)
      .map(({ version, ...alert }) => alert);
    const { enabled, developmentIds, savedPlots } = toPreferences(choices);
    return { alerts, cursor, preferences: { enabled, developmentIds, savedPlots } };
  };
};
