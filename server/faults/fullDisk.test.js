import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { open, readdir } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { createClient } from "../test/client.js";
import { MAIN, runCommand } from "../test/command.js";
import { blankPicture } from "../test/builders/pictures.js";
import { freePort, startPostgres } from "../test/postgres.js";
import { startServer } from "../test/server.js";
import { mountSmallDisk } from "../test/mishaps/smallDisk.js";
import { until } from "../test/until.js";
import { fileForm } from "../test/builders/uploads.js";
import { prepareWriters } from "../test/mishaps/writers.js";

/** As `new-homes serve > log`, since the log is usually on the disk that fills. */
const serveWithLog = async (env, logFile) => {
  const [log, PORT] = [await open(logFile, "a"), await freePort()];
  const stdio = ["ignore", log.fd, "inherit"];
  const child = spawn(process.execPath, [MAIN, "serve"], { env: { ...env, PORT }, stdio });
  const exited = once(child, "exit");
  await log.close();
  const apiUrl = `http://127.0.0.1:${PORT}/api`;
  await until(() => fetch(`${apiUrl}/health`).catch(() => false));
  return { apiUrl, stop: async () => child.kill() && (await exited)[0] };
};

test("on a full disk buyers still read, saves say why they fail, and all recovers", async (t) => {
  const disk = mountSmallDisk(96);
  if (!disk && !process.env.CI) return t.skip("mounting a small disk needs root, on Linux");
  t.after(disk.unmount);
  const onDisk = (name) => path.join(disk.folder, name);
  const cluster = process.env.TEST_DATABASE_URL && (await startPostgres({ under: disk.folder }));
  const env = { DATA_DIR: onDisk("data"), DATABASE_URL: cluster?.url ?? "", TRUST_PROXY: "true" };
  const setup = await startServer(null, { env });
  const writers = await prepareWriters(setup);
  await setup.close();
  const server = await serveWithLog(env, onDisk("log"));
  const editor = createClient(server.apiUrl, writers.token);
  const upload = async () => editor.post("/editor/media", fileForm(await blankPicture()));

  const stopWriting = writers.start(server);
  try {
    await writers.progress();
    await disk.fill();
    await until(() => writers.refusals.length > 100);
    for (const url of ["/health", "/plots", `/developments/${writers.development.id}/nearby`]) {
      assert.equal((await editor.get(url)).status, 200, url);
    }
    assert.equal((await upload()).body.error.code, "disk_full");
    const { code, stderr } = await runCommand({ env }, ["backup", onDisk("backup")]);
    assert.equal(code, 1);
    assert.match(stderr, /^.*(full|no space|I\/O).*\n$/i);

    await disk.makeRoom();
    await writers.progress();
    await stopWriting();
    assert.equal((await upload()).status, 201);
    assert.deepEqual([...new Set(writers.refusals)], ["507 disk_full"]);
    await writers.assertNothingLost(server);
    assert.equal((await readdir(onDisk("data/media"))).length, 1);
    assert.deepEqual(await readdir(onDisk("data/incoming")), []);
    assert.equal(await server.stop(), 0);
  } finally {
    await stopWriting();
    await server.stop();
    await cluster?.stop();
  }
});
