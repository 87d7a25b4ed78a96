import { useSafeAreaInsets } from "react-native-safe-area-context";
import PlotRow from "../plot/PlotRow";
import EmptyState from "../states/EmptyState";
import List from "../lists/List";

const renderPlot = ({ item }) => <PlotRow plot={item} />;

const SitePlotList = ({ plots, onClearFilters, onRefresh, isRefreshing }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <List
      data={plots}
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
