import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import AlertRow from "../components/alerts/AlertRow";
import List from "../components/lists/List";
import Page from "../components/page/Page";
import TopBar from "../components/page/TopBar";
import EmptyState from "../components/states/EmptyState";
import { selectRecentAlerts } from "../redux/slices/alertsSlice";

const renderItem = ({ item }) => <AlertRow alert={item} />;

/** Every recent alert. A summary opens it. */
const UpdatesScreen = () => {
  const alerts = useSelector(selectRecentAlerts);
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <TopBar title="Updates" />
      {alerts.length === 0 ? (
        <EmptyState
          icon="notifications-outline"
          title="No updates to catch up on"
          message="Your recent alerts are listed here."
        />
      ) : (
        <List
          data={alerts}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 24 }}
        />
      )}
    </Page>
  );
};

export default UpdatesScreen;
