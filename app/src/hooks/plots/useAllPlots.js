import { useQuery } from "@tanstack/react-query";
import { everyPlotQuery } from "../../services/catalogue/queries";
import { selectAllPlots, selectHasEveryPlot } from "../../services/catalogue/selectors";
import useCatalogue from "../catalogue/useCatalogue";
import useWaiting from "../catalogue/useWaiting";

/** Every plot held, by development and then plot number. Any that are missing are fetched. */
const useAllPlots = () => {
  const plots = useCatalogue(selectAllPlots);
  const hasEveryPlot = useCatalogue(selectHasEveryPlot);
  useQuery({ ...everyPlotQuery("all"), enabled: !hasEveryPlot });
  return { plots, ...useWaiting(!hasEveryPlot && plots.length === 0) };
};

export default useAllPlots;
