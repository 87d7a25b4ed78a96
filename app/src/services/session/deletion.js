import { accountDeleted, selectOutbox } from "../../redux/slices/outboxSlice";
import store from "../../redux/store";
import client from "../api/client";
import { endSession, loseSession, ownerId, signedInId } from "./session";

/** `{isLastEditor, soleEditorOf}`: what nobody could edit once this account has gone. */
export const fetchDependence = async () => (await client.get("/account")).data;

export const deleteAccount = async () => {
  const userId = signedInId();
  await client.delete("/account").catch((error) => {
    if (error.code !== "account_deleted") throw error;
  });
  // Another request's 401 may have told the device first.
  if (userId === ownerId()) await endSession("deleted");
};

/** Those whose sessions expired here, leaving the device's data or some unsent changes. */
const absentPeople = () => {
  const waiting = selectOutbox(store.getState()).map((entry) => entry.ownerId);
  return new Set([ownerId(), ...waiting].filter((id) => id && id !== signedInId()));
};

/** They have no token to be refused, so the device has to ask whether their accounts are gone. */
export const checkForDeletions = async () => {
  for (const userId of absentPeople()) {
    const { data } = await client.get(`/accounts/${userId}/deletion`, { signedInAs: null });
    if (!data.isDeleted) continue;
    if (userId === ownerId()) await loseSession("deleted");
    else store.dispatch(accountDeleted(userId));
  }
};
