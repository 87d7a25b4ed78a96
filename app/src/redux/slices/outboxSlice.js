import { createSlice } from "@reduxjs/toolkit";
import { ownerLeft } from "../owned";

/** The kind of entry that holds a change to an account's favourites. */
export const FAVOURITES = "favourites";

const isFavourites = ({ kind }) => kind === FAVOURITES;

const withoutFavouritesOf = (userId, entries) =>
  entries.filter((entry) => !isFavourites(entry) || entry.ownerId !== userId);

/** It still goes, as a guest's. */
const leftBehind = (entry) => ({ ...entry, ownerId: null, isLeftBehind: true });

const outboxSlice = createSlice({
  name: "outbox",
  /** `{id, kind, ownerId, payload, isLeftBehind?}`, oldest first. */
  initialState: { entries: [] },
  reducers: {
    entryQueued: (state, { payload: entry }) => {
      state.entries.push(entry);
    },
    entriesRemoved: (state, { payload: ids }) => {
      state.entries = state.entries.filter((entry) => !ids.includes(entry.id));
    },
    accountDeleted: (state, { payload: userId }) => {
      state.entries = withoutFavouritesOf(userId, state.entries);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownerLeft, (state, { payload: { held, isReplaced } }) => {
      // Someone whose session merely expired may come back for their unsent favourites.
      const kept = isReplaced ? held.entries : withoutFavouritesOf(held.ownerId, held.entries);
      state.entries = kept.map((entry) => (isFavourites(entry) ? entry : leftBehind(entry)));
    }),
});

export const { entryQueued, entriesRemoved, accountDeleted } = outboxSlice.actions;
export const selectOutbox = (state) => state.outbox.entries;

export default outboxSlice.reducer;
