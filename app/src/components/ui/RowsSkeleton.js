import { View } from "react-native";
import Skeleton, { Bone } from "./Skeleton";

/** A loading list of picture rows. */
const RowsSkeleton = () => (
  <Skeleton className="gap-4 p-4">
    {[0, 1, 2, 3].map((row) => (
      <View key={row} className="flex-row items-center gap-3.5">
        <Bone className="h-[88px] w-[88px] rounded-picture" />
        <View className="flex-1 gap-2.5">
          <Bone className="h-4 w-3/5 rounded-full" />
          <Bone className="h-3 w-4/5 rounded-full" />
          <Bone className="h-4 w-2/5 rounded-full" />
        </View>
      </View>
    ))}
  </Skeleton>
);

export default RowsSkeleton;
