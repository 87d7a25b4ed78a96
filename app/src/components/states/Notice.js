import { useEffect } from "react";
import { View } from "react-native";
import { colours } from "../../constants/theme";
import { announceOnIos } from "../../services/screenReader/announceOnIos";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

/** A message in a pale box. `tone` is a status colour token; `children` go under the text. */
const Notice = ({ icon, title, message, tone = "reserved", children }) => {
  useEffect(() => announceOnIos(title ? `${title}. ${message}` : message), [title, message]);
  return (
    <View
      className="flex-row gap-3 rounded-2xl p-4"
      style={{ backgroundColor: colours[`${tone}-wash`] }}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-1">
        <View accessible role="alert" aria-live="polite" className="gap-1">
          {title && <Text variant="strong">{title}</Text>}
          <Text>{message}</Text>
        </View>
        {children}
      </View>
    </View>
  );
};

export default Notice;
