import "./global.css";
import "./src/services/platformSetup";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "./src/components/ErrorBoundary";
import Toasts from "./src/components/Toasts";
import ConfirmProvider from "./src/modals/ConfirmProvider";
import DataProvider from "./src/contexts/DataProvider";
import RootNavigator from "./src/navigation/RootNavigator";

const App = () => (
  <GestureHandlerRootView style={{ flex: 1 }}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <ErrorBoundary>
          <DataProvider>
            <ConfirmProvider>
              <RootNavigator />
            </ConfirmProvider>
          </DataProvider>
        </ErrorBoundary>
        <Toasts />
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
