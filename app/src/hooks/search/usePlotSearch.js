import { matchingPlots } from "@new-homes/domain/plots/plotFilters";
import { useCallback, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { filtersChanged, selectSearchFilters } from "../../redux/slices/searchFiltersSlice";
import useAllPlots from "../plots/useAllPlots";
import useDevelopments from "../catalogue/useDevelopments";

/** The stored filters and their `matches`, in no order. `countFor(filters)` tries out others. */
const usePlotSearch = () => {
  const { plots, isLoading, error } = useAllPlots();
  const { developments } = useDevelopments();
  const filters = useSelector(selectSearchFilters);
  const dispatch = useDispatch();

  const developmentsById = useMemo(
    () => new Map(developments.map((development) => [development.id, development])),
    [developments],
  );
  const townOf = useCallback(
    (plot) => developmentsById.get(plot.developmentId)?.town,
    [developmentsById],
  );

  return {
    plots,
    developments,
    developmentsById,
    matches: useMemo(() => matchingPlots(plots, filters, townOf), [plots, filters, townOf]),
    countFor: (tried) => matchingPlots(plots, tried, townOf).length,
    filters,
    setFilters: useCallback((next) => dispatch(filtersChanged(next)), [dispatch]),
    isLoading,
    error,
  };
};

export default usePlotSearch;
