import { sql } from "kysely";

const key = (column) => column.primaryKey().notNull();
const required = (column) => column.notNull();
const partOf = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete("cascade");

export const up = async (db) => {
  const steps = [
    db.schema
      .createTable("releases")
      .addColumn("id", "text", key)
      .addColumn("developmentId", "text", partOf("developments"))
      .addColumn("releaseAt", "text", required)
      .addColumn("state", "text", (column) =>
        column.notNull().check(sql`state in ('waiting', 'held', 'done')`),
      )
      // Once it is done: the plots that went on sale, and those that were left out.
      .addColumn("outcome", "text")
      .addColumn("updatedAt", "text", required),
    // Only until their release. No buyer's route reads this table, which keeps its prices secret.
    db.schema
      .createTable("waitingPlots")
      .addColumn("plotId", "text", (column) => partOf("plots")(column).primaryKey())
      .addColumn("releaseId", "text", partOf("releases"))
      .addColumn("priceGbp", "integer"),
    db.schema.createIndex("releases_developmentId").on("releases").column("developmentId"),
    db.schema.createIndex("waitingPlots_releaseId").on("waitingPlots").column("releaseId"),
    db.schema.alterTable("plots").addColumn("releaseAt", "text"),
    db.schema.alterTable("developments").addColumn("nextReleaseAt", "text"),
    // Set once later plots have joined an alert, which moves its "version" on.
    db.schema.alterTable("alerts").addColumn("firstVersion", "bigint"),
  ];
  for (const step of steps) await step.execute();
};
