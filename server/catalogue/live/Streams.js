import { ApiError } from "../../http/errors.js";

const MAX_STREAMS = 20_000;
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
  #isClosed = false;

  get size() {
    return this.#responses.size;
  }

  open(reply, event, data) {
    if (this.size >= MAX_STREAMS) throw new ApiError(503, "busy", "Too many streams are open.");
    const response = reply.hijack().raw;
    if (response.destroyed) return;
    this.#responses.add(response);
    response.on("close", () => this.#responses.delete(response));
    response.writeHead(200, HEADERS).write(encode(event, data));
    if (this.#isClosed) this.endAll();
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
