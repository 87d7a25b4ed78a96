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

/** Shows what the server has saved, unless that buyer has left. Resolves to whether it did. */
const holdSaved = async (userId, preferences) => {
  const { queryKey } = preferencesQuery(userId);
  await queryClient.cancelQueries({ queryKey });
  if (signedInId() !== userId) return false;
  queryClient.setQueryData(queryKey, preferences);
  return true;
};

export const confirmEmail = async (userId, code) => {
  const { data } = await client.post(`${PATH}/confirm`, { code }, { signedInAs: userId });
  await holdSaved(userId, data);
};

export const askForEmailCode = (userId) => client.post(`${PATH}/code`, {}, { signedInAs: userId });

/**
 * Saves `edit(preferences)`. The edit is made to the server's copy, so that a stale one here
 * cannot switch back on what was switched off elsewhere.
 */
export const savePreferences = async (userId, edit, pushToken) => {
  const { enabled, developmentIds, savedPlots, byEmail } = edit(await fetchPreferences(userId));
  const choices = { enabled, developmentIds, savedPlots };
  const isWanted = wantsAnyAlerts(choices);
  const body = { ...choices, byEmail, pushToken: isWanted ? pushToken : null };
  const { data } = await client.put(PATH, body, { signedInAs: userId });
  if (!(await holdSaved(userId, data))) return;
  if (isWanted) store.dispatch(deviceRegistered());
  // At once, as the signal may not last for the collection that follows.
  if (!enabled) await setReminders([]);
  changes.emit();
};
