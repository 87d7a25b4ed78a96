import { View } from "react-native";
import Text from "../ui/Text";

/** Each cell repeats its row's name, which would otherwise scroll away with the first column. */
const FactCell = ({ fact, column }) => {
  const { value, detail, tone, spoken } = (column.plot && fact.of(column)) ?? {};
  if (!value) return null;
  const said = spoken ?? [value, detail].filter(Boolean).join(", ");
  return (
    <View
      accessible
      role="group"
      aria-label={`Plot ${column.plot.plotNumber}, ${fact.name}: ${said}`}
      className="border-t border-hairline py-2"
    >
      <Text variant="note">{fact.name}</Text>
      <Text variant="strong" tone={tone}>
        {value}
      </Text>
      {detail && <Text variant="caption">{detail}</Text>}
    </View>
  );
};

export default FactCell;
