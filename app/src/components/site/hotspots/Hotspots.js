import { memo, use, useMemo } from "react";
import { badgeCandidates, numberedPlotIds } from "./badges";
import Hotspot from "./Hotspot";
import MatchingIds from "./MatchingIds";

/** The plots on a plan shown at `size`. Those that a filter leaves out are dimmed. */
const Hotspots = ({ plots, size, selectedId }) => {
  const matchingIds = use(MatchingIds);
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
