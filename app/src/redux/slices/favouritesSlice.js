import { createSlice } from "@reduxjs/toolkit";

// An account's own favourites are server data: see services/favourites.
const favouritesSlice = createSlice({
  name: "favourites",
  initialState: {
    /** Saved without an account: `{plotId, savedPriceGbp, savedStatus, createdAt}`. */
    guest: [],
    /** The account whose favourites are on show. It outlasts an expired session. */
    ownerId: null,
    /** By plot id, `{title, place}`, so that a plot can still be named once it is withdrawn. */
    names: {},
  },
  reducers: {
    guestFavouritesSet: (state, { payload }) => ({ ...state, guest: payload }),
    ownerChanged: (state, { payload }) => ({ ...state, ownerId: payload }),
    namesRemembered: (state, { payload }) => ({ ...state, names: payload }),
  },
});

export const { guestFavouritesSet, ownerChanged, namesRemembered } = favouritesSlice.actions;

export default favouritesSlice.reducer;
