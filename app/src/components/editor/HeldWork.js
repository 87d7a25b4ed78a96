import { useEffect } from "react";
import { Keyboard, Platform, View } from "react-native";
import Pane from "../development/Pane";

// A stack's cards set their own `visibility`, which in a browser undoes the Pane's.
const HIDDEN = Platform.select({ web: { contentVisibility: "hidden" } });

/** Keeps the Editor's screens as they were left, but out of everyone's reach unless `isShown`. */
const HeldWork = ({ isShown, children }) => {
  useEffect(() => {
    if (!isShown) Keyboard.dismiss();
  }, [isShown]);
  return (
    <Pane isShown={isShown}>
      <View className="flex-1" style={isShown ? undefined : HIDDEN}>
        {children}
      </View>
    </Pane>
  );
};

export default HeldWork;
