// Every "version" and "cursor" here is a value of the catalogue's counter.

const FAVOURITE = ["userId", "plotId"];

const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();
const partOf = (parent) => (column) => column.notNull().references(parent).onDelete("cascade");

const tables = (db) => [
  db.schema
    .createTable("alerts")
    .addColumn("id", "text", key)
    .addColumn("kind", "text", required)
    .addColumn("developmentId", "text", partOf("developments.id"))
    .addColumn("offerId", "text")
    .addColumn("plotIds", "text", required)
    .addColumn("epoch", "text", required)
    .addColumn("version", "bigint", required)
    .addColumn("createdAt", "text", required),
  db.schema
    .createTable("alertPreferences")
    .addColumn("userId", "text", (column) => partOf("users.id")(column).primaryKey())
    .addColumn("developmentIds", "text", required)
    // Each switch is on exactly while it has a time of consent.
    .addColumn("consentedAt", "text")
    .addColumn("savedPlotsConsentedAt", "text")
    .addColumn("listeningSince", "text", required),
  db.schema
    .createTable("alertDevices")
    .addColumn("tokenHash", "text", key)
    .addColumn("userId", "text", partOf("users.id"))
    .addColumn("cursor", "bigint", required)
    .addColumn("registeredAt", "text", required),
  // Later news of the same sort replaces earlier, so this holds at most four rows a favourite.
  db.schema
    .createTable("savedPlotNews")
    .addColumn("userId", "text", required)
    .addColumn("plotId", "text", required)
    .addColumn("news", "text", required)
    .addColumn("priceGbp", "integer")
    .addColumn("alertId", "text", required)
    .addColumn("version", "bigint", required)
    .addPrimaryKeyConstraint("savedPlotNews_key", ["userId", "plotId", "news"])
    .addForeignKeyConstraint(
      "savedPlotNews_favourite",
      FAVOURITE,
      "favourites",
      FAVOURITE,
      (link) => link.onDelete("cascade"),
    ),
];

const INDEXES = [
  ["alerts", "version"],
  ["alerts", "kind"],
  ["alertDevices", "userId"],
];

export const up = async (db) => {
  for (const table of tables(db)) await table.execute();
  for (const [table, column] of INDEXES) {
    await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }
};
