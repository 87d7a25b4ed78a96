import assert from "node:assert/strict";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { createClient } from "../test/client.js";
import { spawnServer } from "../test/command.js";
import { startServer } from "../test/server.js";
import { beginRequest } from "../test/mishaps/sockets.js";
import { openStream } from "../test/stream.js";

const MB = 2 ** 20;
const HEAP_CAP_MB = 128;
// Buffers are outside the heap, so the whole process has a cap too.
const PROCESS_CAP_MB = 400;

const many = (count, work) => Promise.all(Array.from({ length: count }, work));

test("with its memory capped, the server", async (t) => {
  const other = await startServer(t);
  const NODE_OPTIONS = `--max-old-space-size=${HEAP_CAP_MB}`;
  const server = await spawnServer({ ...other.env, NODE_OPTIONS });
  other.closeFirst(server.stop);
  const { token } = await other.make.editor();
  const { id, houseTypes } = await other.make.development({
    plots: Array(900).fill({ completionNote: "x".repeat(300) }),
  });
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
  const post = (path, body, method = "POST") =>
    fetch(server.apiUrl + path, { method, headers, body });

  await t.test("cuts off oversized bodies that do not declare their size", async () => {
    const chunk = `${MB.toString(16)}\r\n${" ".repeat(MB)}\r\n`;
    await many(20, async () => {
      const { socket, send } = beginRequest(server, "POST /api/auth/session", {
        ...headers,
        "transfer-encoding": "chunked",
      });
      for (let sent = 0; !socket.destroyed; sent++) {
        assert.ok(sent < 200, "the connection is still open");
        await send(chunk);
      }
    });
  });

  await t.test("refuses deep JSON", async () => {
    const arrays = "[".repeat(500_000) + "]".repeat(500_000);
    const objects = `${'{"email":'.repeat(100_000)}1${"}".repeat(100_000)}`;
    for (const body of [arrays, objects]) {
      await many(10, async () => assert.equal((await post("/auth/session", body)).status, 400));
    }
  });

  await t.test("refuses a huge list of bad items with a short answer", async () => {
    const items = `[${Array(300_000).fill("{}")}]`;
    const bodies = {
      "/favourites/merge": `{"favourites":${items}}`,
      [`/editor/developments/${id}/offers`]: `{"plotIds":${items}}`,
      [`/editor/developments/${id}/house-types`]: `{"floorPlans":[{"rooms":${items}}]}`,
    };
    for (const [path, body] of Object.entries(bodies)) {
      await many(4, async () => {
        const response = await post(path, body);
        assert.equal(response.status, 400);
        assert.ok((await response.text()).length < 10_000);
      });
    }
  });

  await t.test("queues no large change for streams that are never read", async () => {
    const stalled = await many(50, async () => {
      const request = beginRequest(server, "GET /api/events");
      await once(request.socket, "readable");
      return request;
    });
    const stream = await openStream(server);
    // Sent whole, each of these would be over half a megabyte for every stream.
    for (let areaM2 = 100; areaM2 < 120; areaM2++) {
      await post(`/editor/house-types/${houseTypes[0].id}`, JSON.stringify({ areaM2 }), "PATCH");
      assert.equal((await stream.next("plots")).plots, undefined);
    }
    for (const { socket } of stalled) socket.destroy();
  });

  assert.equal((await createClient(server.apiUrl).get("/health")).status, 200);
  if (process.platform !== "linux") return;
  const [, peakKb] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${server.pid}/status`, "utf8"));
  t.diagnostic(`peak memory ${Math.round(peakKb / 1024)} MB`);
  assert.ok(peakKb / 1024 < PROCESS_CAP_MB);
});
