import { PLOT_STATUS_LABELS } from "@new-homes/domain/plots/plotStatus";
import { memo } from "react";
import { View } from "react-native";
import { softShadow } from "../../../constants/theme";
import Text from "../../ui/Text";
import StatusShape from "./StatusShape";

const STATUSES = ["available", "reserved", "sold", "coming_soon"];

const Legend = () => (
  <View
    testID="legend"
    className="flex-row flex-wrap gap-x-1.5 self-start rounded-2xl bg-paper px-1.5 min-[360px]:gap-x-3 min-[360px]:px-3 py-1.5"
    style={softShadow}
  >
    {STATUSES.map((status) => (
      <View key={status} className="flex-row items-center gap-1">
        <StatusShape status={status} />
        <Text variant="tag" style={{ fontSize: 11 }}>
          {PLOT_STATUS_LABELS[status]}
        </Text>
      </View>
    ))}
  </View>
);

export default memo(Legend);
