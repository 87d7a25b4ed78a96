import { iconOf } from "@new-homes/domain/alerts/notices";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { softShadow, TOAST_CLEARANCE } from "../../constants/theme";
import { announce } from "../../services/screenReader/announce";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import AlertIcon from "./AlertIcon";

/** It sits where toasts do, since the top of a screen holds Back, the heart and the price. */
const AlertBanner = ({ notice, onOpen, onClose }) => {
  const { title, body } = notice;
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    announce(`${title}. ${body}`);
  }, [title, body]);

  return (
    <View
      testID="alert-banner"
      className="absolute inset-x-0 items-center px-3"
      pointerEvents="box-none"
      style={{ bottom: bottom + TOAST_CLEARANCE }}
    >
      <Animated.View entering={FadeInDown} style={{ width: "100%", maxWidth: 480 }}>
        <View className="flex-row items-center rounded-sheet bg-paper pr-1" style={softShadow}>
          <Touchable className="flex-1 flex-row items-center gap-3 py-3 pl-3" onPress={onOpen}>
            <AlertIcon name={iconOf(notice)} />
            <View className="flex-1">
              <Text variant="strong" numberOfLines={3}>
                {title}
              </Text>
              <Text variant="note" numberOfLines={4}>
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
