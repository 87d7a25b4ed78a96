import { useSyncExternalStore } from "react";
import { getCatalogue, subscribeToCatalogue } from "../../services/catalogue/cache";

/**
 * A part of the catalogue. The component renders again only when that part changes, so `select`
 * must give the same object for the same catalogue.
 */
const useCatalogue = (select) =>
  useSyncExternalStore(subscribeToCatalogue, () => select(getCatalogue()));

export default useCatalogue;
