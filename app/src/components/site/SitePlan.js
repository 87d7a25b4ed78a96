import { memo, useEffect, useMemo, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hasHotspot, hotspotPoint } from "@new-homes/domain/plots/hotspots";
import ZoomablePicture from "../zoom/ZoomablePicture";
import Backdrop from "./Backdrop";
import BlockChooser from "./BlockChooser";
import Hotspots from "./hotspots/Hotspots";
import Legend from "./hotspots/Legend";
import { hotspotAtTap } from "./hotspots/markers";
import { hotspotOf, placesOf } from "./hotspots/places";
import PlotCard from "./PlotCard";

const CONTROLS_HEIGHT = 104;
const LEGEND_HEIGHT = 44;
const CARD_AND_CHOOSER_HEIGHT = 160;
/** A phone on its side has no height to spare, so all of those stand in a column beside the plan. */
const COLUMN_WIDTH = 360;
const LOW_WINDOW = 500;

/**
 * The plan with its hotspots, legend and plot card. It opens on `plotId` and follows it, or else
 * on all the matches. `matchingIds` is null while none of the `filters` is in force.
 */
const SitePlan = ({ development, plots, filters, matchingIds, plotId, onTap, onError }) => {
  const safe = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasColumn = height < LOW_WINDOW && width > 1.75 * COLUMN_WIDTH;
  const plan = useRef(null);

  const places = useMemo(() => placesOf(plots.filter(hasHotspot)), [plots]);
  const hotspots = useMemo(
    () => places.map((place) => hotspotOf(place, matchingIds)),
    [places, matchingIds],
  );
  const lit = hotspots.filter(({ isDimmed }) => !isDimmed);

  const [selectedId, setSelectedId] = useState(plotId);
  const selected = plots.find((plot) => plot.id === selectedId);
  const block =
    selected && hotspots.find((at) => at.plots.length > 1 && at.plots.includes(selected));

  const linked = plots.find((plot) => plot.id === plotId && hasHotspot(plot));
  const [linkedX, linkedY] = [linked?.hotspotX, linked?.hotspotY];
  useEffect(() => {
    if (plotId) setSelectedId(plotId);
    if (linkedX !== undefined) plan.current?.show([{ x: linkedX, y: linkedY }]);
  }, [plotId, linkedX, linkedY]);

  // Only the buyer's own choice moves the plan. A live change leaves it, and the card, in place.
  const followedFilters = useRef(filters);
  useEffect(() => {
    if (followedFilters.current === filters) return;
    followedFilters.current = filters;
    setSelectedId((id) => (matchingIds?.has(id) === false ? undefined : id));
    plan.current?.keepInView(lit);
  }, [filters, matchingIds, lit]);

  const pick = (point, size) => {
    const hotspot = hotspotAtTap(hotspots, point, size);
    if (!hotspot?.choices.includes(selected)) setSelectedId(hotspot?.plot.id);
    if (hotspot) plan.current.reveal({ x: hotspot.x, y: hotspot.y });
    onTap();
  };

  return (
    <View className="flex-1 overflow-hidden bg-available-wash">
      <Backdrop url={development.sitePlanImageUrl} />
      <ZoomablePicture
        key={development.sitePlanImageUrl}
        ref={plan}
        url={development.sitePlanImageUrl}
        label={`Site plan of ${development.name}. The list shows the same plots.`}
        opensOn={linked ? [hotspotPoint(linked)] : lit}
        insets={
          hasColumn
            ? { left: COLUMN_WIDTH }
            : {
                top: CONTROLS_HEIGHT,
                bottom: LEGEND_HEIGHT + safe.bottom,
                reserve: CARD_AND_CHOOSER_HEIGHT,
              }
        }
        renderMarkers={(size, area) => <Hotspots {...{ hotspots, size, area, selected }} />}
        onTap={pick}
        onError={onError}
      />
      <View
        className="absolute left-0 gap-2 px-4"
        style={{ bottom: safe.bottom + 12, width: hasColumn ? COLUMN_WIDTH : "100%" }}
        pointerEvents="box-none"
      >
        {block ? (
          <BlockChooser
            block={block}
            isFiltered={matchingIds !== null}
            selected={selected}
            onChoose={setSelectedId}
          />
        ) : (
          <Legend />
        )}
        {selected && <PlotCard plot={selected} />}
      </View>
    </View>
  );
};

export default memo(SitePlan);
