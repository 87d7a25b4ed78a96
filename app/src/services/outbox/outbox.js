import { onlineManager } from "@tanstack/react-query";
import { entriesRemoved, entryQueued, selectOutbox } from "../../redux/slices/outboxSlice";
import { selectUserId } from "../../redux/slices/sessionSlice";
import store, { confirmStored, watchStore } from "../../redux/store";
import oneAtATime from "../../utils/oneAtATime";
import randomId from "../../utils/randomId";
import ApiError from "../api/ApiError";
import createRetry from "../api/createRetry";
import { reportError } from "../../utils/crashes/crashReports";

// What the buyer did and the server has yet to hear. Entries of one kind go in order. Each kind
// has its own lane, so that trouble with one does not hold up another.

let lanes = new Map();
const beingWritten = new Set();

const isOwnerSignedIn = ({ ownerId }) =>
  ownerId !== null && ownerId === selectUserId(store.getState());

const createLane = (kind, { send, onRefused, needsOwner = false }) => {
  const retry = createRetry(() => drain());
  let isOpen = true;
  const awaitingRun = [];

  const nextEntry = () =>
    selectOutbox(store.getState()).find(
      (entry) => entry.kind === kind && (!needsOwner || isOwnerSignedIn(entry)),
    );

  const deliver = async (entry) => {
    try {
      await send(entry, { signedInAs: entry.ownerId });
    } catch (error) {
      // No buyer's route answers 403, so it comes from something on the way and may pass.
      if (!error.isRefusal || error.status === 403) throw error;
      await onRefused(entry, error);
    }
    store.dispatch(entriesRemoved([entry.id]));
  };

  const drain = oneAtATime(async () => {
    retry.cancel();
    try {
      for (let entry = nextEntry(); isOpen && entry; entry = nextEntry()) {
        if (beingWritten.has(entry.id)) return;
        await deliver(entry);
        retry.reset();
      }
    } catch (error) {
      if (!(error instanceof ApiError)) reportError(error, `sending ${kind}`);
      retry.later();
    } finally {
      awaitingRun.splice(0).forEach((resolve) => resolve());
    }
  });

  /** Unlike `drain`, ends with a run already under way, which reaches a new entry or fails. */
  const attempt = () => {
    drain();
    return new Promise((resolve) => awaitingRun.push(resolve));
  };

  const close = () => {
    isOpen = false;
    retry.stop();
  };

  return { drain, attempt, close };
};

/** Tries everything that is waiting. Resolves when each lane is empty or has met a fault. */
export const sendOutbox = () => Promise.all([...lanes.values()].map((lane) => lane.drain()));

/**
 * Resolves with `{id, tried}` once the entry is in storage. If it cannot be stored, rejects and
 * drops it. `tried` resolves when its lane is next empty or meets a fault.
 */
export const enqueue = async (kind, payload, ownerId = selectUserId(store.getState())) => {
  const entry = { id: randomId(), kind, ownerId, payload };
  beingWritten.add(entry.id);
  store.dispatch(entryQueued(entry));
  try {
    await confirmStored("outbox");
  } catch (error) {
    store.dispatch(entriesRemoved([entry.id]));
    lanes.get(kind)?.drain();
    throw error;
  } finally {
    beingWritten.delete(entry.id);
  }
  return { id: entry.id, tried: lanes.get(kind)?.attempt() };
};

/**
 * Sends until the returned function is called. `senders` maps each kind to:
 * - `send(entry, requestOptions)`, which may be repeated after a lost reply;
 * - `onRefused(entry, error)`, when the server says no, after which the entry is dropped;
 * - `needsOwner`, to hold entries until their owner is signed in. Otherwise they go as a guest's.
 */
export const runOutbox = (senders) => {
  lanes = new Map(Object.entries(senders).map(([kind, how]) => [kind, createLane(kind, how)]));
  const stops = [
    onlineManager.subscribe((isOnline) => isOnline && sendOutbox()),
    watchStore(selectUserId, sendOutbox),
    ...[...lanes.values()].map((lane) => lane.close),
  ];
  sendOutbox();
  return () => stops.forEach((stop) => stop());
};
