import { useEffect } from "react";
import { Keyboard, View } from "react-native";
import Pane from "../development/Pane";

/** Keeps the Editor's screens as they were left, but out of everyone's reach unless `isShown`. */
const HeldWork = ({ isShown, children }) => {
  useEffect(() => {
    if (!isShown) Keyboard.dismiss();
  }, [isShown]);
  return (
    <Pane isShown={isShown}>
      {/* A stack's cards set their own `visibility`, which in a browser undoes the Pane's. */}
      <View className={`flex-1 ${isShown ? "" : "web:[content-visibility:hidden]"}`}>
        {children}
      </View>
    </Pane>
  );
};

export default HeldWork;
