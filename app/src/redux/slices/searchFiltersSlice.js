import { NO_FILTERS, toggleChoice } from "@new-homes/domain/plotFilters";
import { createSlice } from "@reduxjs/toolkit";

const searchFiltersSlice = createSlice({
  name: "searchFilters",
  initialState: { chosen: NO_FILTERS },
  reducers: {
    filtersChanged: (state, { payload: filters }) => {
      state.chosen = filters;
    },
    choiceToggled: (state, { payload: { list, value } }) => {
      state.chosen = toggleChoice(state.chosen, list, value);
    },
  },
});

export const { choiceToggled, filtersChanged } = searchFiltersSlice.actions;

export const selectSearchFilters = (state) => state.searchFilters.chosen;

export default searchFiltersSlice.reducer;
