import { sql } from "kysely";
import { connectionOptions, ImpatientClient, isPostgres } from "../../db/postgres.js";

const CHANNEL = "catalogue";
const RECONNECT_MS = 1000;

/** PostgreSQL delivers this on commit. It says only "look now": the changes are read by version. */
export const wakeOtherInstances = async (trx) => {
  if (isPostgres(trx)) await sql`notify ${sql.id(CHANNEL)}`.execute(trx);
};

/** Calls `wake` after any instance commits, until the returned function is called. */
export const listenForWakeUps = async ({ databaseUrl, databaseWaitMs }, wake, log) => {
  let client, retry;
  let isStopped = false;
  const warn = ({ message }) => log.warn({ reason: message }, "not listening for other instances");

  const connect = () => {
    client = new ImpatientClient(connectionOptions(databaseUrl, databaseWaitMs));
    client.on("notification", wake).on("error", warn);
    client.once("end", () => {
      if (!isStopped) retry = setTimeout(connect, RECONNECT_MS);
    });
    return client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(warn);
  };

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
};
