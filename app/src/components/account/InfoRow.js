import { View } from "react-native";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

/** A MenuRow that leads nowhere. */
const InfoRow = ({ icon, label, detail }) => (
  <View accessible className="min-h-14 flex-row items-center gap-4 py-2">
    <Icon name={icon} size={24} />
    <View className="flex-1">
      <Text variant="strong">{label}</Text>
      <Text variant="note">{detail}</Text>
    </View>
  </View>
);

export default InfoRow;
