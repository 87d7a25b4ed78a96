// Shell: map replaces this file.
import { createSlice } from "@reduxjs/toolkit";

const searchFiltersSlice = createSlice({ name: "searchFilters", initialState: {}, reducers: {} });

export default searchFiltersSlice.reducer;
