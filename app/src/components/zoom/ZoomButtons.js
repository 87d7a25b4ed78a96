import { Platform, View } from "react-native";
import RoundButton from "../ui/RoundButton";

const STEP = 1.8;

/** Phones pinch and double-tap, so only a browser spends room on the two steps. */
const ZoomButtons = ({ top, onZoom, onReset }) => (
  <View className="absolute right-3.5" style={{ top }}>
    {Platform.OS === "web" && (
      <>
        <RoundButton label="Zoom in" icon="add" onPress={() => onZoom(STEP)} />
        <RoundButton label="Zoom out" icon="remove" onPress={() => onZoom(1 / STEP)} />
      </>
    )}
    <RoundButton label="Show the whole plan" icon="scan-outline" onPress={onReset} />
  </View>
);

export default ZoomButtons;
