import { plotSizeLabel, plotTitle } from "@new-homes/domain/plots/plots";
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
          {place && <Text variant="note">{place}</Text>}
          <Text variant="note">{plotSizeLabel(plot)}</Text>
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
