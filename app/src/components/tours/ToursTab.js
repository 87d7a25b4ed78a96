import { ScrollView, View } from "react-native";
import useDevelopment from "../../hooks/catalogue/useDevelopment";
import useLiveRefresh from "../../hooks/catalogue/useLiveRefresh";
import EmptyState from "../states/EmptyState";
import LoadFailed from "../states/LoadFailed";
import SectionHeading from "../lists/SectionHeading";
import Skeleton, { Bone } from "../states/Skeleton";
import TourCard from "./TourCard";
import { TOUR_KINDS, toursOf } from "./tourKinds";

const GROUPS = [...new Set(Object.values(TOUR_KINDS).map(({ group }) => group))];

const ToursTab = ({ developmentId }) => {
  const { development, hasDetail, detailError } = useDevelopment(developmentId);
  const { refresh, isRefreshing } = useLiveRefresh();

  if (detailError) {
    return <LoadFailed what="the tours" onRetry={refresh} isRetrying={isRefreshing} />;
  }
  if (!hasDetail) {
    return (
      <Skeleton className="w-full max-w-page gap-3 self-center p-4">
        <Bone className="aspect-[2/1] rounded-picture" />
        <Bone className="h-5 w-48 rounded-full" />
      </Skeleton>
    );
  }

  const tours = toursOf(development.media);
  if (tours.length === 0) {
    return (
      <EmptyState
        icon="videocam-outline"
        title="No tours yet"
        message="Virtual tours and videos will appear here when they are ready."
      />
    );
  }
  return (
    <ScrollView contentContainerClassName="w-full max-w-page self-center px-4 pb-8">
      {GROUPS.map((group) => {
        const members = tours.filter(({ kind }) => TOUR_KINDS[kind].group === group);
        return (
          members.length > 0 && (
            <View key={group}>
              <SectionHeading>{group}</SectionHeading>
              {members.map((tour) => (
                <TourCard key={tour.id} tour={tour} development={development} />
              ))}
            </View>
          )
        );
      })}
    </ScrollView>
  );
};

export default ToursTab;
