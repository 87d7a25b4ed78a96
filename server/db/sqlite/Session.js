import { setTimeout as sleep } from "node:timers/promises";
import { CompiledQuery, SelectQueryNode } from "kysely";
import { BUSY_TIMEOUT_MS } from "./connect.js";

const LONGEST_PAUSE_MS = 20;

// SQLite's own wait for another process's lock would hold up everything queued behind it, each for
// its own full time, so the waiting is done here.
const onceUnlocked = async (attempt) => {
  const deadline = performance.now() + BUSY_TIMEOUT_MS;
  for (let pauseMs = 1; ; pauseMs = Math.min(pauseMs + 1, LONGEST_PAUSE_MS)) {
    try {
      return await attempt();
    } catch (error) {
      if (!error.code?.startsWith("SQLITE_BUSY") || performance.now() > deadline) throw error;
    }
    await sleep(pauseMs);
  }
};

/**
 * What Kysely takes for a connection. A lone statement borrows the reader or the writer, as it
 * needs, and a transaction holds one of them until it ends.
 */
export class Session {
  #reader;
  #writer;
  #held = null;

  constructor(reader, writer) {
    this.#reader = reader;
    this.#writer = writer;
  }

  async executeQuery(query) {
    if (!this.#held) {
      const side = SelectQueryNode.is(query.query) ? this.#reader : this.#writer;
      return onceUnlocked(() => side.lock.runExclusive(() => side.run(query)));
    }
    // After some failures, such as a full disk, SQLite rolls back by itself.
    if (!this.#held.inTransaction) throw new Error("This transaction has been rolled back.");
    return onceUnlocked(() => this.#held.run(query));
  }

  async *streamQuery(query) {
    if (!this.#held) throw new Error("Rows can be streamed only within a transaction.");
    yield* this.#held.stream(query);
  }

  // A plain "begin" takes the write lock late, and then fails at once if another process has it.
  begin({ isReadOnly }) {
    const [side, sql] = isReadOnly ? [this.#reader, "begin"] : [this.#writer, "begin immediate"];
    return onceUnlocked(async () => {
      await side.lock.acquire();
      try {
        await side.run(CompiledQuery.raw(sql));
        this.#held = side;
      } catch (error) {
        side.lock.release();
        throw error;
      }
    });
  }

  async commit() {
    await this.executeQuery(CompiledQuery.raw("commit"));
    this.#letGo();
  }

  async rollBack() {
    try {
      if (this.#held.inTransaction) await this.#held.run(CompiledQuery.raw("rollback"));
    } finally {
      this.#letGo();
    }
  }

  #letGo() {
    this.#held.lock.release();
    this.#held = null;
  }
}
