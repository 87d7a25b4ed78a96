import { createSlice } from "@reduxjs/toolkit";
import { signedIn, signedOut } from "./sessionSlice";

// Enough to recognise whatever a server restored from backup would send again.
const MOST_REMEMBERED = 500;

const UNREGISTERED = { ownerId: null, isListening: false };

const leave = (state) => {
  if (state.ownerId === null && state.cursor === null) return;
  Object.assign(state, UNREGISTERED, { isLeaving: true, cursor: null, shownIds: [] });
};

/** This device's part in alerts. The buyer's choices belong to the account, and to react-query. */
const alertsSlice = createSlice({
  name: "alerts",
  initialState: {
    /** `ownerId` is whose alerts it collects, and `isListening` whether they want any. */
    ...UNREGISTERED,
    /** The server has yet to be told that the owner left. */
    isLeaving: false,
    cursor: null,
    shownIds: [],
    hasAskedPermission: false,
  },
  reducers: {
    deviceRegistered: (state, { payload: ownerId }) => ({ ...state, ownerId, isLeaving: false }),
    deviceForgotten: (state) => ({ ...state, ...UNREGISTERED, isLeaving: false }),
    inboxRead: (state, { payload: { cursor, isListening } }) => {
      Object.assign(state, { cursor, isListening });
    },
    alertsShown: (state, { payload: ids }) => {
      const kept = state.shownIds.filter((id) => !ids.includes(id)).slice(-MOST_REMEMBERED);
      state.shownIds = [...kept, ...ids];
    },
    permissionAsked: (state) => {
      state.hasAskedPermission = true;
    },
  },
  extraReducers: (builder) =>
    builder
      // Alerts outlive an expired session, or they would stop for whoever stays away longest.
      .addCase(signedOut, (state, { payload }) => {
        if (payload.reason !== "expired") leave(state);
      })
      .addCase(signedIn, (state, { payload: user }) => {
        if (state.ownerId !== null && state.ownerId !== user.id) leave(state);
      }),
});

export const { deviceRegistered, deviceForgotten, inboxRead, alertsShown, permissionAsked } =
  alertsSlice.actions;
export const selectAlertDevice = (state) => state.alerts;
export default alertsSlice.reducer;
