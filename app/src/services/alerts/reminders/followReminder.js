import { selectRecentAlerts } from "../../../redux/slices/alertsSlice";
import { watchStore } from "../../../redux/store";
import { reportError } from "../../../utils/crashes/crashReports";
import client from "../../api/client";
import createRetry from "../../api/createRetry";
import { whileInFront } from "../../api/foreground";
import { asDevice } from "../registration";

const LONGEST_WAIT_MS = 10_000;
const UNSETTLED = ["waiting", "unreachable"];

const readOutcome = async (id) => {
  try {
    return (await client.get(`/alerts/${encodeURIComponent(id)}/outcome`, await asDevice())).data;
  } catch (error) {
    if (error.name !== "ApiError") reportError(error, "following a reminder");
    return { state: error.status >= 400 && error.status < 500 ? "unknown" : "unreachable" };
  }
};

/**
 * Tells `onOutcome({state, alert})` what became of a reminder's release, until the returned
 * function is called. The alert itself may come first, by way of the stream.
 */
const followReminder = (id, onOutcome) =>
  whileInFront(() => {
    let isStopped = false;
    const ask = async () => {
      const outcome = await readOutcome(id);
      if (isStopped) return;
      onOutcome(outcome);
      if (UNSETTLED.includes(outcome.state)) retry.later();
    };
    const retry = createRetry(ask, LONGEST_WAIT_MS);
    const unwatch = watchStore(
      (state) => selectRecentAlerts(state).find((alert) => alert.id === id),
      (alert) => alert && onOutcome({ state: "released", alert }),
    );
    ask();
    return () => {
      isStopped = true;
      retry.stop();
      unwatch();
    };
  });

export default followReminder;
