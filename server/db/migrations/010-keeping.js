const key = (column) => column.primaryKey().notNull();
const required = (column) => column.notNull();

export const up = async (db) => {
  const steps = [
    // Only the id, which is random: nothing here says who asked, or about what.
    db.schema.createTable("deletedViewingRequests").addColumn("id", "text", key),
    db.schema
      .createTable("unusedUploads")
      .addColumn("id", "text", key)
      .addColumn("since", "text", required),
    db.schema.alterTable("developments").addColumn("heldPublishAt", "text"),
  ];
  for (const step of steps) await step.execute();
};
