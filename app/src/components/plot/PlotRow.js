import { bedroomsTag } from "@new-homes/domain/homes/bedrooms";
import { plotTitle } from "@new-homes/domain/plots/plots";
import { formatSquareFeet } from "@new-homes/domain/formats/units";
import { dotted } from "@new-homes/domain/formats/words";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import BellButton from "../alerts/BellButton";
import HeartButton from "../favourites/HeartButton";
import Picture from "../ui/Picture";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import PriceAndStatus from "./PriceAndStatus";

/** A plot in any list. `place` names its development where the list spans several. */
const PlotRow = ({ plot, place }) => {
  const navigation = useNavigation();
  return (
    <View testID="plot-row" className="mx-4 flex-row items-center border-b border-hairline">
      <Touchable
        className="flex-1 flex-row items-center gap-3 py-3"
        onPress={() => navigation.push("Plot", { plotId: plot.id })}
      >
        <Picture url={plot.imageUrl} className="h-[76px] w-[76px] rounded-[20px]" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{plotTitle(plot)}</Text>
          {place && (
            <Text variant="caption" tone="slate">
              {place}
            </Text>
          )}
          <Text variant="caption" tone="slate">
            {dotted(
              bedroomsTag(plot.bedrooms),
              `${plot.bathrooms} bath`,
              formatSquareFeet(plot.areaM2),
            )}
          </Text>
          <PriceAndStatus plot={plot} />
        </View>
      </Touchable>
      <View>
        {plot.status === "coming_soon" && (
          <BellButton isFlat developmentId={plot.developmentId} about={`plot ${plot.plotNumber}`} />
        )}
        <HeartButton plot={plot} isFlat />
      </View>
    </View>
  );
};

export default memo(PlotRow);
