import { View } from "react-native";
import useReleaseWords from "../../hooks/catalogue/useReleaseWords";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Countdown from "./Countdown";

/** A waiting release, at the head of its development or of one of its plots. */
const ReleaseBanner = ({ at, className = "" }) => {
  const { title, note } = useReleaseWords(at);
  return (
    <View
      testID="release-banner"
      accessible
      className={`min-h-14 flex-row items-center gap-3 rounded-picture bg-soon-wash px-4 py-3 ${className}`}
    >
      <Icon name="time-outline" size={24} tone="soon" />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Countdown at={at} variant="heading" tone="soon" />
        {note && (
          <Text variant="caption" tone="soon">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
};

export default ReleaseBanner;
