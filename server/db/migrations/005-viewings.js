import { sql } from "kysely";

const required = (column) => column.notNull();
const looseLink = (table) => (column) => column.references(`${table}.id`).onDelete("set null");

const INDEXES = {
  newest: ["createdAt", "id"],
  state: ["state", "createdAt", "id"],
  development: ["developmentId", "createdAt", "id"],
  plot: ["plotId"],
  user: ["userId"],
};

export const up = async (db) => {
  await db.schema
    .createTable("viewingRequests")
    .addColumn("id", "text", (column) => column.primaryKey().notNull())
    .addColumn("developmentId", "text", (column) => column.notNull().references("developments.id"))
    .addColumn("plotId", "text", looseLink("plots"))
    .addColumn("userId", "text", looseLink("users"))
    .addColumn("name", "text", required)
    .addColumn("phone", "text", required)
    .addColumn("preferredDate", "text", required)
    .addColumn("message", "text", required)
    .addColumn("state", "text", (column) =>
      column.notNull().check(sql`state in ('new', 'contacted', 'closed')`),
    )
    .addColumn("createdAt", "text", required)
    .execute();
  for (const [name, columns] of Object.entries(INDEXES)) {
    await db.schema
      .createIndex(`viewingRequests_${name}`)
      .on("viewingRequests")
      .columns(columns)
      .execute();
  }
};
