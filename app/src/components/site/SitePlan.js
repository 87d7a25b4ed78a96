import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hasHotspot, hotspotPoint, plotAtTap } from "../../utils/hotspots";
import ZoomablePicture from "../zoom/ZoomablePicture";
import Hotspots from "./hotspots/Hotspots";
import Legend from "./hotspots/Legend";
import PlotCard from "./PlotCard";

const CONTROLS_HEIGHT = 104;
const LEGEND_AND_CARD_HEIGHT = 160;

/** The plan with its hotspots, legend and plot card. It opens on `plotId`, and follows it. */
const SitePlan = ({ development, plots, plotId, onTap, onError }) => {
  const { bottom } = useSafeAreaInsets();
  const plan = useRef(null);
  const [selectedId, setSelectedId] = useState(plotId);
  const placed = useMemo(() => plots.filter(hasHotspot), [plots]);
  const selected = plots.find((plot) => plot.id === selectedId);

  const linked = placed.find((plot) => plot.id === plotId);
  const [focusX, focusY] = [linked?.hotspotX, linked?.hotspotY];
  useEffect(() => {
    if (plotId) setSelectedId(plotId);
    if (focusX !== undefined) plan.current?.closeUpOn({ x: focusX, y: focusY });
  }, [plotId, focusX, focusY]);

  const pick = useCallback(
    (point, size) => {
      const plot = plotAtTap(placed, point, size, selectedId);
      setSelectedId(plot?.id);
      if (plot) plan.current.reveal(hotspotPoint(plot));
      onTap();
    },
    [placed, selectedId, onTap],
  );

  return (
    <View className="flex-1 bg-available-wash">
      <ZoomablePicture
        key={development.sitePlanImageUrl}
        ref={plan}
        url={development.sitePlanImageUrl}
        label={`Site plan of ${development.name}. The list shows the same plots.`}
        isCovering
        focus={linked && hotspotPoint(linked)}
        insets={{ top: CONTROLS_HEIGHT, bottom: LEGEND_AND_CARD_HEIGHT + bottom }}
        markerCount={placed.length}
        renderMarkers={(size) => <Hotspots plots={placed} size={size} selectedId={selectedId} />}
        onTap={pick}
        onError={onError}
      />
      <View
        className="absolute left-4 right-4 gap-2"
        style={{ bottom: bottom + 12 }}
        pointerEvents="box-none"
      >
        <Legend />
        {selected && <PlotCard plot={selected} />}
      </View>
    </View>
  );
};

export default memo(SitePlan);
