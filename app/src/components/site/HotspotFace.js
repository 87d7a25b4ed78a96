import { memo } from "react";
import { View } from "react-native";
import { BADGE_SIZE, badgeWidth, DOT_SIZE } from "../../utils/hotspots";
import Text from "../ui/Text";
import StatusShape from "./StatusShape";

const SELECTED_SCALE = 1.4;

/** `look` is "dot", "badge" or "selected". Apart from Hotspot, so that dimming redraws no shape. */
const HotspotFace = ({ status, plotNumber, look }) => {
  if (look === "dot") return <StatusShape status={status} width={DOT_SIZE} rim={1.5} />;
  const scale = look === "selected" ? SELECTED_SCALE : 1;
  return (
    <>
      <View className="absolute">
        <StatusShape
          status={status}
          width={badgeWidth(plotNumber) * scale}
          height={BADGE_SIZE * scale}
          rim={2 * scale}
        />
      </View>
      {/* The badge cannot grow with the system's text size. The list of plots does. */}
      <Text
        variant="tag"
        tone="paper"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: 12 * scale, lineHeight: 16 * scale }}
      >
        {plotNumber}
      </Text>
    </>
  );
};

export default memo(HotspotFace);
