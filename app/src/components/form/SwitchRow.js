import { Switch, View } from "react-native";
import { colours } from "../../constants/theme";
import Text from "../ui/Text";

const SwitchRow = ({ label, detail, ...switchProps }) => (
  <View className="min-h-14 flex-row items-center gap-4 py-2">
    <View className="flex-1">
      <Text variant="strong">{label}</Text>
      {detail && <Text variant="note">{detail}</Text>}
    </View>
    <Switch
      accessibilityLabel={label}
      trackColor={{ true: colours.leaf, false: colours.slate }}
      thumbColor={colours.paper}
      // react-native-web's name for the thumb's colour when on.
      activeThumbColor={colours.paper}
      hitSlop={12}
      {...switchProps}
    />
  </View>
);

export default SwitchRow;
