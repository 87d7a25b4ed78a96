import { sql } from "kysely";

const required = (column) => column.notNull();
const owner = (column) => column.notNull().references("users.id").onDelete("cascade");

export const up = async (db) => {
  await db.schema
    .createTable("favourites")
    .addColumn("userId", "text", owner)
    // No foreign key: a deleted plot's favourite stays, to tell its owner "No longer listed".
    .addColumn("plotId", "text", required)
    .addColumn("savedPriceGbp", "integer")
    .addColumn("savedStatus", "text", (column) =>
      column
        .notNull()
        .check(sql`${sql.ref("savedStatus")} in ('coming_soon', 'available', 'reserved', 'sold')`),
    )
    .addColumn("createdAt", "text", required)
    .addPrimaryKeyConstraint("favourites_key", ["userId", "plotId"])
    .execute();
  await db.schema.createIndex("favourites_plot").on("favourites").column("plotId").execute();

  await db.schema
    .createTable("favouriteChanges")
    .addColumn("userId", "text", owner)
    .addColumn("id", "text", required)
    .addColumn("createdAt", "text", required)
    .addPrimaryKeyConstraint("favouriteChanges_key", ["userId", "id"])
    .execute();
  await db.schema
    .createIndex("favouriteChanges_age")
    .on("favouriteChanges")
    .columns(["userId", "createdAt"])
    .execute();
};
