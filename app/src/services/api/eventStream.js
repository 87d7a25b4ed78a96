import { createParser } from "eventsource-parser";
import { API_URL } from "../../constants/api";
import createSignal from "../../utils/createSignal";
import createRetry from "./createRetry";

/** The server pings every 20 s. `fetch` has no timeout, so silence is how a dead link shows. */
const LONGEST_SILENCE_MS = 45_000;

const events = createSignal();

/**
 * Calls `listener(data)` for each server event of that name. "hello" opens every connection, so it
 * is the moment to fetch what was missed. "closed" is our own, sent when a connection ends.
 */
export const onStreamEvent = (name, listener) =>
  events.subscribe((heard, data) => heard === name && listener(data));

const readEvents = async (signal, onEvent) => {
  const response = await fetch(`${API_URL}/events`, {
    headers: { Accept: "text/event-stream" },
    signal,
  });
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent });
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
};

/** Keeps the stream open, reconnecting as needed, until the returned function is called. */
export const openEventStream = () => {
  let isWanted = true;
  let request;
  let silence;
  const retry = createRetry(() => connect());

  const hangUp = () => {
    clearTimeout(silence);
    request.abort();
  };
  const expectWord = () => {
    clearTimeout(silence);
    silence = setTimeout(hangUp, LONGEST_SILENCE_MS);
  };

  const hear = ({ event, data }) => {
    if (!isWanted) return;
    retry.reset();
    expectWord();
    events.emit(event, data ? JSON.parse(data) : null);
  };

  // However a connection ends, the remedy is the same, and polling covers the gap.
  const reconnect = () => {
    if (!isWanted) return;
    hangUp();
    events.emit("closed");
    retry.later();
  };

  const connect = () => {
    request = new AbortController();
    expectWord();
    readEvents(request.signal, hear).then(reconnect, reconnect);
  };

  connect();
  return () => {
    isWanted = false;
    retry.stop();
    hangUp();
    events.emit("closed");
  };
};
