import { Platform } from "react-native";

/** Has a browser move a view without painting it again. Phones do that anyway. */
export const OWN_LAYER = Platform.select({ web: { willChange: "transform" }, default: {} });
