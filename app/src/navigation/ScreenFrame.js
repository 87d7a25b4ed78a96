import { View } from "react-native";

/** A phone hides the screens behind, and moves the focus, by itself. */
const ScreenFrame = ({ children }) => <View className="flex-1">{children}</View>;

export default ScreenFrame;
