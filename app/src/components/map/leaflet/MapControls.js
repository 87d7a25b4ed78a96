import { View } from "react-native";
import RoundButton from "../../ui/RoundButton";
import Text from "../../ui/Text";

/** What Google's map brings with it on a phone: a way to zoom, and the credit for its data. */
const MapControls = ({ insets, onZoom }) => (
  <View className="pointer-events-none absolute" style={insets}>
    <View className="pointer-events-auto absolute bottom-[18px] left-3.5 flex-row">
      <RoundButton label="Zoom in" icon="add" onPress={() => onZoom(1)} />
      <RoundButton label="Zoom out" icon="remove" onPress={() => onZoom(-1)} />
    </View>
    <Text
      tone="sold"
      className="absolute bottom-0.5 left-4 rounded-full bg-white/80 px-1.5"
      style={{ fontSize: 10, lineHeight: 14 }}
    >
      Natural Earth · GeoNames (CC BY 4.0)
    </Text>
  </View>
);

export default MapControls;
