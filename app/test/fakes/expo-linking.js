import { Linking } from "react-native";

let heldLink = null;

/** For tests: a link arrives before the app's screens exist. */
export const holdLink = (url) => (heldLink = url);

export const getLinkingURL = () => heldLink;
export const clearInitialURL = () => void (heldLink = null);

// The library hands these on to React Native.
export const addEventListener = (type, handler) => Linking.addEventListener(type, handler);
export const openURL = (url) => Linking.openURL(url);
