import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../../settings.js";
import { echoNetwork } from "../../test/https.js";
import { startServer } from "../../test/server.js";

// For each TRUST_PROXY: who connects, their X-Forwarded-For, and whom the throttles then count.
const CASES = {
  "": [["127.0.0.1", "203.0.113.9", "127.0.0.1"]],
  true: [
    ["127.0.0.1", "203.0.113.9", "203.0.113.9"],
    ["::ffff:172.17.0.1", "198.51.100.1, 203.0.113.9", "203.0.113.9"],
    ["10.0.0.5", "198.51.100.1, 10.0.0.77", "10.0.0.77"],
    ["10.0.0.5", "203.0.113.9:50123", "203.0.113.9"],
    ["10.0.0.5", "[2001:db8::1]:50123", "8193:3512:0:0"],
    ["203.0.113.9", "198.51.100.1", "203.0.113.9"],
  ],
  "10.0.0.5, 192.0.2.0/24": [
    ["10.0.0.5", "198.51.100.1, 203.0.113.9, 192.0.2.40", "203.0.113.9"],
    ["10.0.0.6", "198.51.100.1", "10.0.0.6"],
  ],
};

for (const [TRUST_PROXY, cases] of Object.entries(CASES)) {
  test(`with TRUST_PROXY="${TRUST_PROXY}", a client cannot choose its address`, async (t) => {
    const { app } = await startServer(t, { env: { TRUST_PROXY }, plugins: [echoNetwork] });
    for (const [remoteAddress, forwarded, expected] of cases) {
      const headers = { "x-forwarded-for": forwarded };
      assert.equal((await app.inject({ url: "/network", remoteAddress, headers })).body, expected);
    }
  });
}

test("a TRUST_PROXY that names no proxy is refused", () => {
  for (const TRUST_PROXY of ["2", "nginx", "10.0.0.1/33", "::/0", "10.0.0.1,"]) {
    assert.throws(() => readSettings({ TRUST_PROXY }), { message: /^TRUST_PROXY must be true/ });
  }
});

const FORWARDED = { "x-forwarded-for": "203.0.113.9" };

for (const [title, env, headers, warnings] of [
  ["an undeclared proxy is logged, once", {}, FORWARDED, 1],
  ["so is a proxy at another address than declared", { TRUST_PROXY: "10.0.0.5" }, FORWARDED, 1],
  ["so is a declared proxy that names nobody", { TRUST_PROXY: "true" }, {}, 1],
  ["so is one that only PUBLIC_URL gives away", { PUBLIC_URL: "https://example.com" }, {}, 1],
  ["a proxy that is set up rightly is not", { TRUST_PROXY: "true" }, FORWARDED, 0],
  ["nor is a direct request", {}, {}, 0],
]) {
  test(title, async (t) => {
    const { app, guest } = await startServer(t, { env });
    const { mock } = t.mock.method(app.log, "warn", () => {});
    await guest.get("/health");
    await guest.post("/auth/session", {}, { headers });
    await guest.post("/auth/session", {}, { headers });
    const logged = mock.calls.filter((call) => call.arguments[1].includes("TRUST_PROXY"));
    assert.equal(logged.length, warnings);
  });
}
