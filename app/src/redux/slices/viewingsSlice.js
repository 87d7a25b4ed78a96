import { createSlice } from "@reduxjs/toolkit";

const viewingsSlice = createSlice({
  name: "viewings",
  /** `refused` holds `{id, request, developmentName, reason, fields}` until the buyer has seen to it. */
  initialState: { lastSentAt: null, refused: [] },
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
});

export const { guardSet, requestRefused, refusalDismissed } = viewingsSlice.actions;
export const selectLastSentAt = (state) => state.viewings.lastSentAt;
export const selectRefused = (state) => state.viewings.refused;

export default viewingsSlice.reducer;
