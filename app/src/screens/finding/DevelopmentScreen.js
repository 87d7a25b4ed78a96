import { memo, useState } from "react";
import { Keyboard, View } from "react-native";
import BellButton from "../../components/alerts/BellButton";
import AboveCompareBar from "../../components/compare/AboveCompareBar";
import DevelopmentSkeleton from "../../components/development/DevelopmentSkeleton";
import DevelopmentTabs, { knownTab } from "../../components/development/DevelopmentTabs";
import OverviewTab from "../../components/development/OverviewTab";
import Pane from "../../components/development/Pane";
import NearbyTab from "../../components/nearby/NearbyTab";
import onDemand from "../../components/page/onDemand";
import Page from "../../components/page/Page";
import ShareButton from "../../components/page/ShareButton";
import StandInPage from "../../components/page/StandInPage";
import TopBar from "../../components/page/TopBar";
import ReleasedPlots from "../../components/releases/ReleasedPlots";
import SiteViewTab from "../../components/site/SiteViewTab";
import ToursTab from "../../components/tours/ToursTab";
import useDevelopment from "../../hooks/catalogue/useDevelopment";
import useLiveRefresh from "../../hooks/catalogue/useLiveRefresh";
import useScreenTitle from "../../hooks/useScreenTitle";

// Its form brings zod, which the browser need not download to show a price.
const ContactTab = onDemand(() => import("../../components/contact/ContactTab"));

/** Overview leads with the hero; these need the room, and get a compact header. Hidden ones stay mounted. */
const FULL_HEIGHT_TABS = {
  site: memo(SiteViewTab),
  tours: memo(ToursTab),
  nearby: memo(NearbyTab),
  contact: memo(ContactTab),
};

const DevelopmentScreen = ({ navigation, route }) => {
  const { developmentId, plotId, plots } = route.params;
  const tab = knownTab(route.params.tab);
  // An alert's link names its plots, which then take the overview's place.
  const pane = tab === "overview" && plots ? "released" : tab;
  const { development, error, isWithdrawn } = useDevelopment(developmentId);
  const live = useLiveRefresh();
  const [hasChosenTab, setHasChosenTab] = useState(false);
  useScreenTitle(development?.name);

  if (!development || isWithdrawn) {
    return (
      <StandInPage what="development" isWithdrawn={isWithdrawn} error={error} {...live}>
        <DevelopmentSkeleton />
      </StandInPage>
    );
  }

  const chooseTab = (name) => {
    // A hidden tab stays mounted, and on a phone its field would keep the keyboard.
    Keyboard.dismiss();
    setHasChosenTab(true);
    // The plot belongs to the tab that was opened for it.
    navigation.setParams({
      tab: name === "overview" ? undefined : name,
      plots: undefined,
      ...(name !== tab && { plotId: undefined }),
    });
  };
  const tabs = <DevelopmentTabs tab={tab} takesFocus={hasChosenTab} onChoose={chooseTab} />;
  const actions = (
    <>
      <BellButton developmentId={developmentId} />
      <ShareButton
        title={`${development.name}, ${development.town}`}
        path={`/developments/${developmentId}`}
      />
    </>
  );

  return (
    <View className="flex-1">
      <Pane isShown={pane === "overview"}>
        <OverviewTab
          development={development}
          isActive={pane === "overview"}
          tabs={tabs}
          actions={actions}
          onChooseTab={chooseTab}
          {...live}
        />
      </Pane>
      <Pane isShown={pane !== "overview"}>
        <Page isWide>
          <View className="w-full max-w-page self-center">
            <TopBar title={development.name}>{actions}</TopBar>
          </View>
          {tabs}
          <AboveCompareBar>
            {pane === "released" && (
              <ReleasedPlots
                development={development}
                plotIds={String(plots).split(",")}
                onSeeAll={() => chooseTab("overview")}
                {...live}
              />
            )}
            {Object.entries(FULL_HEIGHT_TABS).map(([name, Tab]) => (
              <Pane key={name} isShown={tab === name}>
                <Tab developmentId={developmentId} plotId={plotId} isActive={tab === name} />
              </Pane>
            ))}
          </AboveCompareBar>
        </Page>
      </Pane>
    </View>
  );
};

export default DevelopmentScreen;
