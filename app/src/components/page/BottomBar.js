import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Holds a screen's main action, fixed above the home bar. */
const BottomBar = ({ children }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-hairline bg-paper pt-3"
      style={{ paddingBottom: Math.max(bottom, 12) }}
    >
      <View className="w-full max-w-page gap-2 self-center px-4">{children}</View>
    </View>
  );
};

export default BottomBar;
