import useDevelopment from "../../hooks/catalogue/useDevelopment";
import useDevelopmentPlots from "../../hooks/plots/useDevelopmentPlots";
import useLiveRefresh from "../../hooks/catalogue/useLiveRefresh";
import EmptyState from "../states/EmptyState";
import LoadFailed from "../states/LoadFailed";
import Skeleton, { Bone } from "../states/Skeleton";
import SiteBrowser from "./SiteBrowser";

const SiteViewTab = ({ developmentId, plotId, isActive }) => {
  const { development } = useDevelopment(developmentId);
  const { plots, isLoading, error } = useDevelopmentPlots(developmentId);
  const { refresh, isRefreshing } = useLiveRefresh();

  if (error) return <LoadFailed what="the plots" onRetry={refresh} isRetrying={isRefreshing} />;
  if (isLoading || !development) {
    return (
      <Skeleton className="gap-3 p-4">
        <Bone className="h-9 w-64 rounded-full" />
        <Bone className="h-80 rounded-picture" />
      </Skeleton>
    );
  }
  if (plots.length === 0) {
    return (
      <EmptyState
        icon="home-outline"
        title="No plots yet"
        message="They will appear here as soon as they are released."
      />
    );
  }
  return (
    <SiteBrowser
      development={development}
      plots={plots}
      plotId={plotId}
      isActive={isActive}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    />
  );
};

export default SiteViewTab;
