import { ALERTS_OFF } from "@new-homes/domain/alerts/audience";
import { MutationObserver } from "@tanstack/react-query";
import queryClient from "../api/queryClient";
import { signedInId } from "../session/session";
import { showToast } from "../toast";
import { preferencesQuery, savePreferences } from "./preferences";
import pushService from "./pushService";

export const UNSAVED = { mutationKey: ["saveAlertPreferences"], status: "pending" };

export const withEdits = (preferences, edits) =>
  edits.reduce((edited, edit) => edit(edited), preferences ?? ALERTS_OFF);

/** The signed-in buyer's choices, with unsaved edits already made. */
export const currentPreferences = () =>
  withEdits(
    queryClient.getQueryData(preferencesQuery(signedInId()).queryKey),
    queryClient
      .getMutationCache()
      .findAll(UNSAVED)
      .map(({ state }) => state.variables),
  );

export const subscribeToPreferences = (listener) => {
  const caches = [queryClient.getQueryCache(), queryClient.getMutationCache()];
  const stops = caches.map((cache) => cache.subscribe(listener));
  return () => stops.forEach((stop) => stop());
};

/** Saves `edit(preferences)`, and resolves to whether that worked. The buyer is told if not. */
export const changePreferences = async (edit) => {
  const userId = signedInId();
  const saving = new MutationObserver(queryClient, {
    mutationKey: UNSAVED.mutationKey,
    // Quick taps are saved one after another, in their order.
    scope: { id: "alertPreferences" },
    mutationFn: async () => savePreferences(userId, edit, await pushService.getToken()),
  });
  try {
    await saving.mutate(edit);
    return true;
  } catch ({ message }) {
    showToast(message, { title: "Your alerts were not changed" });
    return false;
  }
};
