import { createSlice } from "@reduxjs/toolkit";

const editorIdOf = ({ user, lapsedEditorId = null }) =>
  user?.role === "editor" ? user.id : lapsedEditorId;

// The token never enters Redux, whose storage is not encrypted.
const sessionSlice = createSlice({
  name: "session",
  initialState: {
    /** Who is signed in. */
    user: null,
    /** Whose data the device holds: null for a guest's, and undefined until that is known. */
    ownerId: undefined,
  },
  reducers: {
    ownerRestored: (state, { payload: ownerId }) => {
      state.ownerId = ownerId;
    },
    /** `{id, email, role}` */
    signedIn: (_state, { payload: user }) => ({ user, ownerId: user.id }),
    roleChanged: (state, { payload: role }) => {
      state.user.role = role;
    },
    /** `{reason}`, which is "chosen", "deleted" or "expired". Only the last keeps the owner. */
    signedOut: (state, { payload }) =>
      payload.reason === "expired"
        ? { user: null, ownerId: state.ownerId, lapsedEditorId: editorIdOf(state) }
        : { user: null, ownerId: null },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectOwnerId: (state) => state.ownerId ?? null,
    /** Whose work the Editor holds. It outlasts an expired session, until anyone signs in. */
    selectEditorId: editorIdOf,
    selectHasExpired: ({ user, ownerId }) => !user && Boolean(ownerId),
  },
});

export const { ownerRestored, signedIn, roleChanged, signedOut } = sessionSlice.actions;
export const { selectUser, selectUserId, selectOwnerId, selectEditorId, selectHasExpired } =
  sessionSlice.selectors;
export default sessionSlice.reducer;
