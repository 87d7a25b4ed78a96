import { View } from "react-native";
import { softShadow } from "../../constants/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A pill that fills when chosen. Its `role` is "checkbox", "radio", or "button" when it opens or
 * removes something. `isFloating` suits one that lies over a map or picture.
 */
const Chip = ({ label, isChosen = false, icon, isFloating, role = "checkbox", ...props }) => {
  const tone = isChosen ? "paper" : "ink";
  const idle = isFloating ? "bg-paper" : "bg-mist";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isChosen}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full"
      {...props}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-4 py-1 ${isChosen ? "bg-pine" : idle}`}
        style={isFloating ? softShadow : undefined}
      >
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
};

export default Chip;
