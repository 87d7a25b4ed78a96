import { activeFilters, matchingPlots, NO_FILTERS } from "@new-homes/domain/plots/plotFilters";
import { countOf } from "@new-homes/domain/formats/words";
import { useMemo, useState } from "react";
import { announce } from "../../services/screenReader/announce";

export const describeMatches = (matches, plots, noun = "plot") =>
  `${matches.length} of ${countOf(plots.length, noun)} ${matches.length === 1 ? "matches" : "match"}`;

/** `matchingIds` and `matchLabel` are null while no filter is in force. */
const useSiteFilters = (plots) => {
  const [filters, setFilters] = useState(NO_FILTERS);

  const outcome = useMemo(() => {
    const matches = matchingPlots(plots, filters);
    const isFiltered = activeFilters(filters).length > 0;
    return {
      matches,
      matchingIds: isFiltered ? new Set(matches.map((plot) => plot.id)) : null,
      matchLabel: isFiltered ? describeMatches(matches, plots) : null,
    };
  }, [plots, filters]);

  const changeFilters = (next) => {
    setFilters(next);
    announce(describeMatches(matchingPlots(plots, next), plots));
  };

  return { filters, changeFilters, clearFilters: () => changeFilters(NO_FILTERS), ...outcome };
};

export default useSiteFilters;
