import { use, useCallback, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { hasHotspot, hotspotPoint } from "@new-homes/domain/plots/hotspots";
import Field from "../../form/Field";
import Hotspots from "../../site/hotspots/Hotspots";
import { hotspotOf, placesOf } from "../../site/hotspots/places";
import ZoomablePicture from "../../zoom/ZoomablePicture";
import RecordFormContext from "../form/RecordFormContext";
import PointPicker from "./PointPicker";

const isOnPlan = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1;

const Plan = ({ url, plot, others }) => {
  const { setValue } = use(RecordFormContext).form;
  const place = useCallback(
    (point) => {
      if (!isOnPlan(point)) return;
      setValue("hotspotX", point.x, { shouldDirty: true });
      setValue("hotspotY", point.y, { shouldDirty: true });
    },
    [setValue],
  );
  const hotspots = placesOf([plot, ...others].filter(hasHotspot)).map((at) => hotspotOf(at, null));
  return (
    <View className="flex-1 bg-available-wash">
      <ZoomablePicture
        key={url}
        url={url}
        label="Site plan"
        opensOn={hasHotspot(plot) ? [hotspotPoint(plot)] : []}
        renderMarkers={(size, area) => <Hotspots {...{ hotspots, size, area }} selected={plot} />}
        onTap={place}
      />
    </View>
  );
};

const HotspotField = ({ development: { sitePlanImageUrl, plots }, plotId }) => {
  const { control } = use(RecordFormContext).form;
  const [hotspotX, hotspotY, plotNumber, status] = useWatch({
    control,
    name: ["hotspotX", "hotspotY", "plotNumber", "status"],
  });
  const others = useMemo(() => plots.filter(({ id }) => id !== plotId), [plots, plotId]);
  const plot = { id: "edited", hotspotX, hotspotY, plotNumber, status };

  if (!sitePlanImageUrl) {
    return <Field label="Site plan" hint="Add a site plan under Details to place this plot." />;
  }
  return (
    <Field label="Site plan" hint={hasHotspot(plot) ? "Placed on the plan." : "Not placed yet."}>
      <PointPicker
        label={hasHotspot(plot) ? "Move on the plan" : "Place on the plan"}
        icon="location-outline"
        title={`Plot ${plotNumber}`}
        hint="Tap the home. Tap again to move its marker."
      >
        <Plan url={sitePlanImageUrl} plot={plot} others={others} />
      </PointPicker>
    </Field>
  );
};

export default HotspotField;
