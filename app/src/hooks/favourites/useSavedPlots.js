import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { everyPlotQuery } from "../../services/catalogue/queries";
import { selectHasEveryPlot } from "../../services/catalogue/selectors";
import { accountQuery } from "../../services/favourites/accountFavourites";
import { getSavedPlots, subscribeToSavedPlots } from "../../services/favourites/currentFavourites";
import useCatalogue from "../catalogue/useCatalogue";
import useLiveRefresh from "../catalogue/useLiveRefresh";
import useWaiting from "../catalogue/useWaiting";
import useSession from "../account/useSession";

/** The Favourites list, kept current while it is on show. */
const useSavedPlots = () => {
  const { user } = useSession();
  const isFocused = useIsFocused();
  const live = useLiveRefresh();
  const held = useSyncExternalStore(subscribeToSavedPlots, getSavedPlots);
  const account = useQuery({
    ...accountQuery(user?.id ?? null),
    enabled: Boolean(user) && isFocused,
  });

  // A plot is "No longer listed" only if it is absent from the whole catalogue.
  const hasEveryPlot = useCatalogue(selectHasEveryPlot);
  const lacksPlots = !hasEveryPlot && held.some(({ plot }) => !plot);
  useQuery({ ...everyPlotQuery("saved"), enabled: lacksPlots });
  const savedPlots = lacksPlots ? held.filter(({ plot }) => plot) : held;

  const lacksAccount = Boolean(user) && account.data === undefined;
  const waiting = useWaiting(savedPlots.length === 0 && (lacksPlots || lacksAccount));
  const error = waiting.error ?? (waiting.isLoading && lacksAccount ? account.error : null);

  return {
    savedPlots,
    error,
    isLoading: waiting.isLoading && !error,
    isRefreshing: live.isRefreshing,
    refresh: () => Promise.all([live.refresh(), user && account.refetch()]),
  };
};

export default useSavedPlots;
