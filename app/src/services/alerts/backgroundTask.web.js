import { reportError } from "../../utils/crashes/crashReports";
import collectAlerts from "./collectAlerts";
import { thisDevice } from "./registration";

// A hidden tab has closed its stream, and browsers run its timers at most once a minute.
const INTERVAL_MS = 60_000;

setInterval(() => {
  if (!document.hidden || !thisDevice().isListening) return;
  collectAlerts().catch((error) => reportError(error, "collecting alerts in the background"));
}, INTERVAL_MS);
