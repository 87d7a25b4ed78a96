// What lies under XMLHttpRequest, `fetch` and NetInfo.
import { emitDeviceEvent } from "./events.js";

const headerPairs = (headers) =>
  Array.isArray(headers) ? Array.from(headers, (pair) => [...pair]) : Object.entries(headers);

/** The app reaches its own server and nothing else, and only while it runs and has a signal. */
export const createNetwork = ({ js, server, device, meter, stopped }) => {
  const { origin } = new URL(server);
  let signalLost = new AbortController();
  const state = () => ({
    type: device.isOnline ? "cellular" : "none",
    isConnected: device.isOnline,
    details: {},
  });

  const request = (address, options = {}) =>
    meter.charge("host", async () => {
      if (!device.isOnline) throw new Error("The Internet connection appears to be offline.");
      if (new URL(address).origin !== origin) throw new Error(`Not on the server: ${address}`);
      const signal = AbortSignal.any([stopped, signalLost.signal, options.signal].filter(Boolean));
      return fetch(address, { ...options, signal });
    });

  const setOnline = (isOnline) => {
    device.isOnline = isOnline;
    if (isOnline) signalLost = new AbortController();
    else signalLost.abort();
    emitDeviceEvent(js, "netInfo.networkStatusDidChange", state());
  };

  return { request, setOnline, state };
};

/** The two systems take their arguments differently. */
export const networking = ({ js, os, network }) => {
  const cancellers = new Map();
  const send = async (id, { method, url, headers, data, timeout }) => {
    const tell = (name, ...details) => emitDeviceEvent(js, name, [id, ...details]);
    const canceller = new AbortController();
    cancellers.set(id, canceller);
    const timedOut = timeout > 0 ? [AbortSignal.timeout(timeout)] : [];
    try {
      const response = await network.request(url, {
        method,
        headers: headerPairs(headers),
        body: data?.string,
        signal: AbortSignal.any([canceller.signal, ...timedOut]),
      });
      const text = await response.text();
      tell("didReceiveNetworkResponse", response.status, Object.fromEntries(response.headers), url);
      tell("didReceiveNetworkData", text);
      tell("didCompleteNetworkResponse", null);
    } catch (error) {
      tell("didCompleteNetworkResponse", String(error), error.name === "TimeoutError");
    } finally {
      cancellers.delete(id);
    }
  };

  let lastId = 0;
  const sendRequest = {
    ios: (query, giveId) => {
      giveId(++lastId);
      send(lastId, query);
    },
    android: (method, url, id, headers, data, _type, _isIncremental, timeout) =>
      void send(id, { method, url, headers, data, timeout }),
  };
  return { sendRequest: sendRequest[os], abortRequest: (id) => cancellers.get(id)?.abort() };
};

/** expo/fetch, which the app uses for the live stream and for the pictures that it keeps. */
export const fetchModule = ({ js, network }) => {
  const answers = new WeakMap();

  const stream = async (response) => {
    const tell = (...args) => js.enter("stream", () => response.emit(...args));
    try {
      for await (const chunk of answers.get(response).body) {
        tell("didReceiveResponseData", js.bytesOf(chunk));
      }
      tell("didComplete");
    } catch (error) {
      tell("didFailWithError", String(error));
    }
  };

  const NativeResponse = (response) => ({
    get _rawHeaders() {
      return [...answers.get(response).headers];
    },
    get status() {
      return answers.get(response).status;
    },
    text: () => answers.get(response).text(),
    arrayBuffer: async () => js.bytesOf(await answers.get(response).arrayBuffer()).buffer,
    startStreaming: () => {
      setImmediate(stream, response);
      return null;
    },
    cancelStreaming() {},
  });

  const NativeRequest = (_request, response) => {
    const canceller = new AbortController();
    return {
      start: async (url, { method, headers }, body) => {
        const options = { method, headers: headerPairs(headers), body, signal: canceller.signal };
        answers.set(response, await network.request(url, options));
      },
      cancel: () => canceller.abort(),
    };
  };

  return { NativeResponse, NativeRequest };
};
