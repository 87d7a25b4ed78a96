import { Platform, StyleSheet } from "react-native";

/** Has a browser move a view without painting it again. Phones do that anyway. */
export const OWN_LAYER = Platform.select({ web: { willChange: "transform" }, default: {} });

/** Lets touches through between a view's children. A browser gets this only from a style sheet. */
export const SEE_THROUGH = StyleSheet.create({ view: { pointerEvents: "box-none" } }).view;
