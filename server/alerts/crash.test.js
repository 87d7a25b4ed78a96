import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { alertDevice, optIn } from "../test/builders/alerts.js";
import { fromNow } from "../test/builders/catalogue.js";
import { createClient } from "../test/client.js";
import { spawnServer } from "../test/command.js";
import { startServer } from "../test/server.js";

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 6);
const DEVICES = 5;

// A refused or broken connection is what the kill is meant to cause.
const unlessCutOff = (error) => {
  if (!(error instanceof TypeError)) throw error;
};

/** Behaves as the app does: shows what it has not shown, then acknowledges. */
const createPhone = (pushToken) => {
  const shown = new Map();
  const acknowledged = new Set();
  const collect = async (apiUrl) => {
    const device = alertDevice({ guest: createClient(apiUrl) }, pushToken);
    const { alerts, cursor } = (await device.look()).body;
    for (const { id, developmentId } of alerts) {
      assert.ok(!acknowledged.has(id), "An acknowledged alert was served again");
      shown.set(id, developmentId);
    }
    assert.equal((await device.acknowledge(cursor)).status, 204);
    for (const { id } of alerts) acknowledged.add(id);
  };
  return { shown, collect };
};

test("kill -9 at random points around a release gives each device exactly one alert", async (t) => {
  const server = await startServer(t);
  const { token } = await server.make.editor();
  const phones = [];
  for (let count = 0; count < DEVICES; count++)
    phones.push(createPhone((await optIn(server)).pushToken));
  const rounds = [];
  for (const fraction of fc.sample(fc.noBias(fc.nat(100)), { seed: 5, numRuns: ROUNDS })) {
    const { id } = await server.make.development({ status: "draft", plots: Array(150).fill({}) });
    rounds.push({ id, fraction: fraction / 100, isTimed: rounds.length % 2 === 1 });
  }
  await server.stop();

  let running = await spawnServer(server.env);
  const edit = (id, fields) =>
    createClient(running.apiUrl, token).patch(`/editor/developments/${id}`, fields);
  const collectAll = () => Promise.all(phones.map((phone) => phone.collect(running.apiUrl)));
  try {
    for (const { id, fraction, isTimed } of rounds) {
      // A harmless save and a collection show how long the window to aim at is on this machine.
      const startedAt = performance.now();
      await edit(id, { summary: "Nearly ready." }).then(collectAll);
      const windowMs = performance.now() - startedAt + (isTimed ? 500 : 0);

      const release = edit(id, isTimed ? { publishAt: fromNow(300) } : { status: "published" });
      const interrupted = release.then(collectAll).catch(unlessCutOff);
      await sleep(windowMs * fraction);
      await running.stop("SIGKILL");
      await interrupted;

      running = await spawnServer(server.env);
      await collectAll();
      // Not knowing whether it worked, the editor publishes again.
      assert.equal((await edit(id, { status: "published" })).status, 200);
      await collectAll();
    }
  } finally {
    await running.stop();
    await server.start();
  }

  const released = rounds.map(({ id }) => id);
  for (const { shown } of phones) assert.deepEqual([...shown.values()], released);
});
