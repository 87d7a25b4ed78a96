import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { refreshCatalogue, syncQuery } from "../../services/catalogue/queries";

const POLL_MS = 60_000;

/**
 * Refreshes prices when the screen opens, and every 60 s while it is on show. One request covers
 * the whole catalogue. `refresh` is for pull-to-refresh and Retry; it never rejects.
 */
const useLiveRefresh = () => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  useQuery({
    ...syncQuery,
    enabled: useIsFocused(),
    refetchInterval: POLL_MS,
    notifyOnChangeProps: [],
  });

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await refreshCatalogue();
    setIsRefreshing(false);
  }, []);

  return { refresh, isRefreshing };
};

export default useLiveRefresh;
