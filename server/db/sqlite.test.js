import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../settings.js";
import { createStorage } from "../test/storage.js";
import { openDatabase } from "./index.js";

test("while another process writes to SQLite, reads go on and writes wait their turn", async (t) => {
  const storage = await createStorage(null);
  const open = () => openDatabase(readSettings(storage.env));
  const [ours, theirs] = [await open(), await open()];
  t.after(async () => {
    await Promise.all([ours.destroy(), theirs.destroy()]);
    await storage.remove();
  });
  const raise = (db) =>
    db
      .updateTable("catalogueState")
      .set((eb) => ({ version: eb("version", "+", 1) }))
      .execute();
  const version = async () =>
    (await ours.selectFrom("catalogueState").select("version").executeTakeFirst()).version;

  const longImport = await theirs.startTransaction().execute();
  await raise(longImport);
  const waiting = [raise(ours), ours.transaction().execute(raise)];
  for (let read = 0; read < 3; read++) assert.equal(await version(), 0);

  await longImport.commit().execute();
  await Promise.all(waiting);
  assert.equal(await version(), 3);
});
