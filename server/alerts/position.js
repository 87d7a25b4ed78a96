/** Where the catalogue stands. Alerts are made inside its writes, so they share its order. */
export const readPosition = (db) =>
  db.selectFrom("catalogueState").select(["epoch", "version"]).executeTakeFirstOrThrow();
