// Shell: accounts replaces this file.
import { createSlice } from "@reduxjs/toolkit";

const initialState = { userId: null };

const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (_state, { payload }) => ({ userId: payload.userId }),
    sessionExpired: () => initialState,
    signedOut: () => initialState,
  },
});

export const { signedIn, sessionExpired, signedOut } = sessionSlice.actions;
export const selectUserId = (state) => state.session.userId;

export default sessionSlice.reducer;
