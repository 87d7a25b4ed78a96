import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { Mutex, withTimeout } from "async-mutex";
import { BUSY_TIMEOUT_MS } from "./connect.js";

// Not SQLite's own code, which a session takes as a reason to try again.
const STILL_BUSY = Object.assign(new Error("an earlier write has not finished"), { code: "HUNG" });

/** The connection for writes. It has a thread of its own, since each commit waits for the disk. */
export class Writer {
  lock = withTimeout(new Mutex(), BUSY_TIMEOUT_MS, STILL_BUSY);
  inTransaction = false;
  #thread;
  #onReply;

  constructor(file) {
    this.#thread = new Worker(new URL("./writerThread.js", import.meta.url), {
      workerData: file,
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 4 },
    });
    this.#thread.on("message", (reply) => this.#onReply(reply)).unref();
  }

  /** One at a time, under `lock`. The thread keeps the process alive only while it has work. */
  async run({ sql, parameters }) {
    const { result, failure, inTransaction } = await new Promise((resolve) => {
      this.#onReply = resolve;
      this.#thread.postMessage({ sql, parameters });
      this.#thread.ref();
    });
    this.#thread.unref();
    this.inTransaction = inTransaction;
    if (failure) throw Object.assign(new Error(failure.message), failure);
    return result;
  }

  async *stream(query) {
    yield this.run(query);
  }

  async close() {
    this.#thread.ref();
    this.#thread.postMessage(null);
    await once(this.#thread, "exit");
  }
}
