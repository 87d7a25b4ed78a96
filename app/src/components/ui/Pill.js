import { memo } from "react";
import { View } from "react-native";
import { colours } from "../../constants/theme";
import Icon from "./Icon";
import Text from "./Text";

/** A small label. A status `tone` lies on its pale wash; any other tone is solid, with white text. */
const Pill = ({ label, icon, tone = "ink", className = "" }) => {
  const wash = colours[`${tone}-wash`];
  const textTone = wash ? tone : "paper";
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${className}`}
      style={{ backgroundColor: wash ?? colours[tone] }}
    >
      {icon && <Icon name={icon} size={12} tone={textTone} />}
      <Text variant="tag" tone={textTone} className="shrink">
        {label}
      </Text>
    </View>
  );
};

export default memo(Pill);
