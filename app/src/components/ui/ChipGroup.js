import { View } from "react-native";
import Chip from "./Chip";

/**
 * Chips for `[value, label]` options: one of them, or with `isMultiple` a list. `noneLabel` adds a
 * chip for choosing none.
 */
const ChipGroup = ({ label, options, value, onChange, isMultiple, noneLabel, ...rest }) => {
  const { disabled, className = "" } = rest;
  const chosen = new Set(isMultiple ? value : [value].filter((one) => one || one === 0));
  const toggled = (option) =>
    chosen.has(option) ? value.filter((other) => other !== option) : [...value, option].sort();
  const chip = { role: isMultiple ? "checkbox" : "radio", disabled };
  return (
    <View
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={label}
      className={`shrink flex-row flex-wrap gap-x-2 ${className}`}
    >
      {noneLabel && (
        <Chip
          {...chip}
          label={noneLabel}
          isChosen={chosen.size === 0}
          onPress={() => onChange(isMultiple ? [] : null)}
        />
      )}
      {options.map(([option, name]) => (
        <Chip
          key={option}
          {...chip}
          label={name}
          isChosen={chosen.has(option)}
          onPress={() => onChange(isMultiple ? toggled(option) : option)}
        />
      ))}
    </View>
  );
};

export default ChipGroup;
