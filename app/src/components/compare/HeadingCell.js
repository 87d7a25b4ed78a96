import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { selectComparedNames } from "../../redux/slices/compareSlice";
import Pill from "../ui/Pill";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const absenceOf = ({ isWithdrawn, error }) => {
  if (isWithdrawn) return "No longer listed";
  return error ? "Not available offline" : "Loading…";
};

const Name = ({ plotNumber, houseTypeName, place }) => (
  <>
    <Text variant="heading" className="pr-[36px]">
      {plotNumber ? `Plot ${plotNumber}` : "A plot"}
    </Text>
    <Text variant="label">{houseTypeName}</Text>
    <Text variant="note">{place}</Text>
  </>
);

const HeadingCell = ({ column, onRemove }) => {
  const navigation = useNavigation();
  const { plotId, plot } = column;
  const name = useSelector(selectComparedNames)[plotId];
  return (
    <View className="min-h-11 pb-2">
      {plot ? (
        <Touchable className="min-h-11 pt-2.5" onPress={() => navigation.push("Plot", { plotId })}>
          <Name {...name} />
        </Touchable>
      ) : (
        <View className="items-start pt-2.5">
          <Name {...name} />
          <Pill label={absenceOf(column)} tone="sold" className="mt-2" />
        </View>
      )}
      <RoundButton
        isFlat
        label={name ? `Remove plot ${name.plotNumber}` : "Remove this plot"}
        icon="close"
        tone="slate"
        className="absolute -right-2 top-0"
        onPress={onRemove}
      />
    </View>
  );
};

export default HeadingCell;
