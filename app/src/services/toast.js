import Toast from "react-native-toast-message";
import { announceOnIos } from "./screenReader/announceOnIos";

/**
 * Shows a short message. Options: `title`, `icon` (an Ionicons name), `action`
 * (`{label, onPress}`, such as Undo) and `onPress` for the whole toast.
 */
export const showToast = (message, { title, icon, action, onPress } = {}) => {
  Toast.show({
    type: "pill",
    position: "bottom",
    visibilityTime: action || onPress ? 7000 : 4000,
    props: { title, message, icon, action, onPress },
  });
  announceOnIos(title ? `${title}. ${message}` : message);
};
