import { createSlice } from "@reduxjs/toolkit";

const outboxSlice = createSlice({
  name: "outbox",
  /** `{id, kind, ownerId, payload}`, oldest first. */
  initialState: { entries: [] },
  reducers: {
    entryQueued: (state, { payload: entry }) => {
      state.entries.push(entry);
    },
    entriesRemoved: (state, { payload: ids }) => {
      state.entries = state.entries.filter((entry) => !ids.includes(entry.id));
    },
  },
});

export const { entryQueued, entriesRemoved } = outboxSlice.actions;
export const selectOutbox = (state) => state.outbox.entries;

export default outboxSlice.reducer;
