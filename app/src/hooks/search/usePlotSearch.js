import { matchesFilters, sortForSearch } from "@new-homes/domain/plotFilters";
import { useCallback, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import {
  choiceToggled,
  filtersChanged,
  selectSearchFilters,
} from "../../redux/slices/searchFiltersSlice";
import useAllPlots from "../catalogue/useAllPlots";
import useDevelopments from "../catalogue/useDevelopments";

/** The stored filters, and the plots that match them, in order. */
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
  const matches = useMemo(() => {
    const townOf = (plot) =>
      filters.towns.length > 0 && developmentsById.get(plot.developmentId)?.town;
    return sorted.filter((plot) => matchesFilters(plot, filters, townOf(plot)));
  }, [sorted, filters, developmentsById]);

  return {
    plots,
    developments,
    developmentsById,
    matches,
    filters,
    setFilters: (next) => dispatch(filtersChanged(next)),
    toggle: useCallback((list, value) => dispatch(choiceToggled({ list, value })), [dispatch]),
    isLoading,
    error,
  };
};

export default usePlotSearch;
