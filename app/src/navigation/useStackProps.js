import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { screenLayout } from "./screenLayout";

const IS_PHONE = Platform.OS !== "web";

/** For a screen with a plan or map to drag. iOS's back swipe would take any drag within 50 points. */
export const NARROW_BACK_SWIPE = { gestureResponseDistance: 16 };

/**
 * What every stack shares. No screen behind another may get `display: none`, under which a
 * FlashList measures nothing and loses its place. A browser's stack does that to detached screens,
 * and a phone's when there is no animation.
 */
const useStackProps = () => ({
  screenLayout,
  screenOptions: {
    headerShown: false,
    detachPreviousScreen: IS_PHONE,
    // Without it a browser scrolls the whole page, and fixed bars with it.
    cardStyle: { flex: 1 },
    ...(useReducedMotion() && IS_PHONE && { animation: "fade" }),
  },
});

export default useStackProps;
