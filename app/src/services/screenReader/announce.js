import { AccessibilityInfo } from "react-native";

/** Says something to screen reader users, after whatever they are hearing now. */
export const announce = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
