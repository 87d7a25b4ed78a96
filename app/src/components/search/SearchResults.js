import { NO_FILTERS } from "@new-homes/domain/plots/plotFilters";
import { useScrollToTop } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useRef } from "react";
import useLiveRefresh from "../../hooks/catalogue/useLiveRefresh";
import useGrowingRows from "../../hooks/search/useGrowingRows";
import PlotRow from "../plot/PlotRow";
import PlotRowsSkeleton from "../plot/PlotRowsSkeleton";
import EmptyState from "../states/EmptyState";
import List from "../lists/List";
import LoadFailed from "../states/LoadFailed";

// A change of filter redraws every row that the list holds, so it holds few beyond those in view.
const DRAW_AHEAD = 150;
const SPARE_ROWS = 4;
const SCREENS_AHEAD = 5;

const NoRows = ({ search: { isLoading, error, plots, setFilters }, refresh, isRefreshing }) => {
  if (isLoading) return <PlotRowsSkeleton />;
  if (error) return <LoadFailed what="the plots" onRetry={refresh} isRetrying={isRefreshing} />;
  return plots.length > 0 ? (
    <EmptyState
      icon="search-outline"
      title="No plots match"
      message="Try another town or a wider price range."
      action={{ label: "Clear filters", onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      icon="home-outline"
      title="No plots yet"
      message="They appear here the moment a development is released."
    />
  );
};

const placeOf = (development) => development && `${development.name}, ${development.town}`;

const SearchResults = ({ search }) => {
  const { matches, filters, developmentsById } = search;
  const live = useLiveRefresh();
  const list = useRef(null);
  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const { rows, grow } = useGrowingRows(matches, filters);
  const renderRow = useCallback(
    ({ item: plot }) => (
      <PlotRow plot={plot} place={placeOf(developmentsById.get(plot.developmentId))} />
    ),
    [developmentsById],
  );

  return (
    <List
      ref={list}
      testID="search-results"
      data={rows}
      drawDistance={DRAW_AHEAD}
      maxItemsInRecyclePool={SPARE_ROWS}
      keyExtractor={(plot) => plot.id}
      renderItem={renderRow}
      onEndReached={grow}
      onEndReachedThreshold={SCREENS_AHEAD}
      ListEmptyComponent={<NoRows search={search} {...live} />}
      onRefresh={live.refresh}
      refreshing={live.isRefreshing}
    />
  );
};

export default SearchResults;
