import { secondsUntilResend } from "@new-homes/domain/viewings";
import { navigationRef } from "../navigationRef";
import { selectOutbox } from "../../redux/slices/outboxSlice";
import {
  guardSet,
  refusalDismissed,
  requestRefused,
  selectLastSentAt,
  selectRefused,
} from "../../redux/slices/viewingsSlice";
import store, { confirmStored } from "../../redux/store";
import { showToast } from "../toast";
import client from "../api/client";
import { getConnection } from "../api/connection";
import { reportError } from "../../utils/crashes/crashReports";
import { enqueue } from "../outbox/outbox";
import { ownerId } from "../session/session";
import { storageAdvice } from "../storage/storageAdvice";

export const VIEWING = "viewing";

/** For each request on its first try, whether its form is still there to show a refusal. */
const firstTries = new Map();

const SEE_WHY = {
  label: "See why",
  onPress: () => navigationRef.navigate("Tabs", { screen: "Account" }, { pop: true }),
};

const tellOfRefusal = ({ developmentName }, action) =>
  showToast(`Request for ${developmentName} not sent`, { icon: "alert-circle-outline", action });

/** Read afresh, since they may have left while it was on its way. */
const hasWriterLeft = (id) => {
  const entry = selectOutbox(store.getState()).find((queued) => queued.id === id);
  return !entry || entry.isLeftBehind || ![null, ownerId()].includes(entry.ownerId);
};

/** For the outbox. An entry's id is the request's, so a repeat makes no duplicate. */
export const viewingSender = {
  send: ({ id, payload }, options) =>
    client.post("/viewing-requests", { id, ...payload.request }, options),

  onRefused: async ({ id, payload }, { message, fields }) => {
    // Its writer has signed out, so the words would come back to someone else.
    if (hasWriterLeft(id)) return tellOfRefusal(payload);
    store.dispatch(requestRefused({ id, ...payload, reason: message, fields }));
    // The outbox is about to drop the only other copy of the buyer's words.
    await confirmStored("viewings");
    if (!firstTries.get(id)?.()) tellOfRefusal(payload, SEE_WHY);
  },
};

/**
 * Stores the request, then gives it one try unless we are offline. Resolves to its id once it
 * is sent or waiting. If the server refuses that first try, rejects with its `message` and `fields`.
 */
export const requestViewing = async (fields, { developmentName, isFormOpen }) => {
  if (secondsUntilResend(selectLastSentAt(store.getState()), Date.now()) > 0) {
    throw new Error("You have only just sent a request. Please wait a moment.");
  }
  const request = { ...fields, writtenAt: new Date().toISOString() };
  store.dispatch(guardSet(request.writtenAt));
  const { id, tried } = await enqueue(VIEWING, { request, developmentName }).catch((cause) => {
    store.dispatch(guardSet(null));
    reportError(cause, "storing a viewing request");
    throw new Error(`This device couldn’t save your request. ${storageAdvice(cause)}`, { cause });
  });
  if (getConnection().failure === null) {
    firstTries.set(id, isFormOpen);
    await tried;
    firstTries.delete(id);
  }
  const refusal = selectRefused(store.getState()).find((refused) => refused.id === id);
  if (!refusal || !isFormOpen()) return id;
  store.dispatch(refusalDismissed(id));
  throw Object.assign(new Error(refusal.reason), { fields: refusal.fields });
};
