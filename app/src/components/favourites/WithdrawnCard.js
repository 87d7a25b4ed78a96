import { memo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { removeWithUndo } from "../../hooks/favourites/useHeart";
import Button from "../ui/Button";
import Pill from "../ui/Pill";
import Text from "../ui/Text";

const WithdrawnCard = ({ plotId }) => {
  const { title = "A plot that you saved", place } =
    useSelector((state) => state.favourites.names[plotId]) ?? {};
  return (
    <View testID="favourite" className="px-2 pb-5">
      <View className="flex-row flex-wrap items-center justify-between gap-3 rounded-[26px] border border-hairline p-4">
        <View className="shrink items-start gap-1">
          <Pill label="No longer listed" tone="sold" />
          <Text variant="strong">{title}</Text>
          {place && <Text variant="note">{place}</Text>}
        </View>
        <Button
          label="Remove"
          aria-label={`Remove ${title}`}
          kind="secondary"
          isSmall
          onPress={() => removeWithUndo(plotId)}
        />
      </View>
    </View>
  );
};

export default memo(WithdrawnCard);
