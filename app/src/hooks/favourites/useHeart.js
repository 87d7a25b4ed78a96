import { MOST_FAVOURITES } from "@new-homes/domain/favourites";
import { formatNumber } from "@new-homes/domain/formats/money";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useSyncExternalStore } from "react";
import { reportError } from "../../utils/crashes/crashReports";
import { getFavourites, subscribeToFavourites } from "../../services/favourites/currentFavourites";
import { prepareUndo, removeFavourite, savePlot } from "../../services/favourites/editFavourites";
import { sayNotStored } from "../../services/storage/sayNotStored";
import { showToast } from "../../services/toast";

const tick = () =>
  impactAsync(ImpactFeedbackStyle.Light).catch((error) => reportError(error, "haptics"));

export const removeWithUndo = (plotId) => {
  const putBack = prepareUndo(plotId);
  const undo = () => putBack().then(tick, sayNotStored);
  return removeFavourite(plotId).then(() => {
    tick();
    showToast("Removed from favourites", { action: { label: "Undo", onPress: undo } });
  }, sayNotStored);
};

const toggle = (plot) => {
  const favourites = getFavourites();
  if (favourites.has(plot.id)) return removeWithUndo(plot.id);
  if (favourites.size < MOST_FAVOURITES) return savePlot(plot).then(tick, sayNotStored);
  showToast(`You can keep ${formatNumber(MOST_FAVOURITES)} favourites. Remove one to save this.`);
};

export const useIsSaved = (plotId) =>
  useSyncExternalStore(subscribeToFavourites, () => getFavourites().has(plotId));

const useHeart = (plot) => ({ isSaved: useIsSaved(plot.id), toggle: () => toggle(plot) });

export default useHeart;
