import { ScrollView, View } from "react-native";
import Chip from "../ui/Chip";

/** Chooses one of a home's floors by its index. A single floor needs no switch. */
const FloorSwitch = ({ floorPlans, index, onChange }) =>
  floorPlans.length > 1 && (
    <View role="radiogroup" aria-label="Floor">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-2 px-4"
      >
        {floorPlans.map((floorPlan, at) => (
          <Chip
            key={floorPlan.id}
            role="radio"
            label={floorPlan.floorLabel}
            isChosen={at === index}
            onPress={() => onChange(at)}
          />
        ))}
      </ScrollView>
    </View>
  );

export default FloorSwitch;
