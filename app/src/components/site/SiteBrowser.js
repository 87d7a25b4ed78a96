import { speakPlotChange } from "@new-homes/domain/plots/plots";
import { countOf } from "@new-homes/domain/formats/words";
import { useCallback, useState } from "react";
import { View } from "react-native";
import useAnnounceChange from "../../hooks/screenReader/useAnnounceChange";
import useOnReconnect from "../../hooks/useOnReconnect";
import useScreenReader from "../../hooks/screenReader/useScreenReader";
import { hasHotspot } from "@new-homes/domain/plots/hotspots";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import PlanNote from "./PlanNote";
import SiteFilters from "./SiteFilters";
import SitePlan from "./SitePlan";
import SitePlotList from "./SitePlotList";
import useSiteFilters from "./useSiteFilters";

const lastChanged = (plots) =>
  plots.reduce((last, plot) => (plot.version > last.version ? plot : last));

/** A development's plots under one set of filters: on its plan, or as a list. */
const SiteBrowser = ({ development, plots, plotId, isActive, onRefresh, isRefreshing }) => {
  const { filters, changeFilters, clearFilters, matches, matchingIds, matchLabel } =
    useSiteFilters(plots);
  const [openMenu, setOpenMenu] = useState(null);
  const closeMenu = useCallback(() => setOpenMenu(null), []);

  useAnnounceChange(speakPlotChange(lastChanged(plots)), isActive);

  const [failedUrl, setFailedUrl] = useState(null);
  const retryPlan = () => setFailedUrl(null);
  useOnReconnect(retryPlan);

  const isScreenReaderOn = useScreenReader();
  const [wantsList, setWantsList] = useState(null);
  const planUrl = development.sitePlanImageUrl;
  const notePlanFailed = useCallback(() => setFailedUrl(planUrl), [planUrl]);
  const hasFailed = Boolean(planUrl) && planUrl === failedUrl;
  const hasPlan = Boolean(planUrl) && !hasFailed;
  const isList = !hasPlan || (wantsList ?? isScreenReaderOn);
  const unplacedCount = matches.filter((plot) => !hasHotspot(plot)).length;

  return (
    <View className="flex-1" onKeyDown={({ key }) => key === "Escape" && closeMenu()}>
      <View
        className={isList ? "w-full max-w-page self-center" : "absolute z-10 w-full"}
        pointerEvents="box-none"
      >
        <SiteFilters
          plots={plots}
          filters={filters}
          onChange={changeFilters}
          openName={openMenu}
          onOpen={setOpenMenu}
          isFloating={!isList}
          button={
            hasPlan && (
              <RoundButton
                label={isList ? "Show the site plan" : "Show as a list"}
                icon={isList ? "map-outline" : "list"}
                onPress={() => setWantsList(!isList)}
              />
            )
          }
        >
          {matchLabel && <PlanNote message={matchLabel} action="Clear" onPress={clearFilters} />}
          {hasFailed && (
            <PlanNote message="We couldn’t load the site plan" action="Retry" onPress={retryPlan} />
          )}
          {!isList && unplacedCount > 0 && (
            <PlanNote
              message={`${countOf(unplacedCount, "plot")} not on the plan`}
              action="See list"
              onPress={() => setWantsList(true)}
            />
          )}
          {isList && !matchLabel && !hasFailed && (
            <Text variant="label" tone="slate" className="py-3">
              {countOf(plots.length, "plot")}
            </Text>
          )}
        </SiteFilters>
      </View>
      {isList ? (
        <View className="w-full max-w-page flex-1 self-center">
          <SitePlotList
            plots={matches}
            plotId={plotId}
            onClearFilters={clearFilters}
            onRefresh={onRefresh}
            isRefreshing={isRefreshing}
          />
        </View>
      ) : (
        <SitePlan
          development={development}
          plots={plots}
          filters={filters}
          matchingIds={matchingIds}
          plotId={plotId}
          onTap={closeMenu}
          onError={notePlanFailed}
        />
      )}
    </View>
  );
};

export default SiteBrowser;
