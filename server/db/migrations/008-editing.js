import { sql } from "kysely";

const COLUMNS = [
  ["catalogueState", "lastDueAt"],
  ["plotHistory", "saveKey"],
  ["removedPlots", "plotNumber"],
  ["viewingRequests", "plotNumber"],
];

/** A plot stored as "Plot 7" keeps that number, and takes the key that rules out a second plot 7. */
const rekeyPlots = async (db) => {
  const plots = await db
    .selectFrom("plots")
    .select(["id", "developmentId", "plotNumberKey"])
    .where("plotNumberKey", "like", "plot %")
    .execute();
  for (const { id, developmentId, plotNumberKey: oldKey } of plots) {
    const plotNumberKey = oldKey.replace(/^plot +/, "");
    const twin = db
      .selectFrom("plots")
      .select("id")
      .where((eb) => eb.and({ developmentId, plotNumberKey }));
    if (await twin.executeTakeFirst()) continue;
    await db.updateTable("plots").set({ plotNumberKey }).where("id", "=", id).execute();
  }
};

export const up = async (db) => {
  for (const [table, column] of COLUMNS) {
    await db.schema.alterTable(table).addColumn(column, "text").execute();
  }
  await db.schema
    .createIndex("viewingRequests_developmentState")
    .on("viewingRequests")
    .columns(["developmentId", "state", "createdAt", "id"])
    .execute();
  await sql`
    update "viewingRequests"
    set "plotNumber" = (select "plotNumber" from plots where plots.id = "viewingRequests"."plotId")
  `.execute(db);
  await sql`
    update "catalogueState"
    set "lastDueAt" = (
      select max(case phase when 'active' then "startsAt" when 'ended' then "endsAt" end) from offers
    )
  `.execute(db);
  await rekeyPlots(db);
};
