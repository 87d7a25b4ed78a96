import { setTimeout as sleep } from "node:timers/promises";
import { gather } from "../alerts/gather.js";
import { claimDue } from "./queue.js";
import { sendBatch } from "./sendBatch.js";

const LOOK_EVERY_MS = 250;
// A query for each mail would take its time from buyers' reads.
const COMPOSE_WAIT_MS = 40;
const LONGEST_PAUSE_MS = 30_000;

/** One instance's share of the mail queue. Nothing that a request does waits for it. */
export class Outbox {
  #app;
  #composers = {};
  #fillers = [];
  #stopping = new AbortController();
  #running;

  constructor(app) {
    this.#app = app;
  }

  /** The demo has no PUBLIC_URL, and links to where it listens. */
  linkTo(path) {
    return (this.#app.settings.publicUrl ?? this.#app.listeningOrigin) + path;
  }

  /**
   * `composeAll(ids)` words the queued mails of one kind. It resolves to a Map from id to
   * `{to, subject, text, html?, unsubscribeUrl?}`, and leaves out any that should no longer go.
   */
  compose(kind, composeAll) {
    this.#composers[kind] = gather(COMPOSE_WAIT_MS, async (ids) => {
      const letters = await composeAll(ids);
      return ids.map((id) => letters.get(id));
    });
  }

  /** `fill()` runs before each look at the queue, and may add to it. */
  fillWith(fill) {
    this.#fillers.push(fill);
  }

  start() {
    this.#running = this.#run();
  }

  async stop() {
    this.#stopping.abort();
    await this.#running;
  }

  async #run() {
    const { signal } = this.#stopping;
    let pauseMs = LOOK_EVERY_MS;
    while (!signal.aborted) {
      const wentWell = await this.#drain(signal).catch(({ message }) => {
        this.#app.log.error({ reason: message }, "cannot work through the mail queue");
      });
      pauseMs = wentWell ? LOOK_EVERY_MS : Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
      await sleep(pauseMs, null, { signal }).catch(() => signal.reason);
    }
  }

  async #drain(signal) {
    const compose = ({ kind, id }) => this.#composers[kind](id);
    let pool;
    try {
      while (!signal.aborted) {
        for (const fill of this.#fillers) await fill();
        const mails = await claimDue(this.#app.db);
        if (mails.length === 0) break;
        pool ??= this.#app.mailer.openPool();
        if (!(await sendBatch(this.#app, mails, { pool, compose, signal }))) return false;
      }
      return true;
    } finally {
      pool?.close();
    }
  }
}
