const key = (column) => column.primaryKey().notNull();
const required = (column) => column.notNull();

// Neither table refers to a user: each outlives the account, and must say nothing of whose it was.
export const up = async (db) => {
  await db.schema
    .createTable("endedSignIns")
    .addColumn("id", "text", key)
    .addColumn("endedAt", "text", required)
    .execute();
  await db.schema
    .createTable("deletedAccounts")
    .addColumn("userIdHash", "text", key)
    .addColumn("deletedAt", "text", required)
    .execute();
};
