import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

const POLL_MS = 60_000;

/** Fetches each time its screen comes to the front, and rests while that is behind another. */
export const useWhileInFront = () => ({ subscribed: useIsFocused(), refetchInterval: POLL_MS });

const useEditorQuery = (query) => useQuery({ ...query, ...useWhileInFront() });

export default useEditorQuery;
