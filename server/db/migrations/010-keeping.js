const key = (column) => column.primaryKey().notNull();

export const up = async (db) => {
  // Only the id, which is random: nothing here says who asked, or about what.
  await db.schema.createTable("deletedViewingRequests").addColumn("id", "text", key).execute();
};
