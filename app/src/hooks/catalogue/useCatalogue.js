import { use, useSyncExternalStore } from "react";
import PreviewContext from "../../contexts/PreviewContext";
import { getCatalogue, subscribeToCatalogue } from "../../services/catalogue/cache";

/**
 * A part of the catalogue. The component renders again only when that part changes, so `select`
 * must give the same object for the same catalogue.
 */
const useCatalogue = (select) => {
  const preview = use(PreviewContext);
  return useSyncExternalStore(subscribeToCatalogue, () => select(preview ?? getCatalogue()));
};

export default useCatalogue;
