import { View } from "react-native";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

/** What a page shows when it has nothing to list. `action` is `{label, onPress}`. */
const EmptyState = ({ icon, title, message, action }) => (
  <View className="grow items-center justify-center gap-2 px-8 py-10">
    <Icon name={icon} size={60} tone="slate" />
    <Text level={2} className="mt-2 text-center">
      {title}
    </Text>
    {message && (
      <Text tone="slate" className="max-w-sm text-center">
        {message}
      </Text>
    )}
    {action && <Button className="mt-4" {...action} />}
  </View>
);

export default EmptyState;
