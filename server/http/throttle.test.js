import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../test/server.js";
import { clearThrottle, throttle } from "./throttle.js";

test("a throttle counts across instances, until it is cleared or its window ends", async (t) => {
  const first = await startServer(t);
  const second = await startServer(t, { sharing: first });
  const rule = { limit: 2, windowMs: 60_000 };
  await throttle(first.db, "key", rule);
  await throttle(second.db, "key", rule);
  await assert.rejects(throttle(first.db, "key", rule), { statusCode: 429 });
  await throttle(first.db, "another key", rule);

  await clearThrottle(first.db, "key");
  await throttle(first.db, "key", { limit: 1, windowMs: 0 });
  await throttle(first.db, "key", { limit: 1, windowMs: 0 });
});
