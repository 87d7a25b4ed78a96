import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import PlotRow from "../plot/PlotRow";
import EmptyState from "../states/EmptyState";
import List from "../lists/List";

const renderPlot = ({ item }) => <PlotRow plot={item} />;

/** It opens at `plotId`, as the plan does. */
const SitePlotList = ({ plots, plotId, onClearFilters, onRefresh, isRefreshing }) => {
  const { bottom } = useSafeAreaInsets();
  const [openingIndex] = useState(() => plots.findIndex((plot) => plot.id === plotId));
  return (
    <List
      data={plots}
      initialScrollIndex={openingIndex > 0 ? openingIndex : undefined}
      renderItem={renderPlot}
      keyExtractor={(plot) => plot.id}
      contentContainerStyle={{ paddingBottom: bottom }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      ListEmptyComponent={
        <EmptyState
          icon="options-outline"
          title="No plots match"
          message="Try fewer filters."
          action={{ label: "Clear filters", onPress: onClearFilters }}
        />
      }
    />
  );
};

export default SitePlotList;
