import { View } from "react-native";
import Text from "../ui/Text";

/** A label with its value, and optionally a `detail` under the value. */
const ValueRow = ({ label, value, detail, ...props }) => (
  <View
    accessible
    className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-4 border-b border-hairline py-2"
    {...props}
  >
    <Text className="shrink font-medium">{label}</Text>
    <View className="shrink grow items-end">
      <Text className="text-right">{value}</Text>
      {detail && (
        <Text variant="note" className="text-right">
          {detail}
        </Text>
      )}
    </View>
  </View>
);

export default ValueRow;
