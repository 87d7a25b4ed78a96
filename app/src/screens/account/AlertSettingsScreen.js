import AlertSettings from "../../components/alerts/AlertSettings";
import FormScroll from "../../components/form/FormScroll";
import Page from "../../components/page/Page";
import TopBar from "../../components/page/TopBar";

/** Account's alert choices on their own, so that Back returns to the bell that opened them. */
const AlertSettingsScreen = () => (
  <Page>
    <TopBar title="Alert settings" />
    <FormScroll>
      <AlertSettings />
    </FormScroll>
  </Page>
);

export default AlertSettingsScreen;
