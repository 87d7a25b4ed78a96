import { registerRootComponent } from "expo";
import App from "./App";
// The system can start the app for this task alone, so it is defined before any screen.
import "./src/services/push/backgroundTask";

registerRootComponent(App);
