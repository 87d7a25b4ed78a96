import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "../test/builders/catalogue.js";
import { createClient } from "../test/client.js";
import { startServer } from "../test/server.js";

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

test("signing out ends that sign-in and its renewals, on every instance, and no other", async (t) => {
  const server = await startServer(t);
  const other = await startServer(t, { sharing: server });
  const tokenFrom = async (request) => createClient(other.apiUrl, (await request).body.token);
  const first = await register(server);
  const second = await tokenFrom(first.post("/auth/renew"));
  const third = await tokenFrom(second.post("/auth/renew"));
  const tablet = await tokenFrom(server.guest.post("/auth/session", SAM));

  assert.equal((await second.delete("/auth/session")).status, 204);

  for (const ended of [first, second, third]) {
    const { status, body } = await ended.post("/auth/renew");
    assert.deepEqual([status, body.error.code], [401, "unauthorised"]);
  }
  assert.equal((await tablet.get("/favourites")).status, 200);
});

test("a token from 1.0.1 works until it, or a renewal of it, is signed out", async (t) => {
  const server = await startServer(t);
  const { sid, exp, ...claims } = (await register(server)).claims;
  const [phone, tablet] = [60, 120].map((age) => {
    const key = server.app.signingSecret();
    return createClient(
      server.apiUrl,
      server.app.jwt.sign({ ...claims, iat: claims.iat - age }, { key }),
    );
  });
  const renewed = createClient(server.apiUrl, (await phone.post("/auth/renew")).body.token);

  assert.equal((await renewed.delete("/auth/session")).status, 204);

  assert.equal((await phone.get("/favourites")).status, 401);
  assert.equal((await tablet.get("/favourites")).status, 200);
});
