import { availabilityLabel, fromPriceLabel } from "@new-homes/domain/catalogue/developments";
import { memo } from "react";
import { View } from "react-native";
import ReleaseLine from "../releases/ReleaseLine";
import Icon from "../ui/Icon";
import Picture from "../ui/Picture";
import Pill from "../ui/Pill";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const DevelopmentRow = ({ development, distance, isNew, isUnseen, onOpen }) => {
  const { id, name, town, county, imageUrl, offers, nextReleaseAt } = development;
  return (
    <Touchable
      testID="development-row"
      className="flex-row items-center gap-3.5 px-4 py-2"
      onPress={() => onOpen(id)}
    >
      <View className="w-[29%] max-w-[148px]">
        <Picture url={imageUrl} className="h-[104px] rounded-picture" />
        {isNew && <Pill label="New" className="absolute left-2 top-2" />}
      </View>
      <View className="flex-1">
        {isUnseen && (
          <View className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full bg-heart" />
            <Text variant="tag" className="shrink">
              Released since you last looked
            </Text>
          </View>
        )}
        <Text variant="heading">{name}</Text>
        <Text variant="note">
          {distance ? `${town}, ${county}\n${distance}` : `${town}, ${county}`}
        </Text>
        <Text variant="price" className="mt-0.5">
          {fromPriceLabel(development)}
        </Text>
        <Text variant="note">{availabilityLabel(development, { isBrief: true })}</Text>
        {nextReleaseAt && <ReleaseLine at={nextReleaseAt} hasCountdown />}
        {offers.length > 0 && (
          <View className="mt-0.5 flex-row items-center gap-1">
            <Icon name="pricetag-outline" size={13} tone="pine" />
            <Text variant="tag" tone="pine" numberOfLines={1} className="shrink">
              {offers.length === 1 ? offers[0].title : `${offers.length} offers`}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
};

export default memo(DevelopmentRow);
