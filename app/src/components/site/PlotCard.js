import { plotSizeLabel, plotTitle } from "@new-homes/domain/plots/plots";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { softShadow } from "../../constants/theme";
import HeartButton from "../favourites/HeartButton";
import PriceAndStatus from "../plot/PriceAndStatus";
import Picture from "../ui/Picture";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** The chosen hotspot's plot, floating over the plan. */
const PlotCard = ({ plot }) => {
  const navigation = useNavigation();
  return (
    <View
      testID="plot-card"
      className="max-w-md flex-row items-center rounded-picture bg-paper"
      style={softShadow}
    >
      <Touchable
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
        onPress={() => navigation.push("Plot", { plotId: plot.id })}
      >
        <Picture
          url={plot.imageUrl}
          className="aspect-[9/8] w-[20%] rounded-[18px] min-[360px]:w-[28%]"
        />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{plotTitle(plot)}</Text>
          <Text variant="note">{plotSizeLabel(plot)}</Text>
          <PriceAndStatus plot={plot} variant="price" className="pt-1" />
        </View>
      </Touchable>
      <HeartButton plot={plot} isFlat className="mr-1" />
    </View>
  );
};

export default memo(PlotCard);
