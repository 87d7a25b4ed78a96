import { ALERT_KINDS } from "./kinds.js";

export const ALERTS_OFF = { enabled: false, developmentIds: [], savedPlots: false };

const ALL = "all";
const SAVED_PLOTS = "savedPlots";

/** What a buyer listens to: all developments or some by id, and perhaps their saved plots. */
const topicsOf = ({ enabled, developmentIds, savedPlots }) => {
  const developments = developmentIds.length > 0 ? developmentIds : [ALL];
  return [...(enabled ? developments : []), ...(savedPlots ? [SAVED_PLOTS] : [])];
};

/** The topics through which an alert can reach someone. */
const topicsFor = ({ kind, developmentId }) => {
  const topics = { all: [ALL], development: [ALL, developmentId], savedPlots: [SAVED_PLOTS] };
  return topics[ALERT_KINDS[kind]?.audience] ?? [];
};

export const wantsAnyAlerts = (preferences) => topicsOf(preferences).length > 0;

export const wantsAlert = (preferences, alert) =>
  topicsOf(preferences).some((topic) => topicsFor(alert).includes(topic));

/**
 * Maps each topic to the catalogue version since which the buyer has listened without a break.
 * So a change of scope neither brings up old alerts nor loses one that is wanted before and after.
 */
export const nextListeningSince = (before, preferences, version) => {
  const since = {};
  const topics = topicsOf(preferences);
  for (const topic of topics) {
    const inherited = topic === SAVED_PLOTS ? undefined : before[ALL];
    since[topic] = before[topic] ?? inherited ?? version;
  }
  // "All" includes the developments that were chosen one by one, which keep their earlier start.
  if (topics.includes(ALL)) {
    const { [SAVED_PLOTS]: _savedPlots, ...developments } = before;
    Object.assign(since, developments);
  }
  return since;
};

export const wasListening = (listeningSince, alert) =>
  topicsFor(alert).some((topic) => listeningSince[topic] < alert.version);
