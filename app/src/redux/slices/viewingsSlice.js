import { createSlice } from "@reduxjs/toolkit";
import { ownerLeft } from "../owned";

const viewingsSlice = createSlice({
  name: "viewings",
  initialState: {
    lastSentAt: null,
    /** `{id, request, developmentName, reason, fields}`, until the buyer has seen to it. */
    refused: [],
    /** How many times an owner has left this device. */
    departures: 0,
  },
  reducers: {
    guardSet: (state, { payload: sentAt }) => {
      state.lastSentAt = sentAt;
    },
    requestRefused: (state, { payload: refusal }) => {
      state.refused = [...state.refused.filter(({ id }) => id !== refusal.id), refusal];
      // A request that did not get through may be corrected and sent at once.
      if (state.lastSentAt === refusal.request.writtenAt) state.lastSentAt = null;
    },
    refusalDismissed: (state, { payload: id }) => {
      state.refused = state.refused.filter((refusal) => refusal.id !== id);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownerLeft, (state, { payload: { held } }) => {
      state.departures = held.departures + 1;
    }),
});

export const { guardSet, requestRefused, refusalDismissed } = viewingsSlice.actions;
export const selectLastSentAt = (state) => state.viewings.lastSentAt;
export const selectRefused = (state) => state.viewings.refused;
export const selectDepartures = (state) => state.viewings.departures;

export default viewingsSlice.reducer;
