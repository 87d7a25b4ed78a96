import { wantsAnyAlerts } from "@new-homes/domain/alerts/audience";
import { deviceRegistered } from "../../redux/slices/alertsSlice";
import store from "../../redux/store";
import createSignal from "../../utils/createSignal";
import client from "../api/client";
import queryClient from "../api/queryClient";
import { signedInId } from "../session/session";
import setReminders from "./reminders/setReminders";

export const PREFERENCES_KEY = "alertPreferences";
const PATH = "/alert-preferences";

const changes = createSignal();

/** Calls `listener()` after a save, and when another device's save comes to light. */
export const onPreferencesChanged = changes.subscribe;

const fetchPreferences = async (userId) => (await client.get(PATH, { signedInAs: userId })).data;

export const preferencesQuery = (userId) => ({
  queryKey: [PREFERENCES_KEY, userId],
  queryFn: async ({ queryKey }) => {
    const latest = await fetchPreferences(userId);
    const held = queryClient.getQueryData(queryKey);
    if (held && JSON.stringify(held) !== JSON.stringify(latest)) changes.emit();
    return latest;
  },
  meta: { persist: true },
});

/** A failure leaves the held choices on show. */
export const refreshPreferences = (userId) => queryClient.prefetchQuery(preferencesQuery(userId));

/**
 * Saves `edit(preferences)`. The edit is made to the server's copy, so that a stale one here
 * cannot switch back on what was switched off elsewhere.
 */
export const savePreferences = async (userId, edit, pushToken) => {
  const { enabled, developmentIds, savedPlots } = edit(await fetchPreferences(userId));
  const choices = { enabled, developmentIds, savedPlots };
  const isWanted = wantsAnyAlerts(choices);
  const body = { ...choices, pushToken: isWanted ? pushToken : null };
  const { data } = await client.put(PATH, body, { signedInAs: userId });
  const { queryKey } = preferencesQuery(userId);
  await queryClient.cancelQueries({ queryKey });
  if (signedInId() !== userId) return;
  queryClient.setQueryData(queryKey, data);
  if (isWanted) store.dispatch(deviceRegistered());
  // At once, as the signal may not last for the collection that follows.
  if (!enabled) await setReminders([]);
  changes.emit();
};
