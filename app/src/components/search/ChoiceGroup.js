import { CHOICE_LABELS, isChosen } from "@new-homes/domain/plots/plotFilters";
import { memo } from "react";
import { View } from "react-native";
import Chip from "../ui/Chip";
import FilterSection from "./FilterSection";

/** Chips for one of the filters' lists: "towns", "bedrooms" or "statuses". */
const ChoiceGroup = ({ list, choices, chosen, onToggle, ...section }) => (
  <FilterSection {...section}>
    <View className="flex-row flex-wrap gap-x-2">
      {choices.map((value) => (
        <Chip
          key={value}
          label={CHOICE_LABELS[list](value)}
          isChosen={isChosen(list, chosen, value)}
          onPress={() => onToggle(list, value)}
        />
      ))}
    </View>
  </FilterSection>
);

export default memo(ChoiceGroup);
