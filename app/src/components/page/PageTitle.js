import { View } from "react-native";
import Text from "../ui/Text";

/** The large title of a tab's screen, with any controls at its right. */
const PageTitle = ({ title, children }) => (
  <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-2 px-4 py-2">
    <Text level={1} className="shrink">
      {title}
    </Text>
    {children}
  </View>
);

export default PageTitle;
