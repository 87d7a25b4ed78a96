import { activeFilters, matchingPlots, NO_FILTERS } from "@new-homes/domain/catalogue/plotFilters";
import { countOf } from "@new-homes/domain/formats/words";
import { useMemo, useState } from "react";
import { announce } from "../../utils/announce";

const describe = (matches, plots) =>
  `${matches.length} of ${countOf(plots.length, "plot")} ${matches.length === 1 ? "matches" : "match"}`;

/** `matchingIds` and `matchLabel` are null while no filter is in force. */
const useSiteFilters = (plots) => {
  const [filters, setFilters] = useState(NO_FILTERS);

  const outcome = useMemo(() => {
    const matches = matchingPlots(plots, filters);
    const isFiltered = activeFilters(filters).length > 0;
    return {
      matches,
      matchingIds: isFiltered ? new Set(matches.map((plot) => plot.id)) : null,
      matchLabel: isFiltered ? describe(matches, plots) : null,
    };
  }, [plots, filters]);

  const changeFilters = (next) => {
    setFilters(next);
    announce(describe(matchingPlots(plots, next), plots));
  };

  return { filters, changeFilters, clearFilters: () => changeFilters(NO_FILTERS), ...outcome };
};

export default useSiteFilters;
