import { formatPrice } from "@new-homes/domain/formats/money";
import { plotPriceLabel, plotTitle, speakPlotChange } from "@new-homes/domain/plots/plots";
import { formatDay, ukDay } from "@new-homes/domain/formats/ukTime";
import { View } from "react-native";
import useAnnounceChange from "../../hooks/screenReader/useAnnounceChange";
import useConnection from "../../hooks/useConnection";
import useNow from "../../hooks/useNow";
import ReleaseBanner from "../releases/ReleaseBanner";
import Text from "../ui/Text";
import StatusPill from "./StatusPill";

const LiveMark = () =>
  useConnection().isLive && (
    <View
      accessible
      aria-label="Live price"
      role="status"
      className="flex-row items-center gap-1.5"
    >
      <View className="h-2 w-2 rounded-full bg-leaf" />
      <Text variant="caption" tone="available">
        Live
      </Text>
    </View>
  );

const PlotHeading = ({ plot, development }) => {
  const now = useNow();
  const price = plotPriceLabel(plot);
  useAnnounceChange(speakPlotChange(plot));
  return (
    <View>
      <Text level={1}>{plotTitle(plot)}</Text>
      {development && <Text tone="slate">{`${development.name}, ${development.town}`}</Text>}
      <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title" className="shrink" style={{ fontWeight: 600 }}>
          {price}
        </Text>
        {plot.status !== "sold" && <StatusPill status={plot.status} />}
      </View>
      {plot.wasPriceGbp > 0 && (
        <Text variant="note">
          {`was ${formatPrice(plot.wasPriceGbp)} · reduced on ${formatDay(ukDay(plot.reducedAt), now)}`}
        </Text>
      )}
      <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="note" className="shrink">
          {plot.completionNote}
        </Text>
        <LiveMark />
      </View>
      {plot.releaseAt && <ReleaseBanner at={plot.releaseAt} className="mt-3" />}
    </View>
  );
};

export default PlotHeading;
