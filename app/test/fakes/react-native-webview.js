import { View } from "react-native";

/** Keeps its props, so that a test can read them and fire the page's events. */
export const WebView = (props) => <View testID="web-view" {...props} />;
