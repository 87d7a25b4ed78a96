import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import useSession from "../account/useSession";

const POLL_MS = 60_000;

/** Fetches each time its screen comes to the front, and rests while behind another or signed out. */
export const useWhileInFront = () => ({
  subscribed: useIsFocused(),
  enabled: useSession().isEditor,
  refetchInterval: POLL_MS,
});

const useEditorQuery = (query) => useQuery({ ...query, ...useWhileInFront() });

export default useEditorQuery;
