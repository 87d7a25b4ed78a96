import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS } from "../test/builders/catalogue.js";
import { viewingRequest } from "../test/builders/viewings.js";
import { fromAnywhere } from "../test/routes.js";
import { startServer } from "../test/server.js";

const PAUSE_MS = 11 * 60 * 1000;

test("one address adds 50 requests a day to an inbox and 200 in all, however patient it is", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { make, guest } = await startServer(t, { env: { TRUST_PROXY: "true" } });
  const flooder = fromAnywhere();
  /** How many of `count` are taken, sent once the ten-minute limit has lapsed. */
  const send = async (development, count, headers = flooder) => {
    t.mock.timers.setTime(Date.now() + PAUSE_MS);
    let taken = 0;
    for (let sent = 0; sent < count; sent++) {
      const body = viewingRequest(development, { id: randomUUID() });
      taken += (await guest.post("/viewing-requests", body, { headers })).status === 201;
    }
    return taken;
  };
  const first = await make.development();

  assert.deepEqual([await send(first, 40), await send(first, 40)], [40, 10]);
  for (const taken of [50, 50, 50, 0])
    assert.equal(await send(await make.development(), 50), taken);
  assert.equal(await send(first, 1, fromAnywhere()), 1);
  t.mock.timers.setTime(Date.now() + DAY_MS);
  assert.equal(await send(first, 1), 1);
});
