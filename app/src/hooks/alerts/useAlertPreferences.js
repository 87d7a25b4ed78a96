import { useMutationState, useQuery } from "@tanstack/react-query";
import { changePreferences, UNSAVED, withEdits } from "../../services/alerts/editPreferences";
import { askToNotify } from "../../services/alerts/permission";
import { preferencesQuery } from "../../services/alerts/preferences";
import useSession from "../account/useSession";
import useAfterSignIn from "./useAfterSignIn";

/**
 * The buyer's alert choices, with unsaved edits already showing. `change(edit)` saves
 * `edit(preferences)`. `optIn(edit)` first signs a guest in, and asks to show notifications.
 */
const useAlertPreferences = () => {
  const { user } = useSession();
  const { data, error, refetch } = useQuery({
    ...preferencesQuery(user?.id ?? null),
    enabled: Boolean(user),
  });
  const unsaved = useMutationState({ filters: UNSAVED, select: ({ state }) => state.variables });
  const optIn = useAfterSignIn((edit) => {
    changePreferences(edit);
    askToNotify();
  });

  return {
    preferences: withEdits(data, unsaved),
    isKnown: !user || data !== undefined,
    error: data ? null : error,
    retry: () => refetch(),
    change: changePreferences,
    optIn,
  };
};

export default useAlertPreferences;
