import { RefreshControl, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CompareTable from "../../components/compare/CompareTable";
import Page from "../../components/page/Page";
import TopBar from "../../components/page/TopBar";
import EmptyState from "../../components/states/EmptyState";
import useLiveRefresh from "../../hooks/catalogue/useLiveRefresh";
import useCompare from "../../hooks/useCompare";
import usePlotWithPlans from "../../hooks/plots/usePlotWithPlans";

const CompareScreen = ({ navigation }) => {
  const { bottom } = useSafeAreaInsets();
  const { plotIds, remove } = useCompare();
  const { refresh, isRefreshing } = useLiveRefresh();
  const columns = [
    usePlotWithPlans(plotIds[0]),
    usePlotWithPlans(plotIds[1]),
    usePlotWithPlans(plotIds[2]),
  ].slice(0, plotIds.length);

  return (
    <Page isWide>
      <TopBar title="Compare" />
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 16 }}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      >
        {columns.length > 0 ? (
          <CompareTable columns={columns} onRemove={remove} />
        ) : (
          <EmptyState
            icon="swap-horizontal"
            title="Nothing to compare yet"
            message="Open a plot and add it with the compare button. You can add up to three."
            action={{
              label: "Search for plots",
              onPress: () => navigation.popTo("Tabs", { screen: "Search" }),
            }}
          />
        )}
      </ScrollView>
    </Page>
  );
};

export default CompareScreen;
