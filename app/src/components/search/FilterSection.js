import { View } from "react-native";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const FilterSection = ({ title, icon, children }) => (
  <View role="group" aria-label={title} className="gap-2 px-4 pt-5">
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={20} />
      <Text variant="strong" level={3}>
        {title}
      </Text>
    </View>
    {children}
  </View>
);

export default FilterSection;
