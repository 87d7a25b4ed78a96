import { selectSummaries } from "../../services/catalogue/selectors";
import useCatalogue from "./useCatalogue";
import useRunningOffers from "./useRunningOffers";
import useWaiting from "./useWaiting";

const NONE = [];

const useDevelopments = () => {
  const summaries = useCatalogue((held) => (held.isListed ? selectSummaries(held) : null));
  return { developments: useRunningOffers(summaries ?? NONE), ...useWaiting(!summaries) };
};

export default useDevelopments;
