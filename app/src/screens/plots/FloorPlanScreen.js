import { plotTitle } from "@new-homes/domain/plots/plots";
import { useState } from "react";
import BottomBar from "../../components/page/BottomBar";
import NoLongerListed from "../../components/page/NoLongerListed";
import Page from "../../components/page/Page";
import TopBar from "../../components/page/TopBar";
import FloorSwitch from "../../components/plot/FloorSwitch";
import EmptyState from "../../components/states/EmptyState";
import LoadFailed from "../../components/states/LoadFailed";
import Skeleton, { Bone } from "../../components/states/Skeleton";
import ZoomablePicture from "../../components/zoom/ZoomablePicture";
import useLiveRefresh from "../../hooks/catalogue/useLiveRefresh";
import usePlotWithPlans from "../../hooks/plots/usePlotWithPlans";

// A plan is read, not explored: any larger and one room would overflow the screen.
const MAX_SIDE = 1300;

const Floors = ({ floorPlans, firstId }) => {
  const [chosenIndex, setChosenIndex] = useState(() =>
    floorPlans.findIndex(({ id }) => id === firstId),
  );
  const index = floorPlans[chosenIndex] ? chosenIndex : 0;
  const { imageUrl, floorLabel } = floorPlans[index] ?? {};
  return (
    <>
      {imageUrl ? (
        <ZoomablePicture
          key={imageUrl}
          url={imageUrl}
          label={`${floorLabel} plan`}
          maxSide={MAX_SIDE}
        />
      ) : (
        <EmptyState
          icon="image-outline"
          title="No drawing yet"
          message="The sales suite can tell you more about this layout."
        />
      )}
      {floorPlans.length > 0 && (
        <BottomBar>
          <FloorSwitch
            labels={floorPlans.map((floorPlan) => floorPlan.floorLabel)}
            index={index}
            onChoose={setChosenIndex}
          />
        </BottomBar>
      )}
    </>
  );
};

const FloorPlanScreen = ({ route }) => {
  const { plotId, floorPlanId } = route.params;
  const { plot, floorPlans, isWithdrawn, error } = usePlotWithPlans(plotId);
  const { refresh, isRefreshing } = useLiveRefresh();

  const renderBody = () => {
    if (isWithdrawn) return <NoLongerListed what="plot" />;
    if (floorPlans) return <Floors floorPlans={floorPlans} firstId={floorPlanId} />;
    if (error) {
      return <LoadFailed what="this floor plan" onRetry={refresh} isRetrying={isRefreshing} />;
    }
    return (
      <Skeleton className="p-4">
        <Bone className="h-80 rounded-picture" />
      </Skeleton>
    );
  };

  return (
    <Page isWide hasBanner={false}>
      <TopBar title={plot ? plotTitle(plot) : "Floor plan"} />
      {renderBody()}
    </Page>
  );
};

export default FloorPlanScreen;
