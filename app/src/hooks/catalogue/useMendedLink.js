import { useQuery } from "@tanstack/react-query";
import { everyPlotQuery, refreshCatalogue } from "../../services/catalogue/queries";
import { selectAllPlots, selectSummaries } from "../../services/catalogue/selectors";
import useCatalogue from "./useCatalogue";
import useWaiting from "./useWaiting";

const RECORDS = { plots: selectAllPlots, developments: selectSummaries };

/** The whole `link` for a `cutShort` one, if the catalogue has exactly one record that it fits. */
const useMendedLink = ({ kind, mend } = {}) => {
  const link = useCatalogue((catalogue) => mend?.(RECORDS[kind](catalogue).map(({ id }) => id)));
  // The record may be newer than our copy.
  const mayExist = Boolean(mend) && !link;
  const { data: hasLooked } = useQuery({ ...everyPlotQuery("link"), enabled: mayExist });
  return { link, retry: refreshCatalogue, ...useWaiting(mayExist && !hasLooked) };
};

export default useMendedLink;
