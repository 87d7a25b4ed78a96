import { createAction } from "@reduxjs/toolkit";
import { ownerRestored, signedIn, signedOut } from "./slices/sessionSlice";

/**
 * Reaches a slice that has just started afresh, with `{held, isReplaced}`: what it held before, and
 * whether someone else has signed in. It is a slice's one chance to keep something.
 */
export const ownerLeft = createAction("session/ownerLeft");

const ownerAfter = (action, ownerId) => {
  if (ownerRestored.match(action)) return action.payload;
  if (signedIn.match(action)) return action.payload.id;
  return signedOut.match(action) && action.payload.reason !== "expired" ? null : ownerId;
};

/**
 * Makes a slice start afresh when the device's owner leaves. What a guest did passes to whoever
 * signs in. The slice's row is tagged with its `ownerId`, so one that a crash left behind is
 * recognised at the next launch.
 */
export const owned = (reducer) => (state, action) => {
  const heldFor = state?.ownerId ?? null;
  const ownerId = ownerAfter(action, heldFor);
  const next =
    heldFor === null || heldFor === ownerId
      ? reducer(state, action)
      : reducer(undefined, ownerLeft({ held: state, isReplaced: ownerId !== null }));
  return next.ownerId === ownerId ? next : { ...next, ownerId };
};
