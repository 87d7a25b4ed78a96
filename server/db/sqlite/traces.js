// SQLite zeroes a deleted row (secure_delete), but two kinds of trace outlast that. The log holds
// the page as it was, so it is emptied before the deletion is answered. And about one row in a
// thousand has left a copy in a page that it was moved from, which only a vacuum removes.

const DELETES_A_PERSON = /^delete from "(users|viewingRequests)"/;
const WAIT_FOR_READERS_MS = 250;

/** The file's `user_version` once it holds no traces. It is 0 in any that was never vacuumed. */
export const CLEAN = 1;

/** A long read, such as a backup's, keeps the log in use. The next sweep then empties it. */
const emptyLog = (database) => {
  database.pragma(`busy_timeout = ${WAIT_FOR_READERS_MS}`);
  try {
    const [{ busy }] = database.pragma("wal_checkpoint(TRUNCATE)");
    return !busy;
  } finally {
    database.pragma("busy_timeout = 0");
  }
};

const vacuum = (database) => {
  try {
    database.exec("vacuum");
  } catch (error) {
    // It is written to the log first, which would keep all the room that it had taken.
    emptyLog(database);
    throw error;
  }
  if (emptyLog(database)) database.pragma(`user_version = ${CLEAN}`);
  return { rows: [] };
};

/** Wraps the writing connection's `run`, so that no route has to remember any of this. */
export const erasingTraces = (database, run) => {
  let hasDeleted = false;
  return (query) => {
    if (query.sql === "vacuum") return vacuum(database);
    const result = run(query);
    if (DELETES_A_PERSON.test(query.sql) && (result.numAffectedRows || result.rows.length)) {
      database.pragma("user_version = 0");
      hasDeleted = true;
    }
    if (hasDeleted && !database.inTransaction) {
      hasDeleted = false;
      try {
        emptyLog(database);
      } catch {
        // The deletion is committed, and must not seem to have failed. The sweep retries and reports.
      }
    }
    return result;
  };
};
