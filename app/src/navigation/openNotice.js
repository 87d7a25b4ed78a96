import { CommonActions, StackActions } from "@react-navigation/native";
import { navigationRef } from "./navigationRef";

const toTab = (screen) => CommonActions.navigate("Tabs", { screen }, { pop: true });

/** Pushed, so that Back returns to whatever the alert interrupted, typed text included. */
const toScreen = (name, key, id) => {
  const current = navigationRef.getCurrentRoute();
  const isThere = current.name === name && current.params[key] === id && !current.params.tab;
  return isThere ? null : StackActions.push(name, { [key]: id });
};

const actionFor = ({ kind, developmentId, plotId }) => {
  if (plotId) return toScreen("Plot", "plotId", plotId);
  if (kind === "saved_plot") return toTab("Favourites");
  return developmentId ? toScreen("Development", "developmentId", developmentId) : toTab("Map");
};

/** Goes to what a notice is about. A tap that launches the app can come before the navigator. */
export const openNotice = (notice) => {
  if (navigationRef.isReady()) {
    const action = actionFor(notice);
    if (action) navigationRef.dispatch(action);
    return;
  }
  const unsubscribe = navigationRef.addListener("ready", () => {
    unsubscribe();
    openNotice(notice);
  });
};
