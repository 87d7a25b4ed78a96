import { createSlice } from "@reduxjs/toolkit";
import { ownerLeft } from "../owned";

// An account's own favourites are server data: see services/favourites.
const favouritesSlice = createSlice({
  name: "favourites",
  initialState: {
    /** Saved without an account: `{plotId, savedPriceGbp, savedStatus, createdAt}`. */
    guest: [],
    /** By plot id, `{title, place}`, so that a plot can still be named once it is withdrawn. */
    names: {},
  },
  reducers: {
    guestFavouritesSet: (state, { payload }) => ({ ...state, guest: payload }),
    namesRemembered: (state, { payload }) => ({ ...state, names: payload }),
  },
  // Plots saved after a session expired are a guest's, and not the leaver's.
  extraReducers: (builder) =>
    builder.addCase(ownerLeft, (state, { payload: { held } }) => {
      state.guest = held.guest;
      for (const { plotId } of held.guest) state.names[plotId] = held.names[plotId];
    }),
});

export const { guestFavouritesSet, namesRemembered } = favouritesSlice.actions;

export default favouritesSlice.reducer;
