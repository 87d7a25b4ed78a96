import { useQuery } from "@tanstack/react-query";
import { use, useEffect } from "react";
import PreviewContext from "../../contexts/PreviewContext";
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

  const isPreview = use(PreviewContext) !== null;
  useEffect(() => {
    if (id && !isPreview) noteDevelopmentUsed(id);
  }, [id, isPreview]);

  return { entry, isWithdrawn: isGone || (!entry && data?.isFound === false) };
};

export default useEntry;
