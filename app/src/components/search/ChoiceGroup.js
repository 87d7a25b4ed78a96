import { CHOICE_LABELS, toggleChoice } from "@new-homes/domain/plotFilters";
import { View } from "react-native";
import Chip from "../ui/Chip";
import FilterSection from "./FilterSection";

/** Chips for one of the filters' lists: "towns", "bedrooms" or "statuses". */
const ChoiceGroup = ({ list, choices, filters, onChange, ...section }) => (
  <FilterSection {...section}>
    <View className="flex-row flex-wrap gap-x-2">
      {choices[list].map((value) => (
        <Chip
          key={value}
          label={CHOICE_LABELS[list](value)}
          isChosen={filters[list].includes(value)}
          onPress={() => onChange(toggleChoice(filters, list, value))}
        />
      ))}
    </View>
  </FilterSection>
);

export default ChoiceGroup;
