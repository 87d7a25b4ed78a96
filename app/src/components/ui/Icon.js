// By its own path: the package's index would bundle every icon font.
import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { colours } from "../../constants/theme";
import BareView from "./bare/BareView";

/** Decoration only: the control around an icon carries the name. */
const Icon = ({ name, size = 22, tone = "ink" }) => (
  // The box holds the icon's place while its font loads.
  <BareView aria-hidden style={{ width: size, height: size }}>
    <Ionicons name={name} size={size} color={colours[tone]} style={{ lineHeight: size }} />
  </BareView>
);

export default memo(Icon);
