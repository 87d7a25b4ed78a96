import { View } from "react-native";
import Chip from "../ui/Chip";

/** Chooses among `labels` by index. */
const FloorSwitch = ({ labels, index, onChoose }) => (
  <View role="radiogroup" aria-label="Floor" className="flex-row flex-wrap justify-center gap-x-2">
    {labels.map((label, floor) => (
      <Chip
        key={floor}
        role="radio"
        label={label}
        isChosen={floor === index}
        onPress={() => onChoose(floor)}
      />
    ))}
  </View>
);

export default FloorSwitch;
