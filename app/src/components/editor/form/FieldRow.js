import { Children } from "react";
import { View } from "react-native";

/** Short fields side by side, for as long as they fit. */
const FieldRow = ({ children }) => (
  <View className="flex-row flex-wrap gap-3">
    {Children.map(children, (child) => (
      <View className="grow basis-28">{child}</View>
    ))}
  </View>
);

export default FieldRow;
