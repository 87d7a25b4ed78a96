import { View } from "react-native";
import useAbout from "../../hooks/useAbout";
import OfflineBanner from "../page/OfflineBanner";
import Chip from "../ui/Chip";
import Pill from "../ui/Pill";

/** What floats over the top of the map. */
const MapNotices = ({ unseenCount, onShowUnseen, style }) => {
  const { isSample } = useAbout();
  return (
    <View className="absolute items-start" style={[style, { pointerEvents: "box-none" }]}>
      <OfflineBanner />
      <View className="items-start gap-1 px-4 pt-3" style={{ pointerEvents: "box-none" }}>
        {isSample && <Pill label="Sample data" tone="sold" />}
        {unseenCount > 0 && (
          <Chip
            role="button"
            isFloating
            label={`${unseenCount} new since you last looked`}
            icon="arrow-forward"
            onPress={onShowUnseen}
          />
        )}
      </View>
    </View>
  );
};

export default MapNotices;
