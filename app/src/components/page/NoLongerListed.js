import { useNavigation } from "@react-navigation/native";
import EmptyState from "../states/EmptyState";

/** Stands in for a withdrawn plot or development, so that its old price is never shown. */
const NoLongerListed = ({ what }) => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="home-outline"
      title="No longer listed"
      message={`This ${what} is not on sale at the moment.`}
      action={{
        label: "Explore the map",
        onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
      }}
    />
  );
};

export default NoLongerListed;
