import { useState } from "react";
import { View } from "react-native";
import EditorPage from "../../components/editor/EditorPage";
import ChipGroup from "../../components/ui/ChipGroup";
import Pending from "../../components/editor/Pending";
import RequestCard from "../../components/editor/RequestCard";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/states/EmptyState";
import List from "../../components/lists/List";
import { useInbox } from "../../hooks/editor/useInbox";
import { REQUEST_LABELS } from "../../services/editor/labels";

const InboxScreen = () => {
  const [state, setState] = useState(null);
  const { query, requests, newCount, loadMore, refresh, isRefreshing } = useInbox(state);
  const labels = { ...REQUEST_LABELS, ...(newCount > 0 && { new: `New (${newCount})` }) };

  const empty = requests ? (
    <EmptyState
      icon="mail-open-outline"
      title={state ? `No ${state} requests` : "No requests yet"}
      message="Requests to view your developments arrive here."
    />
  ) : (
    <Pending query={query} what="the requests" />
  );

  // Older requests load by themselves. The button is for when that has failed.
  const more = query.hasNextPage && (
    <Button
      kind="plain"
      label="Show older requests"
      isBusy={query.isFetchingNextPage}
      onPress={loadMore}
    />
  );

  return (
    <EditorPage title="Viewing requests">
      <View className="px-4">
        <ChipGroup
          label="Show"
          noneLabel="All"
          options={Object.entries(labels)}
          value={state}
          onChange={setState}
        />
      </View>
      <List
        key={state}
        data={requests ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RequestCard request={item} />}
        onEndReached={loadMore}
        onRefresh={refresh}
        refreshing={isRefreshing}
        ListEmptyComponent={empty}
        ListFooterComponent={more || null}
      />
    </EditorPage>
  );
};

export default InboxScreen;
