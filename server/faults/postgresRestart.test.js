import assert from "node:assert/strict";
import { test } from "node:test";
import { spawnServer } from "../test/command.js";
import { createClient } from "../test/client.js";
import { temporaryFolder } from "../test/folders.js";
import { startPostgres } from "../test/postgres.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";
import { until } from "../test/until.js";
import { prepareWriters } from "../test/mishaps/writers.js";

const restartUnderLoad = async (t) => {
  const cluster = await startPostgres();
  const env = {
    DATABASE_URL: cluster.url,
    DATA_DIR: await temporaryFolder(t),
    TRUST_PROXY: "true",
  };
  const setup = await startServer(t, { env });
  const writers = await prepareWriters(setup);
  await setup.stop();
  const server = await spawnServer(env);
  setup.closeFirst(server.stop);
  setup.closeFirst(cluster.stop);
  const guest = createClient(server.apiUrl);
  const stream = await openStream(server);

  const stopWriting = writers.start(server);
  try {
    // The first is a crash, and the second is how PostgreSQL is usually restarted.
    for (const mode of ["immediate", "fast"]) {
      await writers.progress();
      await cluster.pause(mode);
      for (const path of ["/health", "/developments"]) {
        const { status, body } = await guest.get(path);
        assert.deepEqual([status, body.error.code], [503, "unavailable"]);
      }
      await cluster.resume();
    }
    await writers.progress();
  } finally {
    await stopWriting();
  }

  assert.deepEqual([...new Set(writers.refusals)], ["503 unavailable"]);
  await writers.assertNothingLost(server);
  const { cursor } = (await guest.get("/plots")).body;
  await until(() => stream.events.some(({ data }) => data.cursor === cursor));

  await cluster.pause();
  assert.equal(await server.stop(), 0, "It must be able to stop while PostgreSQL is away");
};

if (process.env.TEST_DATABASE_URL) {
  test("PostgreSQL restarted under load gives 503s, then all carries on", restartUnderLoad);
}
