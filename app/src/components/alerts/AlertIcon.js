import { View } from "react-native";
import Icon from "../ui/Icon";

const AlertIcon = ({ name }) => (
  <View className="h-[44px] w-[44px] items-center justify-center rounded-full bg-pine">
    <Icon name={name} tone="paper" />
  </View>
);

export default AlertIcon;
