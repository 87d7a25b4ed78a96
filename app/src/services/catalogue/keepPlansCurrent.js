import { floorPlansOf } from "@new-homes/domain/homes/floorPlans";
import queryClient from "../api/queryClient";
import { getCatalogue, subscribeToCatalogue } from "./cache";
import { detailQuery } from "./queries";
import { needsDetail } from "./selectors";

const hasOutdatedPlans = (entry) =>
  entry.detail &&
  needsDetail(entry) &&
  entry.plots?.some((plot) => !floorPlansOf(plot, entry.detail.houseTypes));

/**
 * Fetches a development again as soon as its plots outgrow the house types held. Otherwise a buyer
 * who had its floor plans would find them gone at the next loss of signal.
 */
const keepPlansCurrent = () =>
  subscribeToCatalogue(() => {
    for (const entry of Object.values(getCatalogue().entries).filter(hasOutdatedPlans)) {
      queryClient.prefetchQuery(detailQuery(entry.summary.id, entry));
    }
  });

export default keepPlansCurrent;
