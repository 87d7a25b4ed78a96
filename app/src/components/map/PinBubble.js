import { View } from "react-native";
import { colours } from "../../constants/theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const SHADOW = { boxShadow: "0 1px 4px rgba(0, 0, 0, 0.28)" };
const LETTER_WIDTH = 8;
const PADDING = 28;

/** The box for a bubble with this text, or with an icon alone. */
export const bubbleSize = (text = " ") => ({
  width: text.length * LETTER_WIDTH + PADDING,
  height: 36,
});

/** The usual look of a `MapPin`: a short `text` or an `icon` on a colour token. */
const PinBubble = ({ text, icon, tone = "available", children }) => (
  <View
    className={`h-[32px] min-w-[32px] items-center justify-center rounded-full border-2 border-paper ${icon ? "" : "px-[9px]"}`}
    style={[SHADOW, { backgroundColor: colours[tone] }]}
  >
    {icon ? (
      <Icon name={icon} size={16} tone="paper" />
    ) : (
      // Pins keep their size, or they would cover one another. A list always says the same.
      <Text
        variant="tag"
        tone="paper"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: 13, lineHeight: 16 }}
      >
        {text}
      </Text>
    )}
    {children}
  </View>
);

export default PinBubble;
