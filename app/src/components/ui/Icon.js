// By its own path: the package's index would bundle every icon font.
import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { View } from "react-native";
import { colours } from "../../constants/theme";

/** Decoration only: the control around an icon carries the name. */
const Icon = ({ name, size = 22, tone = "ink" }) => (
  // The box holds the icon's place while its font loads.
  <View aria-hidden style={{ width: size, height: size }}>
    <Ionicons name={name} size={size} color={colours[tone]} style={{ lineHeight: size }} />
  </View>
);

export default memo(Icon);
