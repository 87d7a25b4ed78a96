import { View } from "react-native";
import { softShadow } from "../../constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * A white 40-point disc inside a 44-point target. `isFlat` leaves only the icon, for rows, and
 * `isFilled` turns the disc green, for something that is switched on.
 */
const RoundButton = ({ label, icon, tone, isFlat, isFilled, className = "", ...props }) => (
  <Touchable
    aria-label={label}
    className={`h-[44px] w-[44px] items-center justify-center rounded-full ${className}`}
    {...props}
  >
    <View
      className={`h-[40px] w-[40px] items-center justify-center rounded-full ${isFlat ? "" : isFilled ? "bg-pine" : "bg-paper"}`}
      style={isFlat ? undefined : softShadow}
    >
      <Icon name={icon} tone={isFilled ? "paper" : tone} />
    </View>
  </Touchable>
);

export default RoundButton;
