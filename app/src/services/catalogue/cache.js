import { skipToken } from "@tanstack/react-query";
import queryClient from "../api/queryClient";
import { EMPTY_CATALOGUE } from "./merge";

/** Every answer is merged into this one query, so that all screens show the same price. */
const catalogueQuery = {
  queryKey: ["catalogue"],
  queryFn: skipToken,
  initialData: EMPTY_CATALOGUE,
  // Merging already keeps identities, without walking 10,000 plots on each change.
  structuralSharing: false,
};

const query = queryClient
  .getQueryCache()
  .build(queryClient, queryClient.defaultQueryOptions(catalogueQuery));

export const getCatalogue = () => query.state.data;

export const updateCatalogue = (update) => {
  const next = update(getCatalogue());
  if (next !== getCatalogue()) query.setData(next, { manual: true });
};

export const subscribeToCatalogue = (listener) =>
  queryClient
    .getQueryCache()
    .subscribe((event) => event.query === query && event.type === "updated" && listener());

export const confirmPrices = () =>
  updateCatalogue((catalogue) => ({ ...catalogue, confirmedAt: new Date().toISOString() }));
