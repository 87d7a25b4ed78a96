import assert from "node:assert/strict";
import { test } from "node:test";
import { createClient } from "../test/client.js";
import { startMailbox } from "../test/mailbox.js";
import { freePort } from "../test/postgres.js";
import { startServer } from "../test/server.js";
import { until } from "../test/until.js";

const SAM = { email: "sam@example.com", password: "correct horse battery" };
const NEW_PASSWORD = "a different sentence";

const setUp = async (t, env) => {
  const mailbox = await startMailbox(t);
  const server = await startServer(t, { env: { SMTP_URL: mailbox.smtpUrl, ...env } });
  const { token } = (await server.guest.post("/auth/register", SAM)).body;
  const ask = (email = SAM.email) => server.guest.post("/auth/reset-code", { email });
  return {
    server,
    mailbox,
    token,
    ask,
    /** Asks for Sam and for an address without an account, and checks that they are told the same. */
    askBoth: async () => {
      const [{ status, body }, nobody] = [await ask(), await ask("nobody@example.com")];
      assert.deepEqual([nobody.status, nobody.body], [status, body]);
      return { status, body };
    },
    getMail: () => ask().then(mailbox.next),
    reset: (code, email = SAM.email) =>
      server.guest.post("/auth/reset", { email, code, password: NEW_PASSWORD }),
    /** Stopping waits for mail that is on its way. */
    finishMailing: () => server.stop().then(server.start),
  };
};

test("an e-mailed code changes the password once, and ends earlier tokens", async (t) => {
  const { server, token, getMail, reset } = await setUp(t);
  const { from, to, code } = await getMail();
  assert.deepEqual({ from, to }, { from: "homes@example.com", to: [SAM.email] });

  const { body } = await reset(` ${code.slice(0, 4)} ${code.slice(4).toLowerCase()}`);

  const renew = (bearer) => createClient(server.apiUrl, bearer).post("/auth/renew");
  const signIn = (password) => server.guest.post("/auth/session", { ...SAM, password });
  assert.equal((await renew(body.token)).status, 200);
  assert.equal((await renew(token)).status, 401);
  assert.equal((await signIn(NEW_PASSWORD)).status, 200);
  assert.equal((await signIn(SAM.password)).status, 401);
  assert.match((await reset(code)).body.error.fields.code, /wrong or has expired/);
});

test("MAIL_FROM chooses the sender", async (t) => {
  const { getMail } = await setUp(t, { MAIL_FROM: "Sales <sales@example.com>" });
  assert.equal((await getMail()).from, "sales@example.com");
});

test("the answers do not show who has an account", async (t) => {
  const { mailbox, ask, reset, finishMailing } = await setUp(t);
  const seen = async (email) =>
    [await ask(email), await reset("ABCDEFGH", email)].map(({ status, body }) => [status, body]);
  assert.deepEqual(await seen("nobody@example.com"), await seen(SAM.email));
  await finishMailing();
  assert.deepEqual(
    mailbox.mails.map(({ to }) => to),
    [[SAM.email]],
  );
});

test("a code is good for its own account only, and for half an hour", async (t) => {
  const { server, getMail, reset } = await setUp(t);
  await server.guest.post("/auth/register", { ...SAM, email: "kim@example.com" });
  const { code } = await getMail();
  assert.equal((await reset(code, "kim@example.com")).status, 400);

  t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 30 * 60 * 1000 });
  assert.equal((await reset(code)).status, 400);
});

test("asking again neither cancels a code nor fills the inbox, and using one spends them all", async (t) => {
  const { mailbox, ask, askBoth, reset, finishMailing } = await setUp(t);
  for (let asked = 0; asked < 3; asked++) assert.equal((await askBoth()).status, 202);
  const { status, body } = await askBoth();
  assert.equal(status, 429);
  assert.match(body.error.message, /^Three codes have already been asked for/);
  await finishMailing();
  assert.equal(mailbox.mails.length, 3);
  assert.equal((await reset(mailbox.mails[0].code)).status, 200);
  assert.equal((await reset(mailbox.mails[2].code)).status, 400);
  assert.equal((await ask()).status, 202);
  await finishMailing();
  assert.equal(mailbox.mails.length, 4);
});

test("guessing codes is throttled", async (t) => {
  const { reset } = await setUp(t);
  for (let guess = 0; guess < 10; guess++) assert.equal((await reset("ABCDEFGH")).status, 400);
  assert.equal((await reset("ABCDEFGH")).status, 429);
});

for (const step of ["onConnect", "onAuth"]) {
  test(`a refusal at ${step} is told to everyone alike, and uses up no limit`, async (t) => {
    const { server, mailbox, askBoth } = await setUp(t);
    t.mock.method(server.app.log, "error", () => {});
    const mend = mailbox.refuseAt(step);
    for (let asked = 0; asked < 3; asked++) assert.equal((await askBoth()).status, 503);

    mend();
    assert.equal((await askBoth()).status, 202);
    assert.deepEqual((await mailbox.next()).to, [SAM.email]);
  });
}

test("a refused mail is logged without the address, shows in no answer, and is made up for", async (t) => {
  const { server, mailbox, askBoth, finishMailing } = await setUp(t);
  const logged = t.mock.method(server.app.log, "error", () => {});
  const mend = mailbox.refuseAt("onRcptTo");
  for (let asked = 0; asked < 3; asked++) assert.equal((await askBoth()).status, 202);
  await finishMailing();
  assert.deepEqual(logged.mock.calls[0].arguments, [
    { code: "EENVELOPE", command: "RCPT TO", responseCode: 550 },
    "a reset code could not be sent",
  ]);

  mend();
  await askBoth();
  assert.deepEqual((await mailbox.next()).to, [SAM.email]);
});

test("with the mail server down, the answer says whom to contact", async (t) => {
  const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
  const env = { SMTP_URL, SUPPORT_CONTACT: "help@example.com", LOG_LEVEL: "silent" };
  const { status, body } = await (await setUp(t, env)).askBoth();
  assert.equal(status, 503);
  assert.match(body.error.message, /couldn’t send e-mail.*or contact help@example.com\.$/);
});

test("the demo prints the mail that it has no server for", async (t) => {
  const { guest } = await startServer(t, { settings: { isSample: true } });
  await guest.post("/auth/register", SAM);
  const { mock } = t.mock.method(console, "log", () => {});
  await guest.post("/auth/reset-code", SAM);
  const [code] = (await until(() => mock.calls[0]?.arguments[0])).match(/^[A-Z\d]{8}$/m);
  assert.equal((await guest.post("/auth/reset", { ...SAM, code })).status, 200);
});

test("without a mail server the request is refused, not silently lost", async (t) => {
  const { guest } = await startServer(t);
  assert.equal((await guest.post("/auth/reset-code", SAM)).status, 409);
});
