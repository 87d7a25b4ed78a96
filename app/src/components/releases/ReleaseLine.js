import { View } from "react-native";
import useReleaseWords from "../../hooks/catalogue/useReleaseWords";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Countdown from "./Countdown";

/** A waiting release, in a row or a card. */
const ReleaseLine = ({ at, hasCountdown }) => (
  <View className="mt-1 w-full flex-row gap-1">
    <View className="pt-px">
      <Icon name="time-outline" size={13} tone="soon" />
    </View>
    <View className="flex-1">
      <Text variant="tag" tone="soon">
        {useReleaseWords(at).title}
      </Text>
      {hasCountdown && <Countdown at={at} variant="tag" tone="slate" />}
    </View>
  </View>
);

export default ReleaseLine;
