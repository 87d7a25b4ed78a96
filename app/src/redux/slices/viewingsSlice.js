import { createSlice } from "@reduxjs/toolkit";

const viewingsSlice = createSlice({
  name: "viewings",
  initialState: {
    lastSentAt: null,
    /** `{id, request, developmentName, reason, fields}`, until the buyer has seen to it. */
    refused: [],
    /** How many times a buyer has left this device, and the ids in the outbox when one last did. */
    departures: 0,
    leftBehindIds: [],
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
    buyerLeft: (state, { payload: leftBehindIds }) => {
      Object.assign(state, { refused: [], departures: state.departures + 1, leftBehindIds });
    },
  },
});

export const { guardSet, requestRefused, refusalDismissed, buyerLeft } = viewingsSlice.actions;
export const selectLastSentAt = (state) => state.viewings.lastSentAt;
export const selectRefused = (state) => state.viewings.refused;
export const selectDepartures = (state) => state.viewings.departures;
export const selectLeftBehindIds = (state) => state.viewings.leftBehindIds;

export default viewingsSlice.reducer;
