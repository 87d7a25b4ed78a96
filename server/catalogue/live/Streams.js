import { ApiError, tooManyRequests } from "../../http/errors.js";
import { networkOf } from "../../http/network.js";

const MAX_STREAMS = 20_000;
const RETRY_AFTER_S = 60;
const MAX_UNREAD_BYTES = 1024 * 1024;

const HEADERS = {
  "content-type": "text/event-stream; charset=utf-8",
  "cache-control": "no-store, no-transform",
  "x-content-type-options": "nosniff",
  // Asks nginx to pass each event on instead of buffering.
  "x-accel-buffering": "no",
  connection: "close",
};

const encode = (event, data) => Buffer.from(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);

/** This instance's open server-sent event streams. */
export class Streams {
  #responses = new Set();
  #countFrom = new Map();
  #isClosed = false;
  #capacity;

  constructor(capacity = MAX_STREAMS) {
    this.#capacity = capacity;
  }

  get size() {
    return this.#responses.size;
  }

  open(reply, event, data) {
    if (this.size >= this.#capacity) throw new ApiError(503, "busy", "Too many streams are open.");
    const network = networkOf(reply.request);
    // As much as half, because a mobile network puts thousands of phones behind one address.
    if (this.#countFrom.get(network) >= this.#capacity / 2) {
      throw tooManyRequests(RETRY_AFTER_S, "Too many streams are open from this address.");
    }
    const response = reply.hijack().raw;
    if (response.destroyed) return;
    this.#responses.add(response);
    this.#count(network, 1);
    response.on("close", () => {
      this.#responses.delete(response);
      this.#count(network, -1);
    });
    response.writeHead(200, HEADERS).write(encode(event, data));
    if (this.#isClosed) this.endAll();
  }

  #count(network, change) {
    const count = (this.#countFrom.get(network) ?? 0) + change;
    if (count > 0) this.#countFrom.set(network, count);
    else this.#countFrom.delete(network);
  }

  /** One buffer serves every stream. A reader that falls behind is cut off, and can catch up. */
  broadcast(event, data) {
    const bytes = encode(event, data);
    for (const response of this.#responses) {
      if (response.writableLength > MAX_UNREAD_BYTES) response.destroy();
      else response.write(bytes);
    }
  }

  endAll() {
    for (const response of this.#responses) {
      if (response.writableLength > 0) response.destroy();
      else response.end();
    }
    this.#responses.clear();
  }

  /** Also ends any stream that is still on its way to opening. */
  close() {
    this.#isClosed = true;
    this.endAll();
  }
}
