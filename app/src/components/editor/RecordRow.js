import { View } from "react-native";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A record in a list. `picture` leads it, `pill` follows it, and `children` are further controls. */
const RecordRow = ({ title, detail, picture, pill, onPress, children }) => (
  <View testID="record-row" className="mx-4 flex-row items-center border-b border-hairline">
    <Touchable className="min-h-16 flex-1 flex-row items-center gap-3 py-3" onPress={onPress}>
      {picture}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-32 gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text variant="note">{detail}</Text>
        </View>
        {pill}
      </View>
      {!children && <Icon name="chevron-forward" size={18} tone="slate" />}
    </Touchable>
    {children}
  </View>
);

export default RecordRow;
