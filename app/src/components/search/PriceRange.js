import { View } from "react-native";
import TextField from "../form/TextField";
import FilterSection from "./FilterSection";

const BOUNDS = [
  { bound: "minPriceGbp", label: "Minimum price", placeholder: "Any" },
  { bound: "maxPriceGbp", label: "Maximum price", placeholder: "Any" },
];

const PriceRange = ({ prices, onFocus }) => (
  <FilterSection title="Price" icon="cash-outline">
    <View className="flex-row gap-3">
      {BOUNDS.map(({ bound, ...field }) => (
        <TextField
          key={bound}
          {...field}
          {...prices.fieldProps(bound)}
          error={prices.errors[bound]}
          className="flex-1"
          // A number pad has no "k" and no "£".
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          maxLength={20}
          onFocus={onFocus}
        />
      ))}
    </View>
  </FilterSection>
);

export default PriceRange;
