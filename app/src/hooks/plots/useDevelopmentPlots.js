import useEntry from "../catalogue/useEntry";
import useWaiting from "../catalogue/useWaiting";

const NONE = [];

const lacksPlots = (entry) => !entry?.plots;

/** In plot-number order. */
const useDevelopmentPlots = (id) => {
  const { entry, isWithdrawn } = useEntry(id, lacksPlots);
  return {
    plots: entry?.plots ?? NONE,
    ...useWaiting(Boolean(id) && !isWithdrawn && lacksPlots(entry)),
  };
};

export default useDevelopmentPlots;
