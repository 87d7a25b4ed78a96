import Constants from "expo-constants";
import { Platform } from "react-native";

/** Google's map crashes a phone build that was made without a key. The browser's needs none. */
const hasMap = () =>
  Platform.OS === "web" || Boolean(Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]);

export default hasMap;
