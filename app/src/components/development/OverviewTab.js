import { countOf } from "@new-homes/domain/formats/words";
import { heroSlides } from "@new-homes/domain/pictures";
import { sortForSearch } from "@new-homes/domain/plots/plotOrder";
import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { PAGE_WIDTH } from "../../constants/theme";
import useDevelopmentPlots from "../../hooks/plots/useDevelopmentPlots";
import BellButton from "../alerts/BellButton";
import CompareBar from "../compare/CompareBar";
import BottomBar from "../page/BottomBar";
import PlotRow from "../plot/PlotRow";
import PlotRowsSkeleton from "../plot/PlotRowsSkeleton";
import Button from "../ui/Button";
import Grabber from "../sheets/Grabber";
import List from "../lists/List";
import LoadFailed from "../states/LoadFailed";
import SectionHeading from "../lists/SectionHeading";
import Text from "../ui/Text";
import DevelopmentHeading from "./DevelopmentHeading";
import FadingTopBar from "./FadingTopBar";
import HeroCarousel from "./HeroCarousel";
import ListingFacts from "./ListingFacts";

const EMPTY_HERO_HEIGHT = 200;
/** The least room that the heading, the tabs and the bottom bar take, and that a plot's row does. */
const LEAST_HEIGHTS = { aroundRows: 345, row: 100 };

const renderPlot = ({ item }) => <PlotRow plot={item} />;
const plotKey = (plot) => plot.id;

const NoPlots = ({ isLoading, error, onRetry }) => {
  if (isLoading) return <PlotRowsSkeleton />;
  if (error) return <LoadFailed what="the plots" onRetry={onRetry} />;
  return (
    <Text tone="slate" className="p-6 text-center">
      The plots are still to be announced.
    </Text>
  );
};

const OverviewTab = ({
  development,
  isActive,
  tabs,
  actions,
  refresh,
  isRefreshing,
  onChooseTab,
}) => {
  const { plots, isLoading, error } = useDevelopmentPlots(development.id);
  const ordered = useMemo(() => sortForSearch(plots), [plots]);
  const window = useWindowDimensions();
  const heroHeight =
    heroSlides(development).length > 0 ? Math.round(window.height * 0.44) : EMPTY_HERO_HEIGHT;
  const roomForRows = window.height - heroHeight - LEAST_HEIGHTS.aroundRows;
  const scrollY = useSharedValue(0);
  const hasAvailable = development.availableCount > 0;

  const header = (
    <>
      <HeroCarousel
        development={development}
        width={Math.min(window.width, PAGE_WIDTH)}
        height={heroHeight}
        isActive={isActive}
      />
      <View className="-mt-[30px] rounded-t-sheet bg-paper">
        <Grabber />
        <DevelopmentHeading development={development} />
        {tabs}
        <View className="gap-3 px-4 pt-4">
          <Text>{development.summary}</Text>
        </View>
        {ordered.length > 0 && <SectionHeading>{countOf(ordered.length, "plot")}</SectionHeading>}
      </View>
    </>
  );

  return (
    <View className="flex-1 bg-paper">
      <FadingTopBar title={development.name} scrollY={scrollY} solidAt={heroHeight - 90}>
        {actions}
      </FadingTopBar>
      <View className="w-full max-w-page flex-1 self-center">
        <List
          testID="overview"
          data={ordered}
          rowsInView={Math.max(1, Math.ceil(roomForRows / LEAST_HEIGHTS.row))}
          keyExtractor={plotKey}
          renderItem={renderPlot}
          ListHeaderComponent={header}
          ListEmptyComponent={<NoPlots isLoading={isLoading} error={error} onRetry={refresh} />}
          ListFooterComponent={
            <View className="px-4 py-4">
              <ListingFacts facts={development} />
            </View>
          }
          refreshing={isRefreshing}
          onRefresh={refresh}
          scrollEventThrottle={16}
          onScroll={(event) => scrollY.set(event.nativeEvent.contentOffset.y)}
        />
      </View>
      <CompareBar />
      <BottomBar>
        <View className="flex-row items-center gap-3">
          <Button
            className="flex-1"
            label={hasAvailable ? "Choose a plot" : "Register interest"}
            onPress={() => onChooseTab(hasAvailable ? "site" : "contact")}
          />
          {!hasAvailable && <BellButton developmentId={development.id} about="new homes here" />}
        </View>
      </BottomBar>
    </View>
  );
};

export default OverviewTab;
