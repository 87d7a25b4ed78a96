import assert from "node:assert/strict";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { startServer } from "../test/server.js";
import { beginRequest } from "../test/mishaps/sockets.js";
import { until } from "../test/until.js";
import { fileForm } from "../test/builders/uploads.js";

const VIDEO = new URL("../../demo/videos/larkfield-rise.mp4", import.meta.url);
const HALF_A_MINUTE = 30_000;

/** Begins a request. Its `send` resolves once the server has taken the bytes in. */
const begin = async (server, line, headers) => {
  const arrived = once(server.app.server, "request");
  const client = beginRequest(server, line, headers);
  const [{ socket }] = await arrived;
  const send = async (bytes) => {
    await client.send(bytes);
    await until(() => socket.bytesRead === client.socket.bytesWritten || socket.destroyed);
  };
  return { ...client, send, isCutOff: () => socket.destroyed };
};

const startWithHeldTime = (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  return startServer(t);
};

test("a body that trickles is cut off, whether or not anything reads it", async (t) => {
  const server = await startWithHeldTime(t);
  for (const line of ["POST /api/auth/session", "POST /api/editor/media", "GET /api/plots"]) {
    const headers = { "content-type": "application/json", "content-length": 1000 };
    const request = await begin(server, line, headers);
    t.mock.timers.tick(HALF_A_MINUTE);
    await request.send("{");
    assert.equal(request.isCutOff(), false, line);
    t.mock.timers.tick(HALF_A_MINUTE);
    assert.equal(request.isCutOff(), true, line);
  }
});

test("a slow, steady upload may take hours", async (t) => {
  const server = await startWithHeldTime(t);
  const { token } = await server.make.editor();
  const form = new Response(fileForm(Buffer.concat([await readFile(VIDEO), Buffer.alloc(10e6)])));
  const bytes = Buffer.from(await form.arrayBuffer());
  const request = await begin(server, "POST /api/editor/media", {
    ...Object.fromEntries(form.headers),
    authorization: `Bearer ${token}`,
    "content-length": bytes.length,
  });
  const answered = once(request.socket, "data");
  for (let start = 0; start < bytes.length; start += 40_000) {
    t.mock.timers.tick(HALF_A_MINUTE);
    await request.send(bytes.subarray(start, start + 40_000));
  }
  assert.match(String(await answered), /^HTTP\/1.1 201/);
});

test("a refused body that never ends is cut off, however fast it comes", async (t) => {
  const server = await startWithHeldTime(t);
  const request = await begin(server, "POST /api/editor/media", { "content-length": 1e12 });
  const hundredMegabytes = Buffer.alloc(100e6);
  for (let sent = 0; !request.isCutOff(); sent++) {
    assert.ok(sent < 7, "the connection is still open");
    await request.send(hundredMegabytes);
    t.mock.timers.tick(HALF_A_MINUTE);
  }
});
