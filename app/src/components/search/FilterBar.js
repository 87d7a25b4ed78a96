import { activeFilters, NO_FILTERS } from "@new-homes/domain/plots/plotFilters";
import { ScrollView, View } from "react-native";
import Button from "../ui/Button";
import Chip from "../ui/Chip";

/** The filters in force, each of which a press removes. */
const FilterBar = ({ filters, onChange }) => {
  const active = activeFilters(filters);
  if (active.length === 0) return null;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {active.map(({ label, without }) => (
          <Chip
            key={label}
            role="button"
            label={label}
            aria-label={`Remove ${label}`}
            icon="close"
            isChosen
            onPress={() => onChange(without)}
          />
        ))}
        {active.length > 1 && (
          <Button label="Clear all" kind="plain" isSmall onPress={() => onChange(NO_FILTERS)} />
        )}
      </ScrollView>
    </View>
  );
};

export default FilterBar;
