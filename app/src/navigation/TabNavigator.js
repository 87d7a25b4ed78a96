import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSelector } from "react-redux";
import useUnlistedChoices from "../hooks/alerts/useUnlistedChoices";
import useNewRequestCount from "../hooks/editor/useNewRequestCount";
import useChangedCount from "../hooks/favourites/useChangedCount";
import { selectEditorId } from "../redux/slices/sessionSlice";
import EditorTabScreen from "../screens/EditorTabScreen";
import FavouritesScreen from "../screens/FavouritesScreen";
import MapScreen from "../screens/finding/MapScreen";
import SearchScreen from "../screens/finding/SearchScreen";
import { AccountScreen, EditorNavigator } from "./lazyScreens";
import { screenLayout } from "./screenLayout";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const EditorTab = ({ navigation }) => (
  <EditorTabScreen navigation={navigation}>
    <EditorNavigator />
  </EditorTabScreen>
);

const TabNavigator = () => {
  const changedCount = useChangedCount();
  const newRequestCount = useNewRequestCount();
  const { isSilent } = useUnlistedChoices();
  const editorId = useSelector(selectEditorId);
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({ title: route.name, headerShown: false, isListed: true })}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} options={{ icon: "map" }} />
      <Tabs.Screen name="Search" component={SearchScreen} options={{ icon: "search" }} />
      <Tabs.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={{ icon: "heart", tabBarBadge: changedCount, badgeMeaning: "changed" }}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={{
          icon: "person-circle",
          tabBarBadge: Number(isSilent),
          badgeMeaning: "notice about alerts",
        }}
      />
      {/* Always a route, so that a link to it can lead a guest through sign-in. */}
      <Tabs.Screen
        name="Editor"
        component={EditorTab}
        options={{
          icon: "create",
          isListed: editorId !== null,
          tabBarBadge: newRequestCount,
          badgeMeaning: "new",
        }}
      />
    </Tabs.Navigator>
  );
};

export default TabNavigator;
