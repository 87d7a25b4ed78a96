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
    <View className="min-h-11 pb-2">
      {plot ? (
        <Touchable
          className="min-h-11 pt-2.5"
          onPress={() => navigation.push("Plot", { plotId: plot.id })}
        >
          <Text variant="heading" className="pr-[36px]">{`Plot ${plot.plotNumber}`}</Text>
          <Text variant="label">{plot.houseTypeName}</Text>
          <Text variant="caption" tone="slate">
            {development?.name}
          </Text>
        </Touchable>
      ) : (
        <Text variant="strong" tone="slate" className="pr-[36px] pt-2.5">
          {absenceOf(column)}
        </Text>
      )}
      <RoundButton
        isFlat
        label={plot ? `Remove plot ${plot.plotNumber}` : "Remove this plot"}
        icon="close"
        tone="slate"
        className="absolute -right-2 top-0"
        onPress={onRemove}
      />
    </View>
  );
};

export default HeadingCell;
