import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

// Left out, an iPhone that is held sideways turns upright for the modal.
const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

/** Takes a screen reader's focus. Android's Back, Escape and VoiceOver's scrub all close it. */
const SystemModal = ({ label, onClose, isOpaque, children }) => (
  <Modal
    transparent={!isOpaque}
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={ORIENTATIONS}
    aria-label={label}
    onRequestClose={onClose}
  >
    {/* On Android a modal is a window of its own, outside the app's gesture root. */}
    <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={onClose}>
      {children}
    </GestureHandlerRootView>
  </Modal>
);

export default SystemModal;
