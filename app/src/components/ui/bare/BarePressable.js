/** For a control that takes only `onPress`, `disabled` and what a `BareView` takes. */
export { Pressable as default } from "react-native";
