import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../test/server.js";

test("a request that cannot be read gets the usual error shape", async (t) => {
  const { apiUrl, make } = await startServer(t);
  const { token } = await make.editor();
  const post = (body, type = "application/json") => [
    "/editor/developments",
    { method: "POST", body, headers: { authorization: `Bearer ${token}`, "content-type": type } },
  ];
  const cases = [
    [400, "invalid", post("{")],
    [400, "invalid", post("")],
    [400, "invalid", post("[".repeat(100_000) + "]".repeat(100_000))],
    [413, "too_large", post(JSON.stringify("x".repeat(1_050_000)))],
    [415, "unsupported_type", post("<a/>", "application/xml")],
    [400, "invalid", ["/developments/%E0%A4%A"]],
    [400, "invalid", ["/plots?since=a&since=b"]],
  ];
  for (const [status, code, [path, options]] of cases) {
    const response = await fetch(apiUrl + path, options);
    assert.deepEqual([response.status, (await response.json()).error.code], [status, code], path);
  }
});

test("a JSON header on a request that needs no body is no error", async (t) => {
  const { make } = await startServer(t);
  const [editor, { plots }] = [await make.editor(), await make.development()];
  const headers = { "content-type": "application/json" };
  assert.equal((await editor.delete(`/editor/plots/${plots[0].id}`, { headers })).status, 204);
});

test("a fault of the server's own gives nothing away", async (t) => {
  const { db, make } = await startServer(t, { settings: { logLevel: "silent" } });
  const editor = await make.editor();
  await db.schema.dropTable("editorScopes").execute();
  const { status, body } = await editor.get("/editor/developments");
  assert.deepEqual([status, body.error.code], [500, "server_error"]);
  assert.doesNotMatch(body.error.message, /editorScopes/);
});
