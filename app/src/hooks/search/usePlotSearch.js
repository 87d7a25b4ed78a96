import { matchesFilters, sortForSearch } from "@new-homes/domain/catalogue/plotFilters";
import { useCallback, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { filtersChanged, selectSearchFilters } from "../../redux/slices/searchFiltersSlice";
import useAllPlots from "../catalogue/useAllPlots";
import useDevelopments from "../catalogue/useDevelopments";

/** The stored filters and their `matches`, in order. `matching(filters)` tries out others. */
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
  const matching = useCallback(
    (tried) => {
      const townOf = (plot) =>
        tried.towns.length > 0 && developmentsById.get(plot.developmentId)?.town;
      return sorted.filter((plot) => matchesFilters(plot, tried, townOf(plot)));
    },
    [sorted, developmentsById],
  );

  return {
    plots,
    developments,
    developmentsById,
    matching,
    matches: useMemo(() => matching(filters), [matching, filters]),
    filters,
    setFilters: useCallback((next) => dispatch(filtersChanged(next)), [dispatch]),
    isLoading,
    error,
  };
};

export default usePlotSearch;
