/** For a view that is drawn by the dozen and takes only a class, a style, a test id or ARIA. */
export { View as default } from "react-native";
