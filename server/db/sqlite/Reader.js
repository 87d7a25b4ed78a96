import { Mutex } from "async-mutex";
import { connect } from "./connect.js";

/** The connection for queries. It is on the main thread, since a query never waits for a commit. */
export class Reader {
  lock = new Mutex();
  #database;

  constructor(file) {
    ({ database: this.#database, run: this.run } = connect(file));
    this.#database.pragma("query_only = ON");
  }

  get inTransaction() {
    return this.#database.inTransaction;
  }

  *stream({ sql, parameters }) {
    for (const row of this.#database.prepare(sql).iterate(parameters)) yield { rows: [row] };
  }

  close() {
    this.#database.close();
  }
}
