import { floorPlansOf } from "@new-homes/domain/homes/floorPlans";
import useDevelopment from "../catalogue/useDevelopment";
import useEveryFloorCached from "./useEveryFloorCached";
import usePlot from "./usePlot";
import useWaiting from "../catalogue/useWaiting";

/** A plot with its development and its `floorPlans`, which are null until they have loaded. */
const usePlotWithPlans = (plotId) => {
  const { plot, isWithdrawn, error } = usePlot(plotId);
  const { development } = useDevelopment(plot?.developmentId);
  const floorPlans = plot && floorPlansOf(plot, development?.houseTypes);
  const { error: plansError } = useWaiting(Boolean(plot) && !floorPlans);
  useEveryFloorCached(floorPlans);
  return { plotId, plot, development, floorPlans, isWithdrawn, error: error ?? plansError };
};

export default usePlotWithPlans;
