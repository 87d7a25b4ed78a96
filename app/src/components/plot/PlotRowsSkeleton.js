import { View } from "react-native";
import Skeleton, { Bone } from "../states/Skeleton";

const PlotRowsSkeleton = () => (
  <Skeleton className="px-4">
    {[0, 1, 2, 3].map((row) => (
      <View key={row} className="flex-row items-center gap-3 py-3">
        <Bone className="h-[76px] w-[76px] rounded-[20px]" />
        <View className="flex-1 gap-2">
          <Bone className="h-4 w-3/5 rounded-full" />
          <Bone className="h-3 w-2/5 rounded-full" />
          <Bone className="h-4 w-1/2 rounded-full" />
        </View>
      </View>
    ))}
  </Skeleton>
);

export default PlotRowsSkeleton;
