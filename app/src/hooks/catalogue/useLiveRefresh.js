import { useFocusEffect } from "@react-navigation/native";
import { QueryObserver } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import queryClient from "../../services/api/queryClient";
import { refreshCatalogue, syncQuery } from "../../services/catalogue/queries";

const POLL_MS = 60_000;

// Not `useQuery`, which would render the whole screen again as the next one opens over it.
const keepSyncing = () =>
  new QueryObserver(queryClient, { ...syncQuery, refetchInterval: POLL_MS }).subscribe(() => {});

/**
 * Refreshes prices when the screen opens, and every 60 s while it is on show. One request covers
 * the whole catalogue. `refresh` is for pull-to-refresh and Retry; it never rejects.
 */
const useLiveRefresh = () => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  useFocusEffect(keepSyncing);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await refreshCatalogue();
    setIsRefreshing(false);
  }, []);

  return { refresh, isRefreshing };
};

export default useLiveRefresh;
