import { countOf } from "@new-homes/domain/formats/words";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { colours } from "../../constants/theme";
import Picture from "../ui/Picture";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const absenceOf = ({ floorPlans, error }) => {
  if (!floorPlans) return error ? "Floor plans not available offline" : "Loading…";
  return floorPlans.length > 0
    ? `This home has ${countOf(floorPlans.length, "floor")}`
    : "No floor plans yet";
};

/** Floors line up by their order, since two house types may name the same one differently. */
const PlanCell = ({ column, floorIndex }) => {
  const navigation = useNavigation();
  const { plot, floorPlans } = column;
  if (!plot) return null;
  const floorPlan = floorPlans?.[floorIndex];
  if (!floorPlan) {
    return (
      <View className="aspect-square items-center justify-center rounded-picture bg-mist p-3">
        <Text variant="caption" tone="slate" className="text-center">
          {absenceOf(column)}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Plot ${plot.plotNumber}, ${floorPlan.floorLabel} plan`}
      onPress={() => navigation.push("FloorPlan", { plotId: plot.id, floorPlanId: floorPlan.id })}
    >
      <Picture
        url={floorPlan.imageUrl}
        size="screen"
        contentFit="contain"
        className="aspect-square"
        style={{ backgroundColor: colours.paper }}
      />
      <Text variant="caption" tone="slate" className="py-2 text-center">
        {floorPlan.floorLabel}
      </Text>
    </Touchable>
  );
};

export default PlanCell;
