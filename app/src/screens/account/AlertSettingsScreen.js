import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AlertSettings from "../../components/alerts/AlertSettings";
import Page from "../../components/page/Page";
import TopBar from "../../components/page/TopBar";

/** Account's alert choices on their own, so that Back returns to the bell that opened them. */
const AlertSettingsScreen = () => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <TopBar title="Alert settings" />
      <ScrollView contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 24 }}>
        <AlertSettings />
      </ScrollView>
    </Page>
  );
};

export default AlertSettingsScreen;
