import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Scrolls a form so that the field in use, and its error, stay above the keyboard. */
const FormScroll = ({ children, ...props }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView bottomOffset={72} keyboardShouldPersistTaps="handled" {...props}>
      <View
        className="w-full max-w-page gap-4 self-center px-4 pt-2"
        style={{ paddingBottom: bottom + 24 }}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
};

export default FormScroll;
