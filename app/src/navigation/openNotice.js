import { linkOf } from "@new-homes/domain/alerts/notices";
import { CommonActions, StackActions } from "@react-navigation/native";
import { routeOf } from "./linking";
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

const actionFor = (notice) => {
  const { name, params, state } = routeOf(linkOf(notice));
  if (!state) return toScreen(name, params);
  const [tab] = state.routes;
  return CommonActions.navigate(name, { screen: tab.name, params: tab.params }, { pop: true });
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
