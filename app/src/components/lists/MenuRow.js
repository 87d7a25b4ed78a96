import { View } from "react-native";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A row that leads somewhere: icon, label, optional second line and `children`, pale chevron. */
const MenuRow = ({ icon, label, detail, tone = "ink", children, ...props }) => (
  <Touchable className="min-h-14 flex-row items-center gap-4 py-2" {...props}>
    {icon && <Icon name={icon} size={24} tone={tone} />}
    <View className="flex-1">
      <Text variant="strong" tone={tone}>
        {label}
      </Text>
      {detail && <Text variant="note">{detail}</Text>}
    </View>
    {children}
    <Icon name="chevron-forward" size={18} tone="slate" />
  </Touchable>
);

export default MenuRow;
