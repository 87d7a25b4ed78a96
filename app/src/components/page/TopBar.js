import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";

/** Back, a centred title and round buttons (`children`), for every screen above the tabs. */
const TopBar = ({ title, onBack, children }) => {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-3.5 py-2" pointerEvents="box-none">
      {/* Tapping Back again and again is meant, though each screen has its own. */}
      <RoundButton
        label="Back"
        tapId="back"
        icon="chevron-back"
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1" style={{ pointerEvents: "none" }}>
        {title && (
          <Text variant="strong" level={1} numberOfLines={1} className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-[44px] flex-row gap-1">{children}</View>
    </View>
  );
};

export default TopBar;
