// Shell: data replaces this file.
import { createSlice } from "@reduxjs/toolkit";

const favouritesSlice = createSlice({ name: "favourites", initialState: {}, reducers: {} });

export default favouritesSlice.reducer;
