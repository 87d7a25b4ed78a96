import { wantsAnyAlerts } from "@new-homes/domain/alerts/audience";
import { deviceRegistered } from "../../redux/slices/alertsSlice";
import { selectUser } from "../../redux/slices/sessionSlice";
import store from "../../redux/store";
import createSignal from "../../utils/createSignal";
import client from "../api/client";
import queryClient from "../api/queryClient";

const KEY = "alertPreferences";
const PATH = "/alert-preferences";

const saves = createSignal();

export const onPreferencesSaved = saves.subscribe;

const fetchPreferences = async (userId) => (await client.get(PATH, { signedInAs: userId })).data;

export const preferencesQuery = (userId) => ({
  queryKey: [KEY, userId],
  queryFn: () => fetchPreferences(userId),
  meta: { persist: true },
});

export const forgetPreferences = (userId) => queryClient.removeQueries({ queryKey: [KEY, userId] });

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
  if (selectUser(store.getState())?.id !== userId) return;
  queryClient.setQueryData(queryKey, data);
  if (isWanted) store.dispatch(deviceRegistered(userId));
  saves.emit();
};
