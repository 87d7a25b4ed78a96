import { memo } from "react";
import { Platform, View } from "react-native";
import { centreOf, openingView, zoomAbout } from "../../utils/zoomGeometry";
import RoundButton from "../ui/RoundButton";

const STEP = 1.8;

/** Phones pinch and double-tap, so only a browser spends room on the two steps. */
const ZoomButtons = ({ frame, view }) => {
  const zoom = (factor) => view.glideTo(zoomAbout(frame, view.read(), centreOf(frame), factor));
  return (
    <View className="absolute right-3.5" style={{ top: frame.insets.top }}>
      {Platform.OS === "web" && (
        <>
          <RoundButton label="Zoom in" icon="add" onPress={() => zoom(STEP)} />
          <RoundButton label="Zoom out" icon="remove" onPress={() => zoom(1 / STEP)} />
        </>
      )}
      <RoundButton
        label="Show the whole plan"
        icon="scan-outline"
        onPress={() => view.glideTo(openingView(frame, {}))}
      />
    </View>
  );
};

export default memo(ZoomButtons);
