import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { softShadow } from "../../constants/theme";
import { announce } from "../../utils/announce";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import AlertIcon from "./AlertIcon";

const ICONS = { new_development: "home", offer: "pricetag", saved_plot: "heart" };

const AlertBanner = ({ notice: { kind, title, body }, onOpen, onClose }) => {
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    announce(`${title}. ${body}`);
  }, [title, body]);

  return (
    <View
      testID="alert-banner"
      className="absolute inset-x-0 items-center px-3"
      pointerEvents="box-none"
      style={{ top: top + 8 }}
    >
      <Animated.View entering={FadeInUp} style={{ width: "100%", maxWidth: 480 }}>
        <View className="flex-row items-center rounded-sheet bg-paper pr-1" style={softShadow}>
          <Touchable className="flex-1 flex-row items-center gap-3 py-3 pl-3" onPress={onOpen}>
            <AlertIcon name={ICONS[kind] ?? "notifications"} />
            <View className="flex-1">
              <Text variant="strong" numberOfLines={3}>
                {title}
              </Text>
              <Text variant="caption" tone="slate" numberOfLines={4}>
                {body}
              </Text>
            </View>
          </Touchable>
          <RoundButton isFlat icon="close" tone="slate" label="Close alert" onPress={onClose} />
        </View>
      </Animated.View>
    </View>
  );
};

export default AlertBanner;
