import { plotTitle } from "@new-homes/domain/plots/plots";
import { RefreshControl, ScrollView, View } from "react-native";
import BellButton from "../../components/alerts/BellButton";
import CompareBar from "../../components/compare/CompareBar";
import CompareButton from "../../components/compare/CompareButton";
import HeartButton from "../../components/favourites/HeartButton";
import BottomBar from "../../components/page/BottomBar";
import Page from "../../components/page/Page";
import ShareButton from "../../components/page/ShareButton";
import StandInPage from "../../components/page/StandInPage";
import TopBar from "../../components/page/TopBar";
import PlotDetails from "../../components/plot/PlotDetails";
import PlotSkeleton from "../../components/plot/PlotSkeleton";
import Button from "../../components/ui/Button";
import useLiveRefresh from "../../hooks/catalogue/useLiveRefresh";
import usePlotWithPlans from "../../hooks/plots/usePlotWithPlans";
import useMarkPlotSeen from "../../hooks/favourites/useMarkPlotSeen";
import useScreenTitle from "../../hooks/useScreenTitle";

const PlotScreen = ({ navigation, route }) => {
  const { plotId } = route.params;
  const { plot, development, floorPlans, error, isWithdrawn } = usePlotWithPlans(plotId);
  const developmentId = plot?.developmentId;
  const { refresh, isRefreshing } = useLiveRefresh();
  useMarkPlotSeen(plot);
  useScreenTitle(plot && plotTitle(plot));

  if (!plot || isWithdrawn) {
    return (
      <StandInPage what="plot" {...{ isWithdrawn, error, refresh, isRefreshing }}>
        <PlotSkeleton />
      </StandInPage>
    );
  }

  const mainAction =
    plot.status === "sold"
      ? { label: "See the other plots", params: { developmentId } }
      : { label: "Arrange a viewing", params: { developmentId, tab: "contact", plotId } };

  return (
    <Page isWide>
      <View className="w-full max-w-page self-center">
        <TopBar>
          <ShareButton
            title={[plotTitle(plot), development?.name].filter(Boolean).join(", ")}
            path={`/plots/${plotId}`}
          />
          {plot.status === "coming_soon" && (
            <BellButton developmentId={developmentId} about={`plot ${plot.plotNumber}`} />
          )}
          <CompareButton plot={plot} />
          <HeartButton plot={plot} />
        </TopBar>
      </View>
      <ScrollView
        testID="plot-details"
        contentContainerClassName="w-full max-w-page self-center"
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      >
        <PlotDetails
          plot={plot}
          development={development}
          floorPlans={floorPlans}
          isUnreachable={Boolean(error)}
          onRetry={refresh}
        />
      </ScrollView>
      <CompareBar />
      <BottomBar>
        <Button
          label={mainAction.label}
          onPress={() => navigation.push("Development", mainAction.params)}
        />
      </BottomBar>
    </Page>
  );
};

export default PlotScreen;
