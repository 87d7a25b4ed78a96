import { memo } from "react";
import { Platform, View } from "react-native";
import { centreOf, viewShowing, zoomAbout } from "./zoomGeometry";
import RoundButton from "../ui/RoundButton";

const STEP = 1.8;

/** Phones pinch and double-tap, so only a browser spends room on the two steps. */
const ZoomButtons = ({ frame, view }) => {
  const zoom = (factor) => view.glideTo(zoomAbout(frame, view.read(), centreOf(frame), factor));
  const { top } = frame.insets;
  // With the top edge to themselves they make a row, which covers less of a floor plan.
  return (
    <View className={`absolute right-3.5 ${top === 0 ? "flex-row" : ""}`} style={{ top }}>
      {Platform.OS === "web" && (
        <>
          <RoundButton label="Zoom in" icon="add" onPress={() => zoom(STEP)} />
          <RoundButton label="Zoom out" icon="remove" onPress={() => zoom(1 / STEP)} />
        </>
      )}
      <RoundButton
        label="Show the whole plan"
        icon="scan-outline"
        onPress={() => view.glideTo(viewShowing(frame, []))}
      />
    </View>
  );
};

export default memo(ZoomButtons);
