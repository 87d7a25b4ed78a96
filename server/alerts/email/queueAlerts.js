import { sql } from "kysely";
import { MAIL_KEPT_MS } from "../../mail/queue.js";

const selectUnqueued = (db) =>
  db
    .selectFrom("alerts")
    .select(["id", "kind", "version", "createdAt"])
    .where("version", ">", (eb) => eb.selectFrom("mailCursor").select("mailCursor.version"))
    .orderBy("version");

/** One statement, however many subscribe. Each buyer's scope is applied when their mail is worded. */
const queueAlert = (trx, { id, kind, version, createdAt }) => {
  const fields = {
    id: sql`${`${id} `} || ${sql.ref("userId")}`,
    kind: sql.val("alert"),
    userId: sql.ref("userId"),
    alertId: sql.val(id),
    alertVersion: sql.lit(version),
    dueAt: sql.lit(Date.now()),
    createdAt: sql.val(createdAt),
  };
  const watchers = trx.selectFrom("savedPlotNews").select("userId").where("alertId", "=", id);
  const subscribers = trx
    .selectFrom("mailSubscriptions")
    .select(Object.entries(fields).map(([name, value]) => value.as(name)))
    .where("consentedAt", "is not", null)
    .where("confirmedAt", "is not", null)
    .where("since", "<", version)
    .$if(kind === "saved_plot", (query) => query.where("userId", "in", watchers));
  return (
    trx
      .insertInto("mailQueue")
      .columns(Object.keys(fields))
      .expression(subscribers)
      // An alert that more plots have joined comes round again, and brings nobody a second mail.
      .onConflict((conflict) => conflict.column("id").doUpdateSet({ alertVersion: version }))
      .execute()
  );
};

/** Queues the alerts that have been committed since any instance last did, so no release waits. */
export const queueNewAlerts = async (db) => {
  if (!(await selectUnqueued(db).limit(1).executeTakeFirst())) return;
  await db.transaction().execute(async (trx) => {
    // Instances take turns on the cursor's row.
    await trx
      .updateTable("mailCursor")
      .set(({ ref }) => ({ version: ref("version") }))
      .execute();
    const alerts = await selectUnqueued(trx).execute();
    if (alerts.length === 0) return;
    const isRecent = ({ createdAt }) => Date.now() - Date.parse(createdAt) < MAIL_KEPT_MS;
    for (const alert of alerts.filter(isRecent)) await queueAlert(trx, alert);
    await trx
      .updateTable("mailCursor")
      .set({ version: alerts.at(-1).version })
      .execute();
  });
};
