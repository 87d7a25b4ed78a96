import assert from "node:assert/strict";
import { test } from "node:test";
import { coalesce } from "./coalesce.js";

test("callers share a run, but never one that began before they asked", async () => {
  let runs = 0;
  let late;
  const run = coalesce(async () => {
    late ??= run();
    return ++runs;
  });
  assert.deepEqual(await Promise.all([run(), run()]), [1, 1]);
  assert.equal(await late, 2);
});

test("a failed run does not spoil the next", async () => {
  const outcomes = [() => Promise.reject(new Error("down")), () => "up"];
  const run = coalesce(() => outcomes.shift()());
  await assert.rejects(run(), /down/);
  assert.equal(await run(), "up");
});

test("callers who queued behind a run do not wait a further turn", async () => {
  const order = [];
  let queued;
  const run = coalesce(async () => {
    if (queued) return order.push("second run");
    setImmediate(() => order.push("next turn"));
    queued = run();
  });
  await run();
  await queued;
  assert.deepEqual(order, ["second run"]);
});
