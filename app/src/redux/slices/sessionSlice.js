import { createSlice } from "@reduxjs/toolkit";

// Only who is signed in. The token never enters Redux, whose storage is not encrypted.
const sessionSlice = createSlice({
  name: "session",
  initialState: { user: null, hasExpired: false },
  reducers: {
    /** `{id, email, role}` */
    signedIn: (_state, { payload: user }) => ({ user, hasExpired: false }),
    roleChanged: (state, { payload: role }) => {
      state.user.role = role;
    },
    /** Kept until the session ends, since the server's answer may be lost. */
    deletionAsked: (state) => {
      state.hasAskedToDelete = true;
    },
    /** `{userId, reason}`, where the reason is "chosen", "deleted" or "expired". */
    signedOut: (_state, { payload }) => ({ user: null, hasExpired: payload.reason === "expired" }),
  },
  selectors: {
    selectUser: (state) => state.user,
    selectHasExpired: (state) => state.hasExpired,
    selectHasAskedToDelete: (state) => Boolean(state.hasAskedToDelete),
  },
});

export const { signedIn, roleChanged, deletionAsked, signedOut } = sessionSlice.actions;
export const { selectUser, selectHasExpired, selectHasAskedToDelete } = sessionSlice.selectors;
export default sessionSlice.reducer;
