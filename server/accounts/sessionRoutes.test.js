import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "../test/builders/catalogue.js";
import { createClient } from "../test/client.js";
import { startServer } from "../test/server.js";
import { viewingRequest } from "../test/builders/viewings.js";

const SAM = { email: "sam@example.com", password: "correct horse battery" };

const register = async (server, fields = SAM) => {
  const { status, body } = await server.guest.post("/auth/register", fields);
  assert.equal(status, 201);
  return { claims: server.app.jwt.decode(body.token), ...createClient(server.apiUrl, body.token) };
};

test("signing in ignores the address's case and outer spaces, but not the password's", async (t) => {
  const server = await startServer(t);
  const { claims } = await register(server, { ...SAM, email: "Sam@Example.com " });
  const signIn = (fields) => server.guest.post("/auth/session", { ...SAM, ...fields });

  const { body } = await signIn({ email: "  SAM@example.COM" });
  const { sub, email, role } = server.app.jwt.decode(body.token);
  assert.deepEqual({ sub, email, role }, { sub: claims.sub, email: SAM.email, role: "buyer" });
  assert.equal((await signIn({ password: SAM.password.toUpperCase() })).status, 401);
  assert.equal((await signIn({ password: `${SAM.password} ` })).status, 401);
});

test("a password works however a keyboard composes its accents", async (t) => {
  const server = await startServer(t);
  await register(server, { ...SAM, password: "crème brûlée".normalize("NFC") });
  const password = "crème brûlée".normalize("NFD");
  assert.equal((await server.guest.post("/auth/session", { ...SAM, password })).status, 200);
});

test("a wrong password and an unknown address get the same answer", async (t) => {
  const server = await startServer(t);
  await register(server);
  const wrong = await server.guest.post("/auth/session", { ...SAM, password: "not that one" });
  const unknown = await server.guest.post("/auth/session", { ...SAM, email: "kim@example.com" });
  assert.equal(wrong.status, 401);
  assert.deepEqual([unknown.status, unknown.body], [wrong.status, wrong.body]);
});

test("registering always makes a buyer", async (t) => {
  const server = await startServer(t);
  const user = await register(server, { ...SAM, role: "editor", hasAllDevelopments: 1 });
  assert.equal(user.claims.role, "buyer");
  assert.equal((await user.get("/editor/developments")).status, 403);
});

test("an address registers once, even when two requests arrive together", async (t) => {
  const server = await startServer(t);
  const answers = await Promise.all([1, 2].map(() => server.guest.post("/auth/register", SAM)));
  const [made, refused] = answers.sort((a, b) => a.status - b.status);
  assert.deepEqual([made.status, refused.status], [201, 409]);
  assert.match(refused.body.error.fields.email, /already an account/);
});

test("bad input is refused field by field", async (t) => {
  const { guest } = await startServer(t);
  const refusedFields = async (body) =>
    Object.keys((await guest.post("/auth/register", body)).body.error.fields);
  assert.deepEqual(await refusedFields({}), ["email", "password"]);
  for (const email of ["sam", "sam@example", "a@b.com, c@d.com", "sam\u0000@example.com", 7]) {
    assert.deepEqual(await refusedFields({ ...SAM, email }), ["email"], String(email));
  }
  for (const password of ["short", "x".repeat(201), null]) {
    assert.deepEqual(await refusedFields({ ...SAM, password }), ["password"]);
  }
  const unusual = { ...SAM, email: "r&d.o'neill+homes@example.co.uk" };
  assert.equal((await guest.post("/auth/register", unusual)).status, 201);
});

test("a token lasts 30 days, and renewing it gives 30 more", async (t) => {
  const server = await startServer(t);
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const first = await register(server);

  t.mock.timers.tick(29 * DAY_MS);
  const renewed = createClient(server.apiUrl, (await first.post("/auth/renew")).body.token);
  t.mock.timers.tick(2 * DAY_MS);

  assert.equal((await first.post("/auth/renew")).status, 401);
  assert.equal((await renewed.post("/auth/renew")).status, 200);
});

test("deleting an account leaves only its viewing requests, and ends its token", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development();
  const [plot] = development.plots;
  const sam = await register(server);
  const saves = [
    await sam.put(`/favourites/${plot.id}`, { savedPriceGbp: 1, savedStatus: "available" }),
    await sam.put("/alert-preferences", {
      enabled: true,
      developmentIds: [],
      pushToken: "t".repeat(64),
    }),
    await sam.post("/viewing-requests", viewingRequest(development, { name: "Sam Carter" })),
  ];
  for (const { status } of saves) assert.ok(status < 300);

  assert.equal((await sam.delete("/account")).status, 204);

  for (const { name } of await server.db.introspection.getTables()) {
    const stored = JSON.stringify(await server.db.selectFrom(name).selectAll().execute());
    assert.ok(!stored.includes(sam.claims.sub) && !stored.includes(SAM.email), name);
  }
  const [kept] = (await (await server.make.editor()).get("/editor/viewing-requests")).body;
  assert.deepEqual([kept.name, kept.phone, kept.userId], ["Sam Carter", "+447700900123", null]);
  assert.equal((await server.guest.post("/auth/session", SAM)).status, 401);
  await register(server);
  const { status, body } = await sam.get("/favourites");
  assert.deepEqual([status, body.error.code], [401, "account_deleted"]);
});
