import useDevelopment from "./useDevelopment";
import usePlot from "./usePlot";

/** A plot with its development and its `floorPlans`, which are null until they have loaded. */
const usePlotWithPlans = (plotId) => {
  const { plot, isWithdrawn, error } = usePlot(plotId);
  const { development, hasDetail, detailError } = useDevelopment(plot?.developmentId);
  const houseType = development?.houseTypes?.find(({ id }) => id === plot.houseTypeId);
  return {
    plotId,
    plot,
    development,
    floorPlans: hasDetail ? (houseType?.floorPlans ?? []) : null,
    isWithdrawn,
    error: error ?? detailError,
  };
};

export default usePlotWithPlans;
