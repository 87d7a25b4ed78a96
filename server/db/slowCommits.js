const SLOW_MS = 500;
// Outside a transaction, a write is its own commit.
const COMMITS = /^(commit|insert|update|delete|vacuum)\b/;

const logs = new WeakMap();

/** From now on `log` is warned of each of this database's slow commits. */
export const logSlowCommits = (db, log) => logs.set(db, log);

/** For Kysely's `log`. It names only the kind of statement, as the values can be personal. */
export const noteIfSlow = (db, { query, queryDurationMillis: ms }) => {
  const statement = ms >= SLOW_MS && COMMITS.exec(query.sql)?.[0];
  if (statement) logs.get(db)?.warn({ statement, ms: Math.round(ms) }, "slow commit");
};
