import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { softShadow, TOAST_CLEARANCE } from "../constants/theme";
import Icon from "./ui/Icon";
import Text from "./ui/Text";
import Touchable from "./ui/Touchable";

const PillToast = ({ isVisible, hide, props: { title, message, icon, action } }) => {
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    // The region outlives each toast, because screen readers hear only changes to it.
    <View
      testID="toast"
      aria-live="polite"
      className="w-full max-w-md px-4"
      pointerEvents="box-none"
    >
      {isVisible && (
        <View className="flex-row items-center rounded-sheet bg-ink pl-5 pr-2" style={softShadow}>
          <View className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2.5 pr-3">
            {icon && <Icon name={icon} tone="paper" />}
            <View className="flex-1">
              {title && (
                <Text variant="strong" tone="paper">
                  {title}
                </Text>
              )}
              <Text variant="label" tone="paper">
                {message}
              </Text>
            </View>
          </View>
          {action && (
            <Touchable className="min-h-11 justify-center px-3" onPress={act}>
              <Text variant="strong" tone="available-wash">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
};

const config = {
  pill: (toast) => <PillToast {...toast} />,
};

const Toasts = () => {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} type="pill" bottomOffset={bottom + TOAST_CLEARANCE} />;
};

export default Toasts;
