import { useMemo, useState } from "react";

const FIRST_ROWS = 200;

/**
 * The first of `all`, and `grow` to double them as their end comes near. A list lays out every row
 * that it is given, so a filter would otherwise cost more the larger the catalogue.
 * Other `filters` start afresh.
 */
const useGrowingRows = (all, filters) => {
  const [grown, setGrown] = useState(null);
  const count = grown?.filters === filters ? grown.count : FIRST_ROWS;
  return {
    rows: useMemo(() => all.slice(0, count), [all, count]),
    grow: () => count < all.length && setGrown({ filters, count: count * 2 }),
  };
};

export default useGrowingRows;
