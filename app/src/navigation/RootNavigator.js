import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import AlertListener from "../components/alerts/AlertListener";
import { colours } from "../constants/theme";
import useSession from "../hooks/account/useSession";
import CompareScreen from "../screens/plots/CompareScreen";
import NotFoundScreen from "../screens/NotFoundScreen";
import {
  AlertSettingsScreen,
  ForgotPasswordScreen,
  PrivacyScreen,
  RegisterScreen,
  SignInScreen,
  UpdatesScreen,
} from "./lazyScreens";
import { linking } from "./linking";
import listingScreens from "./listingScreens";
import { navigationRef } from "../services/navigationRef";
import TabNavigator from "./TabNavigator";
import useStackProps from "./useStackProps";

const Stack = createStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.paper, primary: colours.pine },
};

const documentTitle = {
  formatter: (options) => (options?.title ? `${options.title} · New Homes` : "New Homes"),
};

const RootNavigator = () => {
  const { user } = useSession();
  const stackProps = useStackProps();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
    >
      <Stack.Navigator {...stackProps}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {listingScreens(Stack)}
        <Stack.Screen name="Compare" component={CompareScreen} options={{ title: "Compare" }} />
        <Stack.Screen name="Updates" component={UpdatesScreen} options={{ title: "Updates" }} />
        <Stack.Screen
          name="AlertSettings"
          component={AlertSettingsScreen}
          options={{ title: "Alert settings" }}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: "Privacy" }} />
        <Stack.Screen
          name="NotFound"
          component={NotFoundScreen}
          options={{ title: "Page not found" }}
        />
        {/* Signing in drops these from the stack, which returns to wherever they were opened. */}
        {!user && (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: "Sign in" }} />
            <Stack.Screen
              name="Register"
              component={RegisterScreen}
              options={{ title: "Create an account" }}
            />
            <Stack.Screen
              name="ForgotPassword"
              component={ForgotPasswordScreen}
              options={{ title: "Forgotten password" }}
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
      <AlertListener />
    </NavigationContainer>
  );
};

export default RootNavigator;
