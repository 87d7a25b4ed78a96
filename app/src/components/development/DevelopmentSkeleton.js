import Skeleton, { Bone } from "../states/Skeleton";

const DevelopmentSkeleton = () => (
  <Skeleton className="gap-3 px-4">
    <Bone className="h-64 rounded-picture" />
    <Bone className="h-7 w-3/5 rounded-full" />
    <Bone className="h-4 w-2/5 rounded-full" />
    <Bone className="h-5 w-1/2 rounded-full" />
    <Bone className="h-16 rounded-picture" />
  </Skeleton>
);

export default DevelopmentSkeleton;
