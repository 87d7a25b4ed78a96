import { useState } from "react";
import { View } from "react-native";
import Icon from "../../ui/Icon";
import Text from "../../ui/Text";
import Touchable from "../../ui/Touchable";

/** A part of a form that is seldom needed, and closed until it is pressed or `mustShow`. */
const Disclosure = ({ title, mustShow, children }) => {
  const [isOpen, setIsOpen] = useState(false);
  if (mustShow && !isOpen) setIsOpen(true);
  return (
    <View className="gap-4 border-t border-hairline pt-2">
      <Touchable
        aria-expanded={isOpen}
        className="min-h-11 flex-row items-center justify-between gap-2"
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} tone="slate" />
      </Touchable>
      {isOpen && children}
    </View>
  );
};

export default Disclosure;
