import { NO_FILTERS } from "@new-homes/domain/plots/plotFilters";
import { createSlice } from "@reduxjs/toolkit";

const searchFiltersSlice = createSlice({
  name: "searchFilters",
  initialState: { chosen: NO_FILTERS },
  reducers: {
    filtersChanged: (state, { payload: filters }) => {
      state.chosen = filters;
    },
  },
});

export const { filtersChanged } = searchFiltersSlice.actions;

export const selectSearchFilters = (state) => state.searchFilters.chosen;

export default searchFiltersSlice.reducer;
