import { useState } from "react";
import { ScrollView, View } from "react-native";
import useDevelopment from "../../hooks/catalogue/useDevelopment";
import useNearby from "../../hooks/useNearby";
import hasMap from "../map/hasMap";
import ChipGroup from "../ui/ChipGroup";
import EmptyState from "../states/EmptyState";
import Skeleton, { Bone } from "../states/Skeleton";
import Text from "../ui/Text";
import NearbyList from "./NearbyList";
import NearbyMap from "./NearbyMap";
import outsidePreview from "../page/outsidePreview";

const VIEWS = ["List", "Map"].map((name) => [name, name]);

const Loading = () => (
  <Skeleton className="w-full max-w-page gap-4 self-center px-4 pt-6">
    <Bone className="h-4 w-24 self-center rounded-full" />
    {[0, 1, 2, 3, 4].map((row) => (
      <View key={row} className="flex-row items-center gap-3">
        <Bone className="size-10 rounded-full" />
        <Bone className="h-4 flex-1 rounded-full" />
        <Bone className="h-4 w-12 rounded-full" />
      </View>
    ))}
  </Skeleton>
);

const NearbyTab = ({ developmentId, isActive }) => {
  const { development } = useDevelopment(developmentId);
  const { nearby, hasFailed, isRetrying, retry } = useNearby(development, { isActive });
  const [view, setView] = useState("List");

  if (hasFailed) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon="cloud-offline-outline"
          title="Local information unavailable"
          message="We couldn’t load the schools, transport and shops near here."
          action={{ label: "Retry", onPress: retry, isBusy: isRetrying }}
        />
      </ScrollView>
    );
  }
  if (!nearby) return <Loading />;

  return (
    <View className="flex-1">
      <View className="w-full max-w-page flex-row flex-wrap items-center gap-x-2 self-center px-4 py-1">
        <Text variant="strong" className="grow">
          Within 2 km
        </Text>
        {hasMap() && (
          <ChipGroup label="Show places as" options={VIEWS} value={view} onChange={setView} />
        )}
      </View>
      {view === "Map" ? (
        <NearbyMap development={development} places={nearby.places} />
      ) : (
        <NearbyList nearby={nearby} />
      )}
    </View>
  );
};

export default outsidePreview(NearbyTab, "Buyers see nearby schools, transport and shops here.");
