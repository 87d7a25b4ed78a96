import { plotPriceLabel } from "@new-homes/domain/plots/plots";
import { View } from "react-native";
import ReleaseLine from "../releases/ReleaseLine";
import Text from "../ui/Text";
import StatusPill from "./StatusPill";

/** A sold plot has no price, so its pill stands alone. */
const PriceAndStatus = ({ plot, variant = "strong", className = "" }) => (
  <View className={`flex-row flex-wrap items-center gap-x-2 ${className}`}>
    {plot.status !== "sold" && (
      <Text variant={variant} className="shrink">
        {plotPriceLabel(plot)}
      </Text>
    )}
    <StatusPill status={plot.status} />
    {plot.releaseAt && <ReleaseLine at={plot.releaseAt} />}
  </View>
);

export default PriceAndStatus;
