import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { spawnServer } from "../test/command.js";
import { startServer } from "../test/server.js";
import { prepareWriters } from "../test/mishaps/writers.js";

// PostgreSQL outlives the kill, so fewer rounds tell as much there.
const KILLS = Number(process.env.KILLS ?? (process.env.TEST_DATABASE_URL ? 10 : 50));

test(`kill -9 under writes, ${KILLS} times, loses nothing and half-applies nothing`, async (t) => {
  const setup = await startServer(t, { env: { TRUST_PROXY: "true" } });
  const writers = await prepareWriters(setup);
  // With no other connection open, each start has to recover the database's log itself.
  await setup.stop();

  let server = await spawnServer(setup.env);
  setup.closeFirst(() => server.stop());
  for (const delayMs of fc.sample(fc.noBias(fc.nat(60)), { seed: 9, numRuns: KILLS })) {
    const stopWriting = writers.start(server);
    try {
      await writers.progress();
      await sleep(delayMs);
      await server.stop("SIGKILL");
    } finally {
      await stopWriting();
    }
    server = await spawnServer(setup.env);
    await writers.assertNothingLost(server);
  }
  assert.deepEqual(writers.refusals, []);
});
