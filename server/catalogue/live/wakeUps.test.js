import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../test/server.js";
import { openStream } from "../../test/stream.js";

if (process.env.TEST_DATABASE_URL) {
  test("PostgreSQL wakes another instance without waiting for its next look", async (t) => {
    t.mock.timers.enable({ apis: ["setInterval"] });
    const writer = await startServer(t);
    const stream = await openStream(await startServer(t, { sharing: writer }));
    await writer.make.development();
    assert.equal((await stream.next("plots")).plots.length, 1);
  });
}
