import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { selectAlertDevice } from "../../redux/slices/alertsSlice";
import store, { storeRestored, watchStore } from "../../redux/store";
import oneAtATime from "../../utils/oneAtATime";
import { reportError } from "../../utils/crashes/crashReports";
import { startSession } from "../session/session";
import collectAlerts from "./collectAlerts";

const TASK = "collect-alerts";
// The shortest that either system allows. Left out, it would be 12 hours.
const INTERVAL_MINUTES = 15;

TaskManager.defineTask(TASK, async () => {
  try {
    await startSession();
    await collectAlerts();
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    reportError(error, "collecting alerts in the background");
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

const selectIsListening = (state) => selectAlertDevice(state).isListening;

/** The phone is woken only for a buyer who wants alerts. */
const schedule = oneAtATime(() =>
  (selectIsListening(store.getState())
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK)
  ).catch((error) => reportError(error, "scheduling the background task")),
);

storeRestored.then(() => {
  watchStore(selectIsListening, schedule);
  schedule();
});
