import { startTransition, useEffect, useState } from "react";
import afterAppearing from "../utils/afterAppearing";

/** False while a component is opening, and true once its first content is on show. */
const useHasAppeared = () => {
  const [hasAppeared, setHasAppeared] = useState(false);
  useEffect(() => afterAppearing(() => startTransition(() => setHasAppeared(true))), []);
  return hasAppeared;
};

export default useHasAppeared;
