import { LRUCache } from "lru-cache";
import { wasListening } from "../../domain/alerts/audience.js";
import { ALERT_KINDS, SHARED_KINDS } from "../../domain/alerts/kinds.js";
import { toCursor } from "../catalogue/cursor.js";
import { gather } from "./gather.js";
import { NEVER_SET, toPreferences } from "./preferences.js";
import { readSavedPlotAlerts } from "./savedPlotAlerts.js";
import { createReminders, readUpcoming } from "./upcoming.js";

const WORDING_KEPT_MS = 1000;

/** A stored alert as a device gets it. If it is no longer true, it has `textOtherwise` or is null. */
export const wordAlert = ({ id, kind, developmentId, offerId, plotIds }, shown, textOtherwise) => {
  const facts = { ...shown, offerId, plotIds: JSON.parse(plotIds), now: Date.now() };
  const text = ALERT_KINDS[kind].text(facts) ?? textOtherwise;
  return text ? { id, kind, developmentId, plotId: null, ...text } : null;
};

/** Every shared alert that is still true, of a development that buyers can see. */
const readSharedAlerts = async ({ db, catalogue }) => {
  const rows = await db
    .selectFrom("alerts")
    .selectAll()
    .where("kind", "in", SHARED_KINDS)
    .execute();
  const mirror = await catalogue.current();
  return rows.flatMap((row) => {
    const { developmentId, version, firstVersion } = row;
    const shown = mirror.shown(developmentId);
    const alert = shown && wordAlert(row, shown);
    return alert ? { ...alert, version, firstVersion: firstVersion ?? version } : [];
  });
};

/** The shared alerts that a device is due. One that it has had, and plots have joined, is an update. */
const dueTo = (device, listeningSince, alerts) =>
  alerts
    .filter(
      ({ version, firstVersion }) => version > device.cursor && firstVersion <= device.version,
    )
    .filter((alert) => wasListening(listeningSince, alert))
    .map(({ firstVersion: version, ...alert }) => {
      const hasHad =
        version <= device.cursor && wasListening(listeningSince, { ...alert, version });
      return hasHad ? { ...alert, isUpdate: true } : alert;
    });

// An update is silent, and 1.0.1 drops it, so a saved plot that joins one still gets its own alert.
const plotsToldOf = (alerts) =>
  new Set(alerts.flatMap(({ isUpdate, plotIds = [] }) => (isUpdate ? [] : plotIds)));

/**
 * Returns the function that answers a device. Alerts are worded when collected, not when made, so
 * one that waited a week gives today's price. All devices at one version share that work.
 */
export const createInbox = ({ db, catalogue }) => {
  const sharedNews = new LRUCache({
    max: 8,
    ttl: WORDING_KEPT_MS,
    ignoreFetchAbort: true,
    fetchMethod: async () => ({
      alerts: await readSharedAlerts({ db, catalogue }),
      upcoming: await readUpcoming(db),
    }),
  });
  // Devices that were looked up together arrive here together, so there is nothing to wait for.
  const savedPlotAlerts = gather(0, (devices) => readSavedPlotAlerts(db, devices));
  const remindersFor = createReminders(db);

  return async (device) => {
    const cursor = toCursor(device.epoch, device.version);
    const choices = device.listeningSince === null ? NEVER_SET : device;
    const listeningSince = JSON.parse(choices.listeningSince);
    const { enabled, developmentIds, savedPlots } = toPreferences(choices);
    const preferences = { enabled, developmentIds, savedPlots };

    const news = await sharedNews.fetch(cursor);
    const shared = dueTo(device, listeningSince, news.alerts);
    const personal =
      device.latestSavedPlotNews > device.cursor
        ? await savedPlotAlerts({ ...device, toldPlotIds: plotsToldOf(shared) })
        : [];
    const alerts = [...shared, ...personal.filter((alert) => wasListening(listeningSince, alert))]
      .sort((a, b) => a.version - b.version)
      .map(({ version, ...alert }) => alert);
    const upcoming = await remindersFor(news.upcoming, device.userId, preferences);
    return { alerts, upcoming, cursor, preferences };
  };
};
