import { createSlice } from "@reduxjs/toolkit";

export const MOST_COMPARED = 3;

const compareSlice = createSlice({
  name: "compare",
  initialState: {
    plotIds: [],
    /** By plot id, `{plotNumber, houseTypeName, place}`: all that is left of a withdrawn plot. */
    names: {},
  },
  reducers: {
    addedToCompare: ({ plotIds }, { payload: plotId }) => {
      if (plotIds.length < MOST_COMPARED && !plotIds.includes(plotId)) plotIds.push(plotId);
    },
    removedFromCompare: (state, { payload: plotId }) => {
      state.plotIds = state.plotIds.filter((id) => id !== plotId);
    },
    comparedPlotsNamed: (state, { payload: names }) => {
      state.names = names;
    },
    comparisonPutBack: (state, { payload: { plotIds, names } }) => ({ ...state, plotIds, names }),
  },
  selectors: {
    selectComparedIds: (state) => state.plotIds,
    selectComparedNames: (state) => state.names,
  },
});

export const { addedToCompare, comparedPlotsNamed, comparisonPutBack, removedFromCompare } =
  compareSlice.actions;
export const { selectComparedIds, selectComparedNames } = compareSlice.selectors;

export default compareSlice.reducer;
