const REAL = "double precision";

const required = (column) => column.notNull();
const partOf = (parent) => (column) => column.notNull().references(parent).onDelete("cascade");

const placeColumns = (table) =>
  table
    .addColumn("category", "text", required)
    .addColumn("kind", "text")
    .addColumn("name", "text", required)
    .addColumn("lat", REAL, required)
    .addColumn("lng", REAL, required);

export const up = async (db) => {
  const steps = [
    db.schema
      .createTable("placeLists")
      .addColumn("id", "text", (column) => column.primaryKey().notNull())
      .addColumn("credit", "text")
      .addColumn("categories", "text", required)
      .addColumn("revision", "text", required),
    db.schema
      .createTable("places")
      .addColumn("listId", "text", partOf("placeLists.id"))
      .$call(placeColumns),
    db.schema.createIndex("places_position").on("places").columns(["lat", "lng"]),
    db.schema.createIndex("places_listId").on("places").column("listId"),
    // A row of its own, so that a lookup which found nothing is remembered too.
    db.schema
      .createTable("amenityLookups")
      .addColumn("developmentId", "text", (column) =>
        partOf("developments.id")(column).primaryKey(),
      )
      .addColumn("basis", "text", required)
      .addColumn("fetchedAt", "text", required),
    db.schema
      .createTable("amenityCache")
      .addColumn("developmentId", "text", partOf("developments.id"))
      .$call(placeColumns)
      .addColumn("distanceM", "integer", required)
      .addColumn("sortOrder", "integer", required)
      .addColumn("fetchedAt", "text", required)
      .addPrimaryKeyConstraint("amenityCache_key", ["developmentId", "sortOrder"]),
  ];
  for (const step of steps) await step.execute();
};
