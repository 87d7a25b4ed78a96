import { filterChoices, matchesFilters, sortForSearch } from "@new-homes/domain/plotFilters";
import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { filtersChanged, selectSearchFilters } from "../../redux/slices/searchFiltersSlice";
import useAllPlots from "../catalogue/useAllPlots";
import useDevelopments from "../catalogue/useDevelopments";

/** The stored filters, what they can be set to, and the plots that match them, in order. */
const usePlotSearch = () => {
  const { plots, isLoading, error } = useAllPlots();
  const { developments } = useDevelopments();
  const filters = useSelector(selectSearchFilters);
  const dispatch = useDispatch();

  const developmentsById = useMemo(
    () => new Map(developments.map((development) => [development.id, development])),
    [developments],
  );
  // Sorted before filtering, so that changing a filter costs one pass.
  const sorted = useMemo(() => sortForSearch(plots), [plots]);
  const matches = useMemo(
    () =>
      sorted.filter((plot) =>
        matchesFilters(plot, filters, developmentsById.get(plot.developmentId)?.town),
      ),
    [sorted, filters, developmentsById],
  );

  return {
    matches,
    hasPlots: plots.length > 0,
    developmentsById,
    filters,
    setFilters: (next) => dispatch(filtersChanged(next)),
    getChoices: () =>
      filterChoices({ plots, towns: developments.map(({ town }) => town), filters }),
    isLoading,
    error,
  };
};

export default usePlotSearch;
