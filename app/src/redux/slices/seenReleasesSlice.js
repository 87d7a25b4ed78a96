// Shell: map replaces this file.
import { createSlice } from "@reduxjs/toolkit";

const seenReleasesSlice = createSlice({ name: "seenReleases", initialState: {}, reducers: {} });

export default seenReleasesSlice.reducer;
