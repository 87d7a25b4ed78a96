import { useQuery } from "@tanstack/react-query";
import { everyPlotQuery } from "../../services/catalogue/queries";
import { selectPlot } from "../../services/catalogue/selectors";
import useCatalogue from "../catalogue/useCatalogue";
import useWaiting from "../catalogue/useWaiting";

const usePlot = (id) => {
  const plot = useCatalogue((catalogue) => selectPlot(catalogue, id));
  const isGone = useCatalogue((catalogue) => !plot && catalogue.goneIds.has(id));
  // A link may name a plot newer than our copy, so only a fresh sync can say that there is none.
  const isUnknown = Boolean(id) && !plot && !isGone;
  const { data: hasLooked } = useQuery({ ...everyPlotQuery(id), enabled: isUnknown });
  const isWithdrawn = isGone || (isUnknown && hasLooked === true);
  return { plot, isWithdrawn, ...useWaiting(isUnknown && !isWithdrawn) };
};

export default usePlot;
