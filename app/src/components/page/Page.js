import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import OfflineBanner from "./OfflineBanner";

/**
 * A white screen, clear of the notch, with the offline banner on top. Its content is a centred
 * column unless `isWide`. Screens without prices turn the banner off with `hasBanner={false}`.
 */
const Page = ({ isWide, hasBanner = true, children }) => {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-paper"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {hasBanner && <OfflineBanner />}
      <View className={`w-full flex-1 self-center ${isWide ? "" : "max-w-page"}`}>{children}</View>
    </View>
  );
};

export default Page;
