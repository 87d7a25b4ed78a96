import Page from "../components/page/Page";
import TopBar from "../components/page/TopBar";
import EmptyState from "../components/states/EmptyState";

const NotFoundScreen = ({ navigation }) => (
  <Page hasBanner={false}>
    <TopBar />
    <EmptyState
      icon="compass-outline"
      title="We can’t find that page"
      message="The link may be incomplete or out of date."
      action={{
        label: "Explore the map",
        onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
      }}
    />
  </Page>
);

export default NotFoundScreen;
