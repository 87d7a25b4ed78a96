import { createSlice } from "@reduxjs/toolkit";
import { ownerLeft } from "../owned";

// Enough to recognise whatever a server restored from backup would send again.
const MOST_REMEMBERED = 500;
const MOST_EARLIER_ALERTS = 50;

const UNREGISTERED = { isRegistered: false, isListening: false };

/** This device's part in alerts. The buyer's choices belong to the account, and to react-query. */
const alertsSlice = createSlice({
  name: "alerts",
  initialState: {
    /** Whether it collects its owner's alerts, even once their session expires, and they want any. */
    ...UNREGISTERED,
    /** The server has yet to be told that the last owner left. */
    isLeaving: false,
    cursor: null,
    shownIds: [],
    /** The latest alerts, newest first, each with its `collectedAt`. */
    recent: [],
    /** The reminders that were set and never called off, so each has rung or is going to. */
    remindedIds: [],
    hasAskedPermission: false,
  },
  reducers: {
    deviceRegistered: (state) => ({ ...state, isRegistered: true, isLeaving: false }),
    deviceForgotten: (state) => ({ ...state, ...UNREGISTERED }),
    deviceUnregistered: (state) => ({ ...state, isLeaving: false }),
    inboxRead: (state, { payload: { cursor, isListening } }) => {
      Object.assign(state, { cursor, isListening });
    },
    alertsShown: (state, { payload: ids }) => {
      const kept = state.shownIds.filter((id) => !ids.includes(id)).slice(-MOST_REMEMBERED);
      state.shownIds = [...kept, ...ids];
    },
    alertsCollected: (state, { payload: { alerts, collectedAt } }) => {
      const latest = alerts.map((alert) => ({ ...alert, collectedAt })).reverse();
      const earlier = state.recent.filter(({ id }) => !alerts.some((alert) => alert.id === id));
      state.recent = [...latest, ...earlier.slice(0, MOST_EARLIER_ALERTS)];
    },
    remindersChanged: (state, { payload: { setIds, cancelledIds } }) => {
      const changed = [...setIds, ...cancelledIds];
      const kept = state.remindedIds.filter((id) => !changed.includes(id));
      state.remindedIds = [...kept, ...setIds].slice(-MOST_REMEMBERED);
    },
    permissionAsked: (state) => {
      state.hasAskedPermission = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownerLeft, (state, { payload: { held } }) => {
      Object.assign(state, { isLeaving: true, hasAskedPermission: held.hasAskedPermission });
    }),
});

export const {
  deviceRegistered,
  deviceForgotten,
  deviceUnregistered,
  inboxRead,
  alertsShown,
  alertsCollected,
  remindersChanged,
  permissionAsked,
} = alertsSlice.actions;
export const selectAlertDevice = (state) => state.alerts;
export const selectRecentAlerts = (state) => state.alerts.recent;
export default alertsSlice.reducer;
