import { View } from "react-native";

/** Takes `List`'s props, and draws only its header and the `rowsInView`. It does not scroll. */
const FirstRows = ({ data, rowsInView, numColumns = 1, keyExtractor, renderItem, ...list }) => (
  <View className="flex-row flex-wrap">
    <View className="w-full">{list.ListHeaderComponent}</View>
    {data.slice(0, rowsInView).map((item) => (
      <View key={keyExtractor(item)} style={{ width: `${100 / numColumns}%` }}>
        {renderItem({ item })}
      </View>
    ))}
  </View>
);

export default FirstRows;
