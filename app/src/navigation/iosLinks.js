import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

/**
 * React Native knows only the link that started its runtime, and on iOS the background task may
 * have done that long before. Expo holds a link that came before the screens until it is cleared.
 */
export const iosLinks = {
  getInitialURL: getLinkingURL,
  subscribe: (open) => {
    clearInitialURL();
    const subscription = addEventListener("url", ({ url }) => {
      clearInitialURL();
      open(url);
    });
    return () => subscription.remove();
  },
};
