import { ALERTS_OFF } from "@new-homes/domain/alerts/audience";
import { useMutation, useMutationState, useQuery } from "@tanstack/react-query";
import { preferencesQuery, savePreferences } from "../../services/alerts/preferences";
import pushService from "../../services/alerts/pushService";
import { showToast } from "../../services/toast";
import useSession from "../account/useSession";
import useAfterSignIn from "./useAfterSignIn";
import useAlertPermission from "./useAlertPermission";

const SAVE_KEY = ["saveAlertPreferences"];

/**
 * The buyer's alert choices, with unsaved edits already showing. `change(edit)` saves
 * `edit(preferences)`. `optIn(edit)` first signs a guest in, and asks to show notifications.
 */
const useAlertPreferences = () => {
  const { user } = useSession();
  const { ask } = useAlertPermission();
  const { data, error, refetch } = useQuery({
    ...preferencesQuery(user?.id ?? null),
    enabled: Boolean(user),
  });
  const { mutate: change } = useMutation({
    mutationKey: SAVE_KEY,
    // Quick taps are saved one after another, in their order.
    scope: { id: "alertPreferences" },
    mutationFn: async (edit) => savePreferences(user.id, edit, await pushService.getToken()),
    onError: ({ message }) => showToast(message, { title: "Your alerts were not changed" }),
  });
  const unsaved = useMutationState({
    filters: { mutationKey: SAVE_KEY, status: "pending" },
    select: ({ state }) => state.variables,
  });
  const optIn = useAfterSignIn((edit) => {
    change(edit);
    ask();
  });

  return {
    preferences: unsaved.reduce((preferences, edit) => edit(preferences), data ?? ALERTS_OFF),
    isKnown: !user || data !== undefined,
    isSaving: unsaved.length > 0,
    error: data ? null : error,
    retry: () => refetch(),
    change,
    optIn,
  };
};

export default useAlertPreferences;
