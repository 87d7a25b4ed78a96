import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

// iOS reports "inactive" under a permission dialog, when the app is still on show.
const isOnShow = (state) => state !== "background";

/** react-query cannot see a phone's app state by itself, and would poll in the background. */
export const watchForeground = () => {
  const report = (state) => focusManager.setFocused(isOnShow(state));
  report(AppState.currentState);
  const subscription = AppState.addEventListener("change", report);
  return () => subscription.remove();
};

/** Calls `start` whenever the app is in front, and the function it returns when it leaves. */
export const whileInFront = (start) => {
  let stop = null;
  const follow = (isInFront) => {
    stop?.();
    stop = isInFront ? start() : null;
  };
  follow(focusManager.isFocused());
  const unsubscribe = focusManager.subscribe(follow);
  return () => {
    unsubscribe();
    follow(false);
  };
};
