/** For text that takes only a class and a colour. */
export { Text as default } from "react-native";
