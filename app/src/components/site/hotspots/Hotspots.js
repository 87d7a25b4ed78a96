import { memo, useMemo } from "react";
import { badgeCandidates, numberedPlotIds } from "./badges";
import Hotspot from "./Hotspot";

/** The plots on a plan shown at `size`. Those outside `matchingIds`, when given, are dimmed. */
const Hotspots = ({ plots, size, matchingIds, selectedId }) => {
  const candidates = useMemo(() => badgeCandidates(plots, size), [plots, size]);
  const numberedIds = numberedPlotIds(candidates, matchingIds);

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
