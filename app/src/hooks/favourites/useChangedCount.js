import { useSyncExternalStore } from "react";
import { getSavedPlots, subscribeToSavedPlots } from "../../services/favourites/currentFavourites";

const countChanged = () => getSavedPlots().filter(({ change }) => change).length;

/** How many saved plots have a badge. */
const useChangedCount = () => useSyncExternalStore(subscribeToSavedPlots, countChanged);

export default useChangedCount;
