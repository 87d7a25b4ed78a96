import { describeChange } from "@new-homes/domain/favourites";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { reportError } from "../../utils/crashes/crashReports";
import { getFavourites } from "../../services/favourites/currentFavourites";
import { markPlotSeen } from "../../services/favourites/editFavourites";
import { useIsSaved } from "./useHeart";

/** Clears a saved plot's badge while the plot is on show. `plot` may be null. */
const useMarkPlotSeen = (plot) => {
  const isFocused = useIsFocused();
  const isSaved = useIsSaved(plot?.id);
  useEffect(() => {
    const favourite = isFocused && isSaved && getFavourites().get(plot.id);
    if (!favourite || !describeChange(favourite, plot)) return;
    markPlotSeen(plot).catch((error) => reportError(error, "clearing a badge"));
  }, [isFocused, isSaved, plot]);
};

export default useMarkPlotSeen;
