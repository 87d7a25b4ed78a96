import assert from "node:assert/strict";
import { test } from "node:test";
import { restore } from "../../server/backup/restore.js";
import { DAY_MS, fromNow } from "../../server/test/builders/catalogue.js";
import { takeBackup } from "../../server/test/installation.js";
import { startServer } from "../../server/test/server.js";
import { openEditor } from "../support/editor.js";
import { press, see } from "../support/see.js";

test("an editor sees that a restore has held a release, and decides on it", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development({ status: "draft", publishAt: fromNow(DAY_MS) });
  const folder = await takeBackup(t, server);
  await server.change.development(id, { publishAt: null });
  await restore(server, folder, { force: true });

  const page = await openEditor(server);
  await see(page, "Release held");
  await press(page, /^Larkfield Rise/);
  await see(page, /is on hold, because the data was restored from a backup/);
  await press(page, "Cancel the timed release");

  await see(page, "Draft");
  assert.deepEqual((await server.guest.get("/developments")).body, []);
});
