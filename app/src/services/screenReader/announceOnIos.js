import { Platform } from "react-native";
import { announce } from "./announce";

/** For text in a live region, which Android and browsers read out and iOS does not. */
export const announceOnIos = (message) => {
  if (message && Platform.OS === "ios") announce(message);
};
