import { memo, useMemo } from "react";
import { numberedPlotIds } from "../../../utils/hotspots";
import Hotspot from "./Hotspot";

/** The plots on a plan shown at `size`. Those outside `matchingIds`, when given, are dimmed. */
const Hotspots = ({ plots, size, matchingIds, selectedId }) => {
  const numberedIds = useMemo(() => {
    const rank = (plot) => Number(matchingIds?.has(plot.id) === false);
    const matchesFirst = [...plots].sort((a, b) => rank(a) - rank(b));
    return numberedPlotIds(matchesFirst, size);
  }, [plots, size, matchingIds]);

  return plots.map((plot) => {
    const isSelected = plot.id === selectedId;
    const unselectedLook = numberedIds.has(plot.id) ? "badge" : "dot";
    return (
      <Hotspot
        key={plot.id}
        plot={plot}
        look={isSelected ? "selected" : unselectedLook}
        isDimmed={!isSelected && matchingIds?.has(plot.id) === false}
      />
    );
  });
};

export default memo(Hotspots);
