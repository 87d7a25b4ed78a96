import { summaryText } from "./wording.js";

const MOST_SHOWN_SINGLY = 3;

/** The value of `field` if every alert has the same, so that a summary can still lead there. */
const shared = (alerts, field) =>
  alerts.every((alert) => alert[field] === alerts[0][field]) ? (alerts[0][field] ?? null) : null;

/** A notice is what a device shows: one alert, or a summary in place of a burst. */
export const toNotices = (alerts) => {
  if (alerts.length <= MOST_SHOWN_SINGLY) {
    return alerts.map((alert) => ({ ...alert, alertIds: [alert.id] }));
  }
  return [
    {
      id: `summary-${alerts[0].id}`,
      kind: shared(alerts, "kind") ?? "mixed",
      developmentId: shared(alerts, "developmentId"),
      plotId: shared(alerts, "plotId"),
      alertIds: alerts.map((alert) => alert.id),
      ...summaryText(alerts),
    },
  ];
};
