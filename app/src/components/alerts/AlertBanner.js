import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { softShadow } from "../../constants/theme";
import useConnection from "../../hooks/useConnection";
import { announce } from "../../services/screenReader/announce";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import AlertIcon from "./AlertIcon";
import { iconFor } from "./alertIcons";

// It sits below a screen's top bar, which holds Back and the heart, and the offline banner moves.
const TOP_BAR_HEIGHT = 60;
const OFFLINE_BANNER_HEIGHT = 56;

const AlertBanner = ({ notice, onOpen, onClose }) => {
  const { title, body } = notice;
  const { top } = useSafeAreaInsets();
  const { isOffline } = useConnection();
  useEffect(() => {
    announce(`${title}. ${body}`);
  }, [title, body]);

  return (
    <View
      testID="alert-banner"
      className="absolute inset-x-0 items-center px-3"
      pointerEvents="box-none"
      style={{ top: top + TOP_BAR_HEIGHT + (isOffline ? OFFLINE_BANNER_HEIGHT : 0) }}
    >
      <Animated.View entering={FadeInUp} style={{ width: "100%", maxWidth: 480 }}>
        <View className="flex-row items-center rounded-sheet bg-paper pr-1" style={softShadow}>
          <Touchable className="flex-1 flex-row items-center gap-3 py-3 pl-3" onPress={onOpen}>
            <AlertIcon name={iconFor(notice)} />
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
