import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const absenceOf = ({ isWithdrawn, error }) => {
  if (isWithdrawn) return "No longer listed";
  return error ? "Not available offline" : "Loading…";
};

const HeadingCell = ({ column, onRemove }) => {
  const navigation = useNavigation();
  const { plot, development } = column;
  return (
    <View className="flex-row items-start pb-2">
      {plot ? (
        <Touchable
          className="min-h-11 flex-1 pt-2.5"
          onPress={() => navigation.push("Plot", { plotId: plot.id })}
        >
          <Text variant="heading">{`Plot ${plot.plotNumber}`}</Text>
          <Text variant="label">{plot.houseTypeName}</Text>
          <Text variant="caption" tone="slate">
            {development?.name}
          </Text>
        </Touchable>
      ) : (
        <Text variant="strong" tone="slate" className="flex-1 pt-2.5">
          {absenceOf(column)}
        </Text>
      )}
      <RoundButton
        isFlat
        label={plot ? `Remove plot ${plot.plotNumber}` : "Remove this plot"}
        icon="close"
        tone="slate"
        className="-mr-2"
        onPress={onRemove}
      />
    </View>
  );
};

export default HeadingCell;
