import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";

// Android blurs only a view that has been named as the target, so there a denser tint stands in.
const CAN_BLUR = Platform.OS !== "android";
const TINTS = {
  light: CAN_BLUR ? "bg-white/70" : "bg-white/95",
  dark: CAN_BLUR ? "bg-black/30" : "bg-black/55",
};

/** A blurred background that fills its parent. The parent clips the corners. */
const Frosted = ({ tint = "light" }) => (
  <View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
    {CAN_BLUR && <BlurView tint={tint} intensity={50} style={StyleSheet.absoluteFill} />}
    <View className={`flex-1 ${TINTS[tint]}`} />
  </View>
);

export default Frosted;
