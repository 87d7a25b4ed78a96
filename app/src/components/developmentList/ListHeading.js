import { countOf } from "@new-homes/domain/formats/words";
import { View } from "react-native";
import useAbout from "../../hooks/useAbout";
import Pill from "../ui/Pill";
import Text from "../ui/Text";

const ListHeading = ({ count, order }) => {
  const { isSample } = useAbout();
  return (
    <View className="min-h-7 flex-row flex-wrap items-center justify-center gap-x-2 px-4 pb-1">
      <Text variant="label" tone="slate" level={2} className="text-center">
        {count === 1 ? "1 development" : `${countOf(count, "development")}, ${order}`}
      </Text>
      {isSample && <Pill label="Sample data" tone="sold" />}
    </View>
  );
};

export default ListHeading;
