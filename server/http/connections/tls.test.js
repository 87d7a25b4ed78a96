import assert from "node:assert/strict";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { test } from "node:test";
import { connect } from "node:tls";
import { readSettings } from "../../settings.js";
import { spawnServer } from "../../test/command.js";
import { temporaryFolder } from "../../test/folders.js";
import { makeCertificate, secureRequest } from "../../test/https.js";
import { startServer } from "../../test/server.js";
import { openStream } from "../../test/stream.js";
import { until } from "../../test/until.js";
import { assertNoPlainPublicHttp, readCertificate } from "./tls.js";

test("serve speaks HTTPS, streams over it, and takes a renewed certificate on SIGHUP", async (t) => {
  const folder = await temporaryFolder(t);
  const { env, ca } = await makeCertificate(folder);
  const writer = await startServer(t);
  const server = { ...(await spawnServer({ ...writer.env, ...env })), ca };
  writer.closeFirst(server.stop);

  const { status, headers } = await secureRequest(server, "/api/health");
  assert.equal(status, 200);
  assert.match(headers["strict-transport-security"], /^max-age=\d+$/);
  assert.match(headers["content-security-policy"], /default-src 'self'/);
  const stream = await openStream(server);

  const renewed = { ...server, ...(await makeCertificate(folder)) };
  process.kill(server.pid, "SIGHUP");
  await until(() => secureRequest(renewed, "/api/health").catch(() => false));
  await writer.make.development();
  assert.equal((await stream.next("plots")).plots.length, 1);

  assert.equal(await server.stop(), 0);
  await stream.ended;
});

test("stopping does not wait for a TLS connection that has asked for nothing", async (t) => {
  const { env, ca } = await makeCertificate(await temporaryFolder(t));
  const server = await startServer(t, { env });
  const accepted = once(server.app.server, "secureConnection");
  const spare = connect({ host: "127.0.0.1", port: new URL(server.origin).port, ca }).resume();
  await accepted;

  // With the clock held, the grace period never ends.
  t.mock.timers.enable({ apis: ["Date"] });
  await Promise.all([server.stop(), once(spare, "close")]);
  assert.equal(server.app.server.listening, false);
});

test("a certificate that cannot be used is explained", async (t) => {
  const [{ env }, other] = [
    await makeCertificate(await temporaryFolder(t)),
    await makeCertificate(await temporaryFolder(t)),
  ];
  const failsWith = (changes, message) =>
    assert.rejects(readCertificate(readSettings({ ...env, ...changes }).tls), { message });

  await failsWith({ TLS_KEY: "no-such.pem" }, /^Cannot read TLS_KEY: .*no-such\.pem/);
  await failsWith({ TLS_KEY: other.env.TLS_KEY }, /must be a PEM .*key values mismatch/);
  await writeFile(env.TLS_CERT, "not a certificate");
  await failsWith({}, /^TLS_CERT and TLS_KEY must be a PEM/);
});

test("plain HTTP is served only to this machine, or behind a declared proxy", async (t) => {
  const check = (env) => assertNoPlainPublicHttp(readSettings(env));
  for (const HOST of ["127.0.0.1", "localhost", "::1"]) await check({ HOST });
  await check({ HOST: "0.0.0.0", TRUST_PROXY: "true" });
  await check({ HOST: "0.0.0.0", TLS_CERT: "fullchain.pem", TLS_KEY: "privkey.pem" });

  const refusal = { message: /^HOST \S+ would serve plain HTTP to the network\./ };
  for (const HOST of ["::", "0", "192.168.1.20"]) {
    await assert.rejects(check({ HOST, TRUST_PROXY: "false" }), refusal);
  }
  const DATA_DIR = await temporaryFolder(t);
  await assert.rejects(spawnServer({ HOST: "0.0.0.0", DATA_DIR }), { ...refusal, code: 1 });
});
