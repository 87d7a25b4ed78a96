import { firstForSearch } from "@new-homes/domain/plots/plotOrder";
import { useMemo, useState } from "react";

const FIRST_ROWS = 100;

/**
 * The first of `matches` in Search's order, and `grow` to double them as their end comes near.
 * Sorting and laying out every match would cost more the larger the catalogue. Other `filters`
 * start afresh.
 */
const useGrowingRows = (matches, filters) => {
  const [grown, setGrown] = useState(null);
  const count = grown?.filters === filters ? grown.count : FIRST_ROWS;
  return {
    rows: useMemo(() => firstForSearch(matches, count), [matches, count]),
    grow: () => count < matches.length && setGrown({ filters, count: count * 2 }),
  };
};

export default useGrowingRows;
