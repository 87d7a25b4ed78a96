import { formatMetres } from "@new-homes/domain/formats/distance";
import { PLACE_KIND_LABELS } from "@new-homes/domain/nearby";
import { memo } from "react";
import { View } from "react-native";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import { describePlace, lookOf } from "./placeLook";

const PlaceRow = ({ place }) => {
  const { icon, tone } = lookOf(place);
  const kindLabel = PLACE_KIND_LABELS[place.kind];
  return (
    <View
      accessible
      role="group"
      aria-label={describePlace(place)}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <View className="size-10 items-center justify-center rounded-full bg-mist">
        <Icon name={icon} size={20} tone={tone} />
      </View>
      <View className="flex-1">
        <Text className="font-medium">{place.name}</Text>
        {kindLabel && <Text variant="note">{kindLabel}</Text>}
      </View>
      <Text variant="label">{formatMetres(place.distanceM)}</Text>
    </View>
  );
};

export default memo(PlaceRow);
