import { bedroomsTag } from "@new-homes/domain/homes/bedrooms";
import { plotPriceLabel, plotTitle } from "@new-homes/domain/plots/plots";
import { dotted } from "@new-homes/domain/formats/words";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import CompareButton from "../compare/CompareButton";
import StatusPill from "../plot/StatusPill";
import ReleaseLine from "../releases/ReleaseLine";
import Picture from "../ui/Picture";
import Pill from "../ui/Pill";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import HeartButton from "./HeartButton";

/** `change` is the badge's words, if it has one. */
const FavouriteCard = ({ plot, place, change }) => {
  const navigation = useNavigation();
  return (
    <View testID="favourite" className="px-2 pb-5">
      <Touchable onPress={() => navigation.push("Plot", { plotId: plot.id })}>
        <Picture url={plot.imageUrl} className="aspect-[7/4] w-full rounded-[26px]" />
        {change && (
          <View className="absolute left-3 right-[104px] top-4 items-start">
            <Pill label={change} />
          </View>
        )}
        <View className="gap-0.5 px-1 pt-2.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading" className="shrink">
              {plotTitle(plot)}
            </Text>
            <StatusPill status={plot.status} />
          </View>
          <Text variant="note">{dotted(place, bedroomsTag(plot.bedrooms))}</Text>
          {plot.status !== "sold" && <Text variant="price">{plotPriceLabel(plot)}</Text>}
          {plot.releaseAt && <ReleaseLine at={plot.releaseAt} hasCountdown />}
        </View>
      </Touchable>
      <View className="absolute right-4 top-2 flex-row gap-1">
        <CompareButton isInList plot={plot} />
        <HeartButton plot={plot} />
      </View>
    </View>
  );
};

export default memo(FavouriteCard);
