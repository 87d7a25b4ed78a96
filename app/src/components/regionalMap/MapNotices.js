import { View } from "react-native";
import OfflineBanner from "../page/OfflineBanner";
import Chip from "../ui/Chip";

/** What floats over the top of the map. */
const MapNotices = ({ unseenCount, onShowUnseen, style, onLayout }) => (
  <View
    className="absolute items-center"
    style={style}
    pointerEvents="box-none"
    onLayout={onLayout}
  >
    <OfflineBanner />
    {unseenCount > 0 && (
      <View className="max-w-full px-4 pt-1.5">
        <Chip
          role="button"
          isFloating
          label={`${unseenCount} new since you last looked`}
          icon="arrow-forward"
          onPress={onShowUnseen}
        />
      </View>
    )}
  </View>
);

export default MapNotices;
