import { Platform } from "react-native";
import Toast from "react-native-toast-message";
import { announce } from "./announce";

/**
 * Shows a short message. Options: `title`, `icon` (an Ionicons name), `position` ("top" for
 * alerts), `action` (`{label, onPress}`, such as Undo) and `onPress` for the whole toast.
 */
export const showToast = (message, { title, icon, action, onPress, position = "bottom" } = {}) => {
  Toast.show({
    type: "pill",
    position,
    visibilityTime: action || onPress ? 7000 : 4000,
    props: { title, message, icon, action, onPress },
  });
  // Android and browsers read the toast's live region; iOS has no such thing.
  if (Platform.OS === "ios") announce(title ? `${title}. ${message}` : message);
};
