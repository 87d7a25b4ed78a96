import { ActivityIndicator, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Page from "../../components/page/Page";
import TopBar from "../../components/page/TopBar";
import { toursOf } from "../../components/tours/tourKinds";
import TourViewer from "../../components/tours/TourViewer";
import EmptyState from "../../components/states/EmptyState";
import LoadFailed from "../../components/states/LoadFailed";
import { colours } from "../../constants/theme";
import useDevelopment from "../../hooks/catalogue/useDevelopment";
import useLiveRefresh from "../../hooks/catalogue/useLiveRefresh";

const TourScreen = ({ route }) => {
  const { developmentId, mediaId } = route.params;
  const { bottom } = useSafeAreaInsets();
  const { development, hasDetail, detailError, isWithdrawn } = useDevelopment(developmentId);
  const { refresh, isRefreshing } = useLiveRefresh();
  const tour = toursOf(development?.media ?? []).find(({ id }) => id === mediaId);

  const renderBody = () => {
    if (tour) return <TourViewer tour={tour} />;
    if (hasDetail || isWithdrawn) {
      return (
        <EmptyState
          icon="videocam-off-outline"
          title="No longer listed"
          message="This tour has been taken down."
        />
      );
    }
    if (detailError) {
      return <LoadFailed what="this tour" onRetry={refresh} isRetrying={isRefreshing} />;
    }
    return (
      <ActivityIndicator accessibilityLabel="Loading" color={colours.pine} style={{ flex: 1 }} />
    );
  };

  return (
    <Page isWide hasBanner={false}>
      <TopBar title={tour?.title ?? "Tour"} />
      <View className="flex-1" style={{ paddingBottom: bottom }}>
        {renderBody()}
      </View>
    </Page>
  );
};

export default TourScreen;
