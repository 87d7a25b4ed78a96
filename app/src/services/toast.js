import Toast from "react-native-toast-message";
import { announceOnIos } from "./screenReader/announceOnIos";

/** Shows a short message. `icon` is an Ionicons name, and `action` a `{label, onPress}` such as Undo. */
export const showToast = (message, { title, icon, action } = {}) => {
  Toast.show({
    type: "pill",
    position: "bottom",
    visibilityTime: action ? 7000 : 4000,
    props: { title, message, icon, action },
  });
  announceOnIos(title ? `${title}. ${message}` : message);
};
