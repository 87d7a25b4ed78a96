// Both engines hold ids and ISO times as text, and true and false as 1 and 0. A migration spells
// out its own lists of values, since it must not change when the rules do.
import { randomBytes, randomUUID } from "node:crypto";
import { sql } from "kysely";

const REAL = "double precision";

const required = (column) => column.notNull();
const flag = (column) => column.notNull().defaultTo(0);
const oneOf = (name, values) => (column) =>
  column.notNull().check(sql`${sql.ref(name)} in (${sql.join(values.map(sql.lit))})`);
const within = (name, min, max) => (column) =>
  column.check(sql`${sql.ref(name)} between ${sql.lit(min)} and ${sql.lit(max)}`);
const positive = (name) => (column) => column.check(sql`${sql.ref(name)} > 0`);
const partOf = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete("cascade");

const record = (db, table) =>
  db.schema.createTable(table).addColumn("id", "text", (column) => column.primaryKey().notNull());

const developmentPart = (db, table) =>
  record(db, table)
    .addColumn("developmentId", "text", partOf("developments"))
    .addColumn("updatedAt", "text", required);

const listingFacts = (table) =>
  table
    .addColumn("tenure", "text")
    .addColumn("leaseYears", "integer")
    .addColumn("serviceChargeGbp", "integer")
    .addColumn("councilTaxBand", "text")
    .addColumn("energyRating", "text")
    .addColumn("propertyStyle", "text")
    .addColumn("parking", "text");

const catalogueTables = (db) => [
  db.schema
    .createTable("catalogueState")
    .addColumn("epoch", "text", (column) => column.primaryKey())
    .addColumn("version", "bigint", required)
    .addColumn("nextDueAt", "text"),
  record(db, "developments")
    .addColumn("name", "text", required)
    .addColumn("town", "text", required)
    .addColumn("county", "text", required)
    .addColumn("lat", REAL, (column) => within("lat", -90, 90)(column).notNull())
    .addColumn("lng", REAL, (column) => within("lng", -180, 180)(column).notNull())
    .addColumn("summary", "text", required)
    .addColumn("status", "text", oneOf("status", ["draft", "published", "sold_out", "archived"]))
    .addColumn("sitePlanImageUrl", "text")
    .addColumn("heroMediaUrl", "text")
    .addColumn("heroIsCgi", "integer", flag)
    .$call(listingFacts)
    .addColumn("publishAt", "text")
    .addColumn("releasedAt", "text")
    .addColumn("visibleSince", "text")
    .addColumn("figures", "text", required)
    .addColumn("updatedAt", "text", required)
    .addColumn("version", "bigint", required)
    .addColumn("detailVersion", "bigint", required),
  developmentPart(db, "salesSuites")
    .addColumn("name", "text")
    .addColumn("phone", "text", required)
    .addColumn("email", "text", required)
    .addColumn("openingHours", "text", required)
    .addColumn("address", "text", required)
    .addUniqueConstraint("salesSuites_one_each", ["developmentId"]),
  developmentPart(db, "houseTypes")
    .addColumn("name", "text", required)
    .addColumn("bedrooms", "integer", required)
    .addColumn("bathrooms", "integer", required)
    .addColumn("areaM2", REAL, (column) => positive("areaM2")(column).notNull())
    .addColumn("imageUrl", "text")
    .addUniqueConstraint("houseTypes_in_development", ["developmentId", "id"]),
  record(db, "floorPlans")
    .addColumn("houseTypeId", "text", partOf("houseTypes"))
    .addColumn("floorLabel", "text", required)
    .addColumn("imageUrl", "text")
    .addColumn("sortOrder", "integer", required),
  record(db, "rooms")
    .addColumn("floorPlanId", "text", partOf("floorPlans"))
    .addColumn("name", "text", required)
    .addColumn("lengthM", REAL, (column) => positive("lengthM")(column).notNull())
    .addColumn("widthM", REAL, (column) => positive("widthM")(column).notNull())
    .addColumn("sortOrder", "integer", required),
  developmentPart(db, "plots")
    .addColumn("houseTypeId", "text", required)
    .addColumn("plotNumber", "text", required)
    .addColumn("plotNumberKey", "text", required)
    .addColumn("hotspotX", REAL, within("hotspotX", 0, 1))
    .addColumn("hotspotY", REAL, within("hotspotY", 0, 1))
    .addColumn("status", "text", oneOf("status", ["coming_soon", "available", "reserved", "sold"]))
    .addColumn("priceGbp", "integer", positive("priceGbp"))
    .addColumn("priceSetAt", "text", required)
    .addColumn("settledPriceGbp", "integer")
    .addColumn("completionNote", "text")
    .$call(listingFacts)
    .addColumn("version", "bigint", required)
    .addUniqueConstraint("plots_number", ["developmentId", "plotNumberKey"])
    .addForeignKeyConstraint("plots_house_type", ["developmentId", "houseTypeId"], "houseTypes", [
      "developmentId",
      "id",
    ]),
  record(db, "removedPlots")
    .addColumn("developmentId", "text", partOf("developments"))
    .addColumn("version", "bigint", required),
  developmentPart(db, "media")
    .addColumn("kind", "text", oneOf("kind", ["tour_panorama", "tour_web", "video", "image"]))
    .addColumn("url", "text", required)
    .addColumn("title", "text", required)
    .addColumn("isCgi", "integer", flag)
    .addColumn("sortOrder", "integer", required),
  developmentPart(db, "offers")
    .addColumn("title", "text", required)
    .addColumn("body", "text", required)
    .addColumn("startsAt", "text", required)
    .addColumn("endsAt", "text", required)
    .addColumn("plotIds", "text")
    .addColumn("phase", "text", oneOf("phase", ["scheduled", "active", "ended"]))
    .addColumn("dueAt", "text")
    .addColumn("announcedAt", "text"),
];

const peopleTables = (db) => [
  record(db, "users")
    .addColumn("authSubject", "text", (column) => column.notNull().unique())
    .addColumn("displayName", "text")
    .addColumn("role", "text", oneOf("role", ["buyer", "editor"]))
    .addColumn("hasAllDevelopments", "integer", flag)
    .addColumn("tokenVersion", "integer", flag)
    .addColumn("createdAt", "text", required),
  db.schema
    .createTable("editorScopes")
    .addColumn("userId", "text", partOf("users"))
    .addColumn("developmentId", "text", partOf("developments"))
    .addPrimaryKeyConstraint("editorScopes_key", ["userId", "developmentId"]),
  // No key to plots: the record of a price outlives the plot.
  record(db, "plotHistory")
    .addColumn("plotId", "text", required)
    .addColumn("userId", "text", (column) => column.references("users.id").onDelete("set null"))
    .addColumn("priceGbp", "integer")
    .addColumn("status", "text", required)
    .addColumn("previousPriceGbp", "integer")
    .addColumn("previousStatus", "text")
    .addColumn("changedAt", "text", required)
    .addColumn("version", "bigint", required),
  db.schema
    .createTable("secrets")
    .addColumn("name", "text", (column) => column.primaryKey())
    .addColumn("value", "text", required),
  db.schema
    .createTable("throttles")
    .addColumn("key", "text", (column) => column.primaryKey())
    .addColumn("count", "integer", required)
    .addColumn("resetAt", "text", required),
];

const INDEXES = [
  ["developments", "version"],
  ["developments", "publishAt"],
  ["floorPlans", "houseTypeId"],
  ["rooms", "floorPlanId"],
  ["plots", "version"],
  ["plots", "houseTypeId"],
  ["removedPlots", "version"],
  ["media", "developmentId"],
  ["offers", "developmentId"],
  ["offers", "dueAt"],
  ["plotHistory", "plotId"],
  ["plotHistory", "userId"],
  ["throttles", "resetAt"],
];

export const up = async (db) => {
  for (const table of [...catalogueTables(db), ...peopleTables(db)]) await table.execute();
  for (const [table, column] of INDEXES) {
    await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }
  await db.insertInto("catalogueState").values({ epoch: randomUUID(), version: 0 }).execute();
  await db
    .insertInto("secrets")
    .values({ name: "tokenSigning", value: randomBytes(32).toString("base64url") })
    .execute();
};
