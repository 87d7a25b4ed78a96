import { View } from "react-native";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A dark pill that says something about the plots, with one thing to do about it. */
const PlanNote = ({ message, action, onPress }) => (
  <Touchable
    aria-label={`${message}. ${action}`}
    className="min-h-11 max-w-full justify-center self-start"
    onPress={onPress}
  >
    <View className="flex-row items-center gap-3 rounded-2xl bg-ink px-3.5 py-1.5">
      <Text variant="label" tone="paper" className="shrink">
        {message}
      </Text>
      <Text variant="label" tone="available-wash" className="underline">
        {action}
      </Text>
    </View>
  </Touchable>
);

export default PlanNote;
