import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { selectRecentAlerts } from "../../redux/slices/alertsSlice";
import MenuRow from "../lists/MenuRow";
import SectionHeading from "../lists/SectionHeading";
import AlertRow from "./AlertRow";

const MOST_LISTED = 3;

/** The latest alerts, so that one that was swiped away can be found. */
const RecentAlerts = () => {
  const navigation = useNavigation();
  const alerts = useSelector(selectRecentAlerts);
  if (alerts.length === 0) return null;
  return (
    <View testID="recent-alerts">
      <SectionHeading>Recent alerts</SectionHeading>
      {alerts.slice(0, MOST_LISTED).map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {alerts.length > MOST_LISTED && (
        <MenuRow
          icon="list-outline"
          label={`See all ${alerts.length}`}
          onPress={() => navigation.navigate("Updates")}
        />
      )}
    </View>
  );
};

export default RecentAlerts;
