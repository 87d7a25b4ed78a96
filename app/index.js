import { registerRootComponent } from "expo";
import App from "./App";
import "./src/services/alerts/backgroundTask";

// The system can start the app for the background task alone. Until React renders this, a phone
// loads no screen and none of the libraries that draw one.
const Root = () => <App />;

registerRootComponent(Root);
