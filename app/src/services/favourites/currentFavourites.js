import { describeChange } from "@new-homes/domain/favourites";
import { lruMemoize } from "@reduxjs/toolkit";
import store from "../../redux/store";
import queryClient from "../api/queryClient";
import { getCatalogue, subscribeToCatalogue } from "../catalogue/cache";
import { selectPlot } from "../catalogue/selectors";
import { ownerId } from "../session/session";
import { FAVOURITES_KEY } from "./accountFavourites";
import { applyChanges, queuedFor } from "./changes";

// What the buyer sees is never stored. It is worked out from the account's list, the changes still
// in the queue and the guest's list, so none of the three can fall out of step with it.

const NONE = [];

const heldFor = (userId) => queryClient.getQueryData([FAVOURITES_KEY, userId]) ?? NONE;

const combine = lruMemoize((held, queue, userId, guest) =>
  applyChanges(held, [
    ...queuedFor(userId, queue).map((entry) => entry.payload),
    { type: "merge", favourites: guest },
  ]),
);

/** A Map from plot id to favourite. */
export const getFavourites = () => {
  const { favourites, outbox } = store.getState();
  return combine(heldFor(ownerId()), outbox.entries, ownerId(), favourites.guest);
};

export const getAccountFavourites = () => {
  const { outbox } = store.getState();
  const changes = queuedFor(ownerId(), outbox.entries).map((entry) => entry.payload);
  return applyChanges(heldFor(ownerId()), changes);
};

export const subscribeToFavourites = (listener) => {
  const stops = [
    store.subscribe(listener),
    queryClient
      .getQueryCache()
      .subscribe(
        ({ type, query }) =>
          query.queryKey[0] === FAVOURITES_KEY && /^(updated|removed)$/.test(type) && listener(),
      ),
  ];
  return () => stops.forEach((stop) => stop());
};

const changedThenNewest = (a, b) =>
  Number(Boolean(b.change)) - Number(Boolean(a.change)) ||
  Date.parse(b.favourite.createdAt) - Date.parse(a.favourite.createdAt);

const joinWithPlots = lruMemoize((favourites, entries) =>
  [...favourites.values()]
    .map((favourite) => {
      const plot = selectPlot({ entries }, favourite.plotId);
      const development = plot && entries[plot.developmentId].summary;
      const place = plot && `${development.name}, ${development.town}`;
      return { favourite, plot, place, change: plot && describeChange(favourite, plot) };
    })
    .sort(changedThenNewest),
);

/** `{favourite, plot, place, change}` in list order. `plot` is null if the device has none. */
export const getSavedPlots = () => joinWithPlots(getFavourites(), getCatalogue().entries);

export const subscribeToSavedPlots = (listener) => {
  const stops = [subscribeToFavourites(listener), subscribeToCatalogue(listener)];
  return () => stops.forEach((stop) => stop());
};
