import { useReducedMotion } from "react-native-reanimated";

/** The options that every stack shares. Screens draw their own top bar. */
const useStackOptions = () => ({
  headerShown: false,
  // Without it a browser scrolls the whole page, and fixed bars with it.
  cardStyle: { flex: 1 },
  ...(useReducedMotion() && { animation: "none" }),
});

export default useStackOptions;
