import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { useDispatch, useStore } from "react-redux";
import { releasesSeen, selectNewestSeenRelease } from "../../redux/slices/seenReleasesSlice";
import { isPermissionDialogOpen } from "../../services/permissionDialog";

/**
 * The developments released since this device last showed the map. They stay marked until the app
 * is next opened. On the very first visit everything is new, so nothing is marked.
 */
const useUnseenReleases = (developments, hasLoaded) => {
  const store = useStore();
  const dispatch = useDispatch();
  const [seenBefore, setSeenBefore] = useState(() => selectNewestSeenRelease(store.getState()));

  useFocusEffect(
    useCallback(() => {
      if (!hasLoaded) return;
      dispatch(releasesSeen(developments.map(({ releasedAt }) => releasedAt)));
      setSeenBefore((before) => before ?? selectNewestSeenRelease(store.getState()));
    }, [developments, hasLoaded, dispatch, store]),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "background" || isPermissionDialogOpen()) return;
      setSeenBefore(selectNewestSeenRelease(store.getState()));
    });
    return () => subscription.remove();
  }, [store]);

  return useMemo(
    () => developments.filter(({ releasedAt }) => seenBefore !== null && releasedAt > seenBefore),
    [developments, seenBefore],
  );
};

export default useUnseenReleases;
