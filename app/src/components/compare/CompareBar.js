import { countOf } from "@new-homes/domain/formats/words";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import useCompare from "../../hooks/useCompare";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import outsidePreview from "../page/outsidePreview";

/** The way to Compare, shown at the foot of a screen whenever it holds a plot. */
const CompareBar = ({ bottomInset = 0 }) => {
  const navigation = useNavigation();
  const { plotIds } = useCompare();
  if (plotIds.length === 0) return null;
  return (
    <Touchable
      className="bg-available-wash"
      style={{ paddingBottom: bottomInset }}
      onPress={() => navigation.navigate("Compare")}
    >
      <View className="min-h-11 w-full max-w-page flex-row items-center gap-2 self-center px-4">
        <Icon name="swap-horizontal" size={18} tone="pine" />
        <Text variant="label" tone="pine" className="flex-1">
          {`Compare ${countOf(plotIds.length, "plot")}`}
        </Text>
        <Icon name="chevron-forward" size={18} tone="pine" />
      </View>
    </Touchable>
  );
};

export default outsidePreview(CompareBar);
