import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import useChangedCount from "../hooks/favourites/useChangedCount";
import useSession from "../hooks/useSession";
import FavouritesScreen from "../screens/FavouritesScreen";
import MapScreen from "../screens/MapScreen";
import SearchScreen from "../screens/SearchScreen";
import { AccountScreen, EditorNavigator } from "./lazyScreens";
import { screenLayout } from "./screenLayout";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const TabNavigator = () => {
  const changedCount = useChangedCount();
  const { isEditor } = useSession();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} options={{ title: "Map", icon: "map" }} />
      <Tabs.Screen
        name="Search"
        component={SearchScreen}
        options={{ title: "Search", icon: "search" }}
      />
      <Tabs.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={{ title: "Favourites", icon: "heart", tabBarBadge: changedCount }}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: "Account", icon: "person-circle" }}
      />
      {isEditor && (
        <Tabs.Screen
          name="Editor"
          component={EditorNavigator}
          options={{ title: "Editor", icon: "create" }}
        />
      )}
    </Tabs.Navigator>
  );
};

export default TabNavigator;
