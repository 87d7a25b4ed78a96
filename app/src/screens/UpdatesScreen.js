import { iconOf } from "@new-homes/domain/alerts/notices";
import { formatMoment } from "@new-homes/domain/formats/ukTime";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import List from "../components/lists/List";
import MenuRow from "../components/lists/MenuRow";
import Page from "../components/page/Page";
import TopBar from "../components/page/TopBar";
import EmptyState from "../components/states/EmptyState";
import useOpenNotice from "../hooks/alerts/useOpenNotice";
import useNow from "../hooks/useNow";
import { selectSummarised } from "../redux/slices/alertsSlice";

/** Each alert that a summary stood for, with its time, since a price in one may have moved on. */
const UpdatesScreen = () => {
  const alerts = useSelector(selectSummarised);
  const now = useNow();
  const openNotice = useOpenNotice();
  const { bottom } = useSafeAreaInsets();
  const renderItem = ({ item: alert }) => (
    <MenuRow
      icon={`${iconOf(alert)}-outline`}
      label={alert.title}
      detail={`${alert.body}\nAs of ${formatMoment(alert.collectedAt, now)}`}
      onPress={() => openNotice(alert)}
    />
  );
  return (
    <Page>
      <TopBar title="Updates" />
      {alerts.length === 0 ? (
        <EmptyState
          icon="notifications-outline"
          title="No updates to catch up on"
          message="When several alerts arrive at once, they are listed here."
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
