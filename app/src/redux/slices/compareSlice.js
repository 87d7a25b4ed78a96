import { createSlice } from "@reduxjs/toolkit";

export const MOST_COMPARED = 3;

const compareSlice = createSlice({
  name: "compare",
  initialState: { plotIds: [] },
  reducers: {
    addedToCompare: ({ plotIds }, { payload: plotId }) => {
      if (plotIds.length < MOST_COMPARED && !plotIds.includes(plotId)) plotIds.push(plotId);
    },
    removedFromCompare: (state, { payload: plotId }) => {
      state.plotIds = state.plotIds.filter((id) => id !== plotId);
    },
  },
  selectors: { selectComparedIds: (state) => state.plotIds },
});

export const { addedToCompare, removedFromCompare } = compareSlice.actions;
export const { selectComparedIds } = compareSlice.selectors;

export default compareSlice.reducer;
