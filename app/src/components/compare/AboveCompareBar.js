import { useMemo } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import useCompare from "../../hooks/useCompare";
import CompareBar from "./CompareBar";

/** For content that runs to the foot of the screen. While the bar shows, it clears the home bar. */
const AboveCompareBar = ({ children }) => {
  const insets = useSafeAreaInsets();
  const hasBar = useCompare().plotIds.length > 0;
  const remaining = useMemo(() => (hasBar ? { ...insets, bottom: 0 } : insets), [hasBar, insets]);
  return (
    <>
      <SafeAreaInsetsContext value={remaining}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
      <CompareBar bottomInset={insets.bottom} />
    </>
  );
};

export default AboveCompareBar;
