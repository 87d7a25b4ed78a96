const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();
const partOf = (parent) => (column) => column.references(parent).onDelete("cascade");

const tables = (db) => [
  db.schema
    .createTable("mailSubscriptions")
    .addColumn("userId", "text", (column) => key(partOf("users.id")(column)))
    .addColumn("consentedAt", "text")
    .addColumn("confirmedAt", "text")
    // The catalogue's version when it was last switched on or confirmed.
    .addColumn("since", "bigint", required)
    .addColumn("unsubscribeToken", "text", (column) => column.notNull().unique()),
  db.schema
    .createTable("mailCodes")
    .addColumn("userId", "text", (column) => required(partOf("users.id")(column)))
    .addColumn("codeHash", "text", required)
    .addColumn("expiresAt", "text", required),
  // A row names what its mail is about, and holds no address or words.
  db.schema
    .createTable("mailQueue")
    .addColumn("id", "text", key)
    .addColumn("kind", "text", required)
    .addColumn("userId", "text", partOf("users.id"))
    .addColumn("viewingRequestId", "text", partOf("viewingRequests.id"))
    .addColumn("alertId", "text")
    .addColumn("alertVersion", "bigint")
    // In milliseconds. Null once it has gone, and the row then keeps it from being queued again.
    .addColumn("dueAt", "bigint")
    .addColumn("failures", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("createdAt", "text", required),
  // One row: the catalogue's version up to which alerts have been queued.
  db.schema.createTable("mailCursor").addColumn("version", "bigint", required),
];

const INDEXES = [
  ["mailCodes", "userId"],
  ["mailQueue", "userId"],
  ["mailQueue", "viewingRequestId"],
  ["mailQueue", "dueAt"],
];

export const up = async (db) => {
  for (const table of tables(db)) await table.execute();
  for (const [table, column] of INDEXES) {
    await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }
  await db
    .insertInto("mailCursor")
    .columns(["version"])
    .expression(db.selectFrom("catalogueState").select("version"))
    .execute();
};
