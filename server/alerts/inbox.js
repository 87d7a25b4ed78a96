import { LRUCache } from "lru-cache";
import { wasListening } from "../../domain/alerts/audience.js";
import { ALERT_KINDS, SHARED_KINDS } from "../../domain/alerts/kinds.js";
import { toCursor } from "../catalogue/cursor.js";
import { gather } from "./gather.js";
import { NEVER_SET, toPreferences } from "./preferences.js";
import { readSavedPlotAlerts } from "./savedPlotAlerts.js";

const WORDING_KEPT_MS = 1000;

/** Every shared alert that is still true, of a development that buyers can see. */
const readSharedAlerts = async ({ db, catalogue }) => {
  const mirror = await catalogue.current();
  const rows = await db
    .selectFrom("alerts")
    .selectAll()
    .where("kind", "in", SHARED_KINDS)
    .execute();
  const now = Date.now();
  return rows.flatMap(({ id, kind, developmentId, offerId, plotIds, version }) => {
    const shown = mirror.shown(developmentId);
    const text =
      shown && ALERT_KINDS[kind].text({ ...shown, offerId, plotIds: JSON.parse(plotIds), now });
    return text ? { id, kind, developmentId, plotId: null, version, ...text } : [];
  });
};

/**
 * Returns the function that answers a device. Alerts are worded when collected, not when made, so
 * one that waited a week gives today's price. All devices at one version share that work.
 */
export const createInbox = ({ db, catalogue }) => {
  const sharedAlerts = new LRUCache({
    max: 8,
    ttl: WORDING_KEPT_MS,
    ignoreFetchAbort: true,
    fetchMethod: () => readSharedAlerts({ db, catalogue }),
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
    const alerts = [...(await sharedAlerts.fetch(cursor)), ...personal]
      .filter(isDue)
      .sort((a, b) => a.version - b.version)
      .map(({ version, ...alert }) => alert);
    const { enabled, developmentIds, savedPlots } = toPreferences(choices);
    return { alerts, cursor, preferences: { enabled, developmentIds, savedPlots } };
  };
};
