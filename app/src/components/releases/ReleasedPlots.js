import { fromPriceLabel, summarisePlots } from "@new-homes/domain/catalogue/developments";
import { countOf, dotted } from "@new-homes/domain/formats/words";
import { sortForSearch } from "@new-homes/domain/plots/plotOrder";
import { View } from "react-native";
import useDevelopmentPlots from "../../hooks/plots/useDevelopmentPlots";
import usePlot from "../../hooks/plots/usePlot";
import List from "../lists/List";
import BottomBar from "../page/BottomBar";
import PlotRow from "../plot/PlotRow";
import PlotRowsSkeleton from "../plot/PlotRowsSkeleton";
import EmptyState from "../states/EmptyState";
import LoadFailed from "../states/LoadFailed";
import Button from "../ui/Button";
import Picture from "../ui/Picture";
import Text from "../ui/Text";

const renderPlot = ({ item }) => <PlotRow plot={item} />;
const plotKey = (plot) => plot.id;

const Heading = ({ development, plots }) => {
  const figures = summarisePlots(plots);
  return (
    <View className="gap-3 px-4 pb-1 pt-4">
      {development.imageUrl && (
        <Picture
          url={development.imageUrl}
          size="screen"
          className="aspect-[3/1] rounded-picture"
        />
      )}
      <View>
        <Text variant="title" role="heading" aria-level={2}>
          {countOf(plots.length, "new home")}
        </Text>
        <Text tone="slate">
          {dotted(figures.availableCount > 0 && fromPriceLabel(figures), development.town)}
        </Text>
      </View>
    </View>
  );
};

/** An alert may name plots newer than the device's copy, so one of them is looked for afresh. */
const NoneHeld = ({ plotId, onRetry }) => {
  const { isLoading, error } = usePlot(plotId);
  if (isLoading) return <PlotRowsSkeleton />;
  if (error) return <LoadFailed what="the new homes" onRetry={onRetry} />;
  return <EmptyState icon="home-outline" title="These homes are no longer listed" />;
};

/** The plots that an alert was about, with a way to the whole development. */
const ReleasedPlots = ({ development, plotIds, refresh, isRefreshing, onSeeAll }) => {
  const { plots } = useDevelopmentPlots(development.id);
  const released = sortForSearch(plots.filter(({ id }) => plotIds.includes(id)));
  return (
    <>
      <View className="w-full max-w-page flex-1 self-center">
        <List
          testID="released-plots"
          data={released}
          keyExtractor={plotKey}
          renderItem={renderPlot}
          ListHeaderComponent={
            released.length > 0 ? <Heading development={development} plots={released} /> : null
          }
          ListEmptyComponent={<NoneHeld plotId={plotIds[0]} onRetry={refresh} />}
          refreshing={isRefreshing}
          onRefresh={refresh}
        />
      </View>
      <BottomBar>
        <Button kind="secondary" label="See all plots" onPress={onSeeAll} />
      </BottomBar>
    </>
  );
};

export default ReleasedPlots;
