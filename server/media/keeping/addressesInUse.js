const ADDRESS_COLUMNS = [
  ["developments", "heroMediaUrl"],
  ["developments", "sitePlanImageUrl"],
  ["houseTypes", "imageUrl"],
  ["floorPlans", "imageUrl"],
  ["media", "url"],
];

/** The address of every picture and video that a record names, drafts included. */
export async function addressesInUse(db) {
  const rows = await ADDRESS_COLUMNS.map(([table, column]) =>
    db.selectFrom(table).select(`${column} as url`).where(column, "is not", null),
  )
    .reduce((all, query) => all.union(query))
    .execute();
  return rows.map(({ url }) => url);
}
