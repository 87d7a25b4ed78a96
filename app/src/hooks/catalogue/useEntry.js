import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { noteDevelopmentUsed } from "../../services/catalogue/keepCatalogueStored";
import { detailQuery } from "../../services/catalogue/queries";
import useCatalogue from "./useCatalogue";

/** What the device holds of one development, fetched whenever `isLacking(entry)`. */
const useEntry = (id, isLacking) => {
  const entry = useCatalogue((catalogue) => catalogue.entries[id]);
  const isGone = useCatalogue((catalogue) => !catalogue.entries[id] && catalogue.goneIds.has(id));
  const { data } = useQuery({
    ...detailQuery(id, entry),
    enabled: Boolean(id) && !isGone && isLacking(entry),
  });

  useEffect(() => {
    if (id) noteDevelopmentUsed(id);
  }, [id]);

  return { entry, isWithdrawn: isGone || (!entry && data?.isFound === false) };
};

export default useEntry;
