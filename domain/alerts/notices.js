import { ALERT_KINDS } from "./kinds.js";
import { summaryText } from "./wording.js";

const MOST_SHOWN_SINGLY = 3;

const leads = ({ kind }) => Number(Boolean(ALERT_KINDS[kind]?.leadsSummary));

/** A notice is what a device shows: one alert, or a summary in place of a burst. */
export const toNotices = (alerts) => {
  if (alerts.length <= MOST_SHOWN_SINGLY) {
    return alerts.map((alert) => ({ ...alert, alertIds: [alert.id] }));
  }
  const latestFirst = [...alerts].reverse();
  return [
    {
      id: `summary-${alerts[0].id}`,
      kind: "summary",
      alertIds: alerts.map((alert) => alert.id),
      ...summaryText(latestFirst.sort((a, b) => leads(b) - leads(a))),
    },
  ];
};

export const iconOf = ({ kind }) => ALERT_KINDS[kind]?.icon ?? "notifications";

/** What a tap opens. A newer server may send a kind that this app does not know. */
export const linkOf = (notice) => {
  const { kind, developmentId, plotId, alertIds } = notice;
  if (alertIds?.length > 1) return "/updates";
  const usual = plotId ? `/plots/${plotId}` : `/developments/${developmentId}`;
  return ALERT_KINDS[kind]?.link?.(notice) ?? usual;
};
