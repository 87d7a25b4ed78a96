import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import OfflineBanner from "../page/OfflineBanner";
import TopBar from "../page/TopBar";
import Frosted from "../ui/Frosted";
import Text from "../ui/Text";

const FADE_DISTANCE = 60;

/** Buttons that float over the hero. A blurred bar fades in behind them by `solidAt` of scroll. */
const FadingTopBar = ({ title, scrollY, solidAt, children }) => {
  const { top } = useSafeAreaInsets();
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [solidAt - FADE_DISTANCE, solidAt], [0, 1], "clamp"),
  }));
  return (
    <View
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: top }}
      pointerEvents="box-none"
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, fade]}>
        <Frosted />
        <View className="absolute inset-x-28 bottom-0 h-[60px] justify-center">
          <Text variant="strong" numberOfLines={1} className="text-center">
            {title}
          </Text>
        </View>
      </Animated.View>
      <OfflineBanner />
      <View className="w-full max-w-page self-center" pointerEvents="box-none">
        <TopBar>{children}</TopBar>
      </View>
    </View>
  );
};

export default FadingTopBar;
