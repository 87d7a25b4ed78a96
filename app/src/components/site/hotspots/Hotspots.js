import { memo, use, useCallback, useDeferredValue, useMemo } from "react";
import FadingMarkers from "../../zoom/markers/FadingMarkers";
import { badgeCandidates, numberedPlotIds } from "./badges";
import Hotspot from "./Hotspot";
import MatchingIds from "./MatchingIds";

const DIMMED_OPACITY = 0.35;

/** The plots on a plan shown at `size`. Those that a filter leaves out are dimmed. */
const Hotspots = ({ plots, size, selectedId }) => {
  const matchingIds = use(MatchingIds);
  const opacityOf = ({ id }) =>
    id === selectedId || (matchingIds?.has(id) ?? true) ? 1 : DIMMED_OPACITY;

  const candidates = useMemo(() => badgeCandidates(plots, size), [plots, size]);
  const isContested = candidates.some(({ rivalIds }) => rivalIds.length > 0);
  // The matches stand out at once. Handing them their neighbours' badges can follow.
  const preferredIds = useDeferredValue(isContested ? matchingIds : null);
  const numberedIds = useMemo(
    () => numberedPlotIds(candidates, preferredIds),
    [candidates, preferredIds],
  );

  const renderHotspot = useCallback(
    (plot, opacity) => {
      const unselectedLook = numberedIds.has(plot.id) ? "badge" : "dot";
      const look = plot.id === selectedId ? "selected" : unselectedLook;
      return <Hotspot key={plot.id} plot={plot} look={look} opacity={opacity} />;
    },
    [numberedIds, selectedId],
  );

  return <FadingMarkers items={plots} renderMarker={renderHotspot} opacityOf={opacityOf} />;
};

export default memo(Hotspots);
