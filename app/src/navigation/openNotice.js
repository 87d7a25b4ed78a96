import { CommonActions, StackActions } from "@react-navigation/native";
import { navigationRef } from "./navigationRef";

/** Pushed, so that Back returns to whatever the alert interrupted, typed text included. */
const toScreen = (name, params = {}) => {
  const { name: currentName, params: current } = navigationRef.getCurrentRoute();
  const isThere =
    currentName === name &&
    !current?.tab &&
    Object.entries(params).every(([key, value]) => current[key] === value);
  return isThere ? null : StackActions.push(name, params);
};

const actionFor = ({ kind, developmentId, plotId, alertIds }) => {
  if (alertIds?.length > 1) return toScreen("Updates");
  if (plotId) return toScreen("Plot", { plotId });
  if (kind === "saved_plot") {
    return CommonActions.navigate("Tabs", { screen: "Favourites" }, { pop: true });
  }
  return toScreen("Development", { developmentId });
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
