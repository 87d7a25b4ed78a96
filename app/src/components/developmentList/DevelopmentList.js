import { isNewRelease } from "@new-homes/domain/catalogue/developments";
import { formatMiles } from "@new-homes/domain/formats/distance";
import { useEffect, useMemo, useRef } from "react";
import { View } from "react-native";
import useNow from "../../hooks/useNow";
import AlertPrompt from "../alerts/AlertPrompt";
import PlotRowsSkeleton from "../plot/PlotRowsSkeleton";
import EmptyState from "../states/EmptyState";
import List from "../lists/List";
import LoadFailed from "../states/LoadFailed";
import DevelopmentRow from "./DevelopmentRow";
import ListHeading from "./ListHeading";
import { nearestFirst } from "./nearest";

const newestFirst = (developments) =>
  developments
    .map((development) => ({ development }))
    .sort((a, b) => Date.parse(b.development.releasedAt) - Date.parse(a.development.releasedAt));

const NoRows = ({ isLoading, error, refresh, isRefreshing }) => {
  if (isLoading) return <PlotRowsSkeleton />;
  if (error) return <LoadFailed what="developments" onRetry={refresh} isRetrying={isRefreshing} />;
  return (
    <EmptyState
      icon="home-outline"
      title="No developments yet"
      message="New ones appear here the moment they are released."
    />
  );
};

/**
 * Nearest first from `centre`, or newest first when there is none. `nearMe` says whether that is
 * where the buyer stands, and each search for them starts the list from its top. `as` draws the rows.
 */
const DevelopmentList = ({
  catalogue,
  centre,
  nearMe,
  unseen,
  onOpen,
  hasPullToRefresh,
  spaceBelow = 0,
  as: Rows = List,
  ...listProps
}) => {
  const { developments, refresh, isRefreshing } = catalogue;
  const list = useRef(null);
  const now = useNow();
  const rows = useMemo(
    () => (centre ? nearestFirst(developments, centre) : newestFirst(developments)),
    [developments, centre],
  );

  const firstId = rows[0]?.development.id;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstId, nearMe.searchCount]);

  const order = centre ? "nearest first" : "newest first";
  const origin = centre === nearMe.position ? "you" : "the map’s centre";

  return (
    <Rows
      {...listProps}
      {...(hasPullToRefresh && { onRefresh: refresh, refreshing: isRefreshing })}
      ref={list}
      testID="development-list"
      data={rows}
      keyExtractor={({ development }) => development.id}
      renderItem={({ item: { development, metres } }) => (
        <DevelopmentRow
          development={development}
          distance={centre && `${formatMiles(metres)} from ${origin}`}
          isNew={isNewRelease(development, now)}
          isUnseen={unseen.includes(development)}
          onOpen={onOpen}
        />
      )}
      ListHeaderComponent={
        rows.length > 0 ? <ListHeading count={rows.length} order={order} /> : null
      }
      ListEmptyComponent={<NoRows {...catalogue} />}
      ListFooterComponent={
        <View className="px-4 pt-3" style={{ paddingBottom: 16 + spaceBelow }}>
          {!catalogue.isLoading && !catalogue.error && <AlertPrompt />}
        </View>
      }
    />
  );
};

export default DevelopmentList;
