import { plotTitle } from "@new-homes/domain/plots/plots";
import { namesRemembered } from "../../redux/slices/favouritesSlice";
import store, { wasLost } from "../../redux/store";
import oneAtATime from "../../utils/oneAtATime";
import { getConnection, onReconnect } from "../api/connection";
import createRetry from "../api/createRetry";
import queryClient from "../api/queryClient";
import { getCatalogue } from "../catalogue/cache";
import { keepDevelopments } from "../catalogue/keepCatalogueStored";
import { detailQuery } from "../catalogue/queries";
import { needsDetail } from "../catalogue/selectors";
import { reportError } from "../../utils/crashes/crashReports";
import { keepPictures, retryPictures } from "../pictures/keptPictures";
import { getSavedPlots, subscribeToSavedPlots } from "./currentFavourites";

// Long, because a picture may be missing for good, or too large for the signal or the device.
const LONGEST_RETRY_MS = 10 * 60_000;

const rememberNames = (savedPlots) => {
  const { names } = store.getState().favourites;
  const nameOf = ({ favourite: { plotId }, plot, place }) => [
    plotId,
    plot ? { title: plotTitle(plot), place } : names[plotId],
  ];
  const latest = Object.fromEntries(savedPlots.map(nameOf).sort(([a], [b]) => (a < b ? -1 : 1)));
  if (JSON.stringify(latest) !== JSON.stringify(names)) store.dispatch(namesRemembered(latest));
};

const picturesOf = (plot) => {
  const houseTypes = getCatalogue().entries[plot.developmentId]?.detail?.houseTypes ?? [];
  const floorPlans = houseTypes.find(({ id }) => id === plot.houseTypeId)?.floorPlans ?? [];
  return [
    ...floorPlans.flatMap(({ imageUrl: url }) => ["screen", "zoom"].map((size) => ({ url, size }))),
    ...["list", "screen"].map((size) => ({ url: plot.imageUrl, size })),
  ];
};

/** Resolves to whether every wanted picture is on the device. */
const keepOnDevice = oneAtATime(async () => {
  const savedPlots = getSavedPlots();
  rememberNames(savedPlots);
  const plots = savedPlots.map(({ plot }) => plot).filter(Boolean);
  // Favourites that could not be read have not been removed, so their pictures stay.
  if (plots.length === 0 && wasLost("favourites")) return true;
  const developmentIds = new Set(plots.map((plot) => plot.developmentId));
  keepDevelopments(developmentIds);
  for (const id of developmentIds) {
    const entry = getCatalogue().entries[id];
    if (getConnection().failure || !entry || !needsDetail(entry)) continue;
    await queryClient.prefetchQuery(detailQuery(id, entry));
  }
  return keepPictures(plots.flatMap(picturesOf));
});

/** Keeps each saved plot's details and floor plans on the device, for a site with no signal. */
const keepSavedPlots = () => {
  const keep = async () => {
    const hasAll = await keepOnDevice().catch((error) => reportError(error, "keeping saved plots"));
    if (hasAll) retry.reset();
    else retry.later();
  };
  const keepAfresh = () => {
    retryPictures();
    keep();
  };
  const retry = createRetry(keepAfresh, LONGEST_RETRY_MS);

  let savedPlots = getSavedPlots();
  keepAfresh();
  const stops = [
    subscribeToSavedPlots(() => {
      if (savedPlots === getSavedPlots()) return;
      savedPlots = getSavedPlots();
      keep();
    }),
    onReconnect(() => {
      retry.reset();
      keepAfresh();
    }),
    retry.stop,
  ];
  return () => stops.forEach((stop) => stop());
};

export default keepSavedPlots;
