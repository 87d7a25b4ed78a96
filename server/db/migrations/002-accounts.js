export const up = async (db) => {
  await db.schema.alterTable("users").addColumn("passwordHash", "text").execute();
  await db.schema
    .createTable("resetCodes")
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("codeHash", "text", (column) => column.notNull())
    .addColumn("expiresAt", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("resetCodes_key", ["userId", "codeHash"])
    .execute();
};
