import { wantsAlert } from "@new-homes/domain/alerts/audience";
import { selectOwnerId, selectUserId } from "../../redux/slices/sessionSlice";
import { watchStore } from "../../redux/store";
import createSignal from "../../utils/createSignal";
import { getConnection } from "../api/connection";
import createRetry from "../api/createRetry";
import { onStreamEvent } from "../api/eventStream";
import { getCatalogue, subscribeToCatalogue } from "../catalogue/cache";
import { reportError } from "../../utils/crashes/crashReports";
import { getFavourites } from "../favourites/currentFavourites";
import { signedInId } from "../session/session";
import collectAlerts from "./collectAlerts";
import { onPreferencesChanged } from "./preferences";
import { thisDevice } from "./registration";

const requests = createSignal();

/** Has an open app collect now. */
export const collectAgain = requests.emit;

const concernsThisDevice = (alert, preferences) => {
  if (!thisDevice().isRegistered) return false;
  if (!preferences) return true;
  if (!wantsAlert(preferences, alert)) return false;
  // Without a session the favourites held here may be out of date.
  if (alert.kind !== "saved_plot" || !signedInId()) return true;
  return alert.plotIds.some((id) => getFavourites().has(id));
};

/** Every alert comes of a catalogue change, so with the stream blocked the poll shows when to ask. */
const onPolledChange = (listener) => {
  let { cursor } = getCatalogue();
  return subscribeToCatalogue(() => {
    const hasMoved = getCatalogue().cursor !== cursor;
    ({ cursor } = getCatalogue());
    if (hasMoved && !getConnection().isStreamCurrent) listener();
  });
};

/** Setting, moving or cancelling a release makes no alert, but it does change the reminders. */
const changesReminders = (release, preferences) =>
  concernsThisDevice(release, preferences) || preferences?.savedPlots;

/** Collects now and whenever an alert may be waiting, until the returned function is called. */
const keepCollecting = () => {
  let preferences = null;
  const retry = createRetry(() => collect());

  const collect = async () => {
    // What was known may have just changed, so until the answer comes every alert is of concern.
    preferences = null;
    try {
      preferences = await collectAlerts();
      retry.reset();
    } catch (error) {
      // The client has dealt with a failed request. Anything else is a fault on the device.
      if (error.name !== "ApiError") reportError(error, "collecting alerts");
      retry.later();
    }
  };

  const stops = [
    onStreamEvent("hello", collect),
    onStreamEvent("alerts", (alert) => concernsThisDevice(alert, preferences) && collect()),
    onStreamEvent("upcoming", (release) => changesReminders(release, preferences) && collect()),
    onPolledChange(collect),
    onPreferencesChanged(collect),
    requests.subscribe(collect),
    watchStore(selectUserId, collect),
    watchStore(selectOwnerId, collect),
    retry.stop,
  ];
  collect();
  return () => stops.forEach((stop) => stop());
};

export default keepCollecting;
