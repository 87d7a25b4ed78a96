import { formatPrice } from "@new-homes/domain/formats/money";
import { readPriceRange } from "@new-homes/domain/plots/plotFilters";
import { useEffect, useRef, useState } from "react";

/** "450," and a maximum of "4" are both steps towards a good price, so an error waits for a pause. */
const PAUSE_MS = 700;

const toText = (gbp) => (gbp === null ? "" : formatPrice(gbp));

const textsOf = ({ minPriceGbp, maxPriceGbp }) => ({
  minPriceGbp: toText(minPriceGbp),
  maxPriceGbp: toText(maxPriceGbp),
});

/** The minimum and maximum as they are typed. Each keystroke updates the filters. */
const usePriceFields = (filters, setFilters) => {
  const [typed, setTyped] = useState(() => textsOf(filters));
  const [pausedAt, setPausedAt] = useState(typed);
  // An error falls back on the range from before this field was edited, not on a half-typed price.
  const edit = useRef(null);

  useEffect(() => {
    const timer = setTimeout(() => setPausedAt(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { errors } = readPriceRange(typed);

  const fieldProps = (bound) => ({
    value: typed[bound],
    onChangeText: (text) => {
      const next = { ...typed, [bound]: text };
      if (edit.current?.bound !== bound) edit.current = { bound, before: filters };
      setTyped(next);
      setFilters({ ...filters, ...readPriceRange(next, edit.current.before).range });
    },
  });

  return {
    fieldProps,
    isValid: Object.keys(errors).length === 0,
    errors: pausedAt === typed ? errors : {},
    resetTo: (shown) => {
      edit.current = null;
      setTyped(textsOf(shown));
    },
  };
};

export default usePriceFields;
