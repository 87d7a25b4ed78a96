import { linkOf } from "@new-homes/domain/alerts/notices";
import { StackActions, useLinkBuilder } from "@react-navigation/native";
import { useCallback } from "react";
import { navigationRef } from "../../services/navigationRef";

const isShowing = ({ name, params }) => {
  const { name: currentName, params: current } = navigationRef.getCurrentRoute();
  return (
    currentName === name &&
    !current?.tab &&
    Object.entries(params).every(([key, value]) => current[key] === value)
  );
};

/** A screen is pushed, so that Back returns to whatever the alert interrupted, typed text included. */
const follow = (action) => {
  const { name, params } = action.payload;
  // An editor's preview has screens of the same names, and would take the push for itself.
  const target = navigationRef.getRootState().key;
  if (name === "Tabs") navigationRef.dispatch(action);
  else if (!isShowing(action.payload)) {
    navigationRef.dispatch({ ...StackActions.push(name, params), target });
  }
};

/** A tap that launches the app can come before the navigator. */
const whenReady = (move) => {
  if (navigationRef.isReady()) return move();
  const unsubscribe = navigationRef.addListener("ready", () => {
    unsubscribe();
    whenReady(move);
  });
};

/** Gives the function that goes to what a notice is about. */
const useOpenNotice = () => {
  const { buildAction } = useLinkBuilder();
  return useCallback(
    (notice) => whenReady(() => follow(buildAction(linkOf(notice)))),
    [buildAction],
  );
};

export default useOpenNotice;
