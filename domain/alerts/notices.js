import { summaryText } from "./wording.js";

const MOST_SHOWN_SINGLY = 3;

/** A notice is what a device shows: one alert, or a summary in place of a burst. */
export const toNotices = (alerts) => {
  if (alerts.length <= MOST_SHOWN_SINGLY) {
    return alerts.map((alert) => ({ ...alert, alertIds: [alert.id] }));
  }
  return [
    {
      id: `summary-${alerts[0].id}`,
      kind: "summary",
      alertIds: alerts.map((alert) => alert.id),
      ...summaryText(alerts),
    },
  ];
};
