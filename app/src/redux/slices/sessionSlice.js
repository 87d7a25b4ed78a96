import { createSlice } from "@reduxjs/toolkit";

const editorIdOf = ({ user, lapsedEditorId = null }) =>
  user?.role === "editor" ? user.id : lapsedEditorId;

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
    signedOut: (state, { payload }) =>
      payload.reason === "expired"
        ? { user: null, hasExpired: true, lapsedEditorId: editorIdOf(state) }
        : { user: null, hasExpired: false },
  },
  selectors: {
    selectUser: (state) => state.user,
    /** Whose work the Editor holds. It outlasts an expired session, until anyone signs in. */
    selectEditorId: editorIdOf,
    selectHasExpired: (state) => state.hasExpired,
    selectHasAskedToDelete: (state) => Boolean(state.hasAskedToDelete),
  },
});

export const { signedIn, roleChanged, deletionAsked, signedOut } = sessionSlice.actions;
export const { selectUser, selectEditorId, selectHasExpired, selectHasAskedToDelete } =
  sessionSlice.selectors;
export default sessionSlice.reducer;
