import { randomUUID } from "node:crypto";
import { rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";
import { wakeOtherInstances } from "../catalogue/live/wakeUps.js";
import { openDatabase } from "../db/index.js";
import { isPostgres } from "../db/postgres.js";
import { readTogether } from "../db/queries.js";
import { SQLITE_FILE } from "../db/sqlite.js";
import { abandonMail } from "../mail/queue.js";
import { holdingMedia } from "../media/keeping/holds.js";
import { OperatorError } from "../OperatorError.js";
import { carryOver } from "./carryOver/index.js";
import { findLosses, findReturns } from "./carryOver/losses.js";
import { holdReleases } from "./carryOver/releases.js";
import { takeStock } from "./carryOver/stock.js";
import { copyToDisk, ifMissing } from "./files.js";
import { checkBackup } from "./manifest.js";
import { copyTables, holdsData, listTables } from "./tables.js";

const DEADLOCK = "40P01";

/** Opens a copy, since bringing an older backup up to date must not change the backup itself. */
const withCopyOfDatabase = async (folder, { dataDir }, work) => {
  const scratch = path.join(dataDir, "restoring");
  const clear = () => rm(scratch, { recursive: true, force: true });
  await clear();
  let copy;
  try {
    await copyToDisk(path.join(folder, SQLITE_FILE), path.join(scratch, SQLITE_FILE));
    copy = await openDatabase({ dataDir: scratch });
    return await work(copy);
  } finally {
    await copy?.destroy();
    await clear();
  }
};

/** Stored files never change, so this only adds, and the present data still has all that it names. */
const addMedia = async (folder, files, { dataDir }) => {
  for (const file of files) {
    const [source, target] = [path.join(folder, file), path.join(dataDir, file)];
    const present = await stat(target).catch(ifMissing(null));
    // A backup can hold the first part of an upload that has since finished.
    if (present && present.size >= (await stat(source)).size) continue;
    await copyToDisk(source, `${target}.unfinished`);
    await rename(`${target}.unfinished`, target);
  }
};

// Readers carry on with the old data. On SQLite any transaction already keeps writers out.
const keepWritersOut = async (trx, tables) => {
  if (!isPostgres(trx)) return;
  // Catalogue writes take this table first, so taking it first waits for them in good order.
  const names = [...new Set(["catalogueState", ...tables])].map((name) => sql.table(name));
  await sql`lock table ${sql.join(names)} in exclusive mode`.execute(trx);
};

const replaceTables = async (to, { source, tables, backup, assertMayReplace }) => {
  await keepWritersOut(to, tables);
  const hadData = await holdsData(to, tables);
  assertMayReplace(hadData);
  const stocks = { present: await takeStock(to), backup };
  const held = await holdReleases(source, stocks);
  await readTogether(source, (from) => copyTables(tables, { from, to }));
  const carried = await carryOver(to, stocks);
  await abandonMail(to);
  // Files that only the replaced data named have their whole seven days ahead of them.
  await to.deleteFrom("unusedUploads").execute();
  // Versions go back in time. The new epoch tells instances and phones to start afresh.
  await to.updateTable("catalogueState").set({ epoch: randomUUID() }).execute();
  await wakeOtherInstances(to);
  return {
    hadData,
    carried,
    held,
    lost: findLosses(stocks),
    returned: findReturns(stocks, carried),
  };
};

// Any other write may hold one table while it waits for another.
const outlastingDeadlocks = (db, work) =>
  db
    .transaction()
    .execute(work)
    .catch((error) =>
      error.code === DEADLOCK ? outlastingDeadlocks(db, work) : Promise.reject(error),
    );

/**
 * Puts the backup in `folder` in place of the present data: all of it, or none. Resolves to its
 * `manifest`, with what was `carried` over, `held`, `lost` and `returned`.
 */
export const restore = async ({ db, settings }, folder, { force = false } = {}) => {
  const manifest = await checkBackup(folder);
  const outcome = await withCopyOfDatabase(folder, settings, async (source) => {
    const tables = await listTables(source);
    const assertMayReplace = (hasData) => {
      if (force || !hasData) return;
      throw new OperatorError("There is data here already. Back it up, then restore with --force.");
    };
    assertMayReplace(await holdsData(db, tables));
    const plan = { source, tables, backup: await takeStock(source), assertMayReplace };
    return holdingMedia(settings.mediaDir, async () => {
      await addMedia(folder, Object.keys(manifest.media), settings);
      return outlastingDeadlocks(db, (to) => replaceTables(to, plan));
    });
  });
  return { manifest, ...outcome };
};
