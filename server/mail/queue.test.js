import assert from "node:assert/strict";
import { test } from "node:test";
import { queueNewAlerts } from "../alerts/email/queueAlerts.js";
import { describeRestore } from "../backup/describeRestore.js";
import { restore } from "../backup/restore.js";
import {
  addSubscribers,
  PUBLIC_URL,
  startMailing,
  unsentMail,
  untilMailed,
} from "../test/builders/mail.js";
import { viewingRequest } from "../test/builders/viewings.js";
import { spawnServer } from "../test/command.js";
import { takeBackup } from "../test/installation.js";
import { startMailbox } from "../test/mailbox.js";
import { startServer } from "../test/server.js";
import { until } from "../test/until.js";

const RELEASE = "New development: Larkfield Rise";
const POOL_CONNECTIONS = 5;
const recipients = ({ mails }) => mails.flatMap(({ to }) => to).sort();
const untilFailed = (db) => until(async () => (await unsentMail(db)).some((m) => m.failures > 0));

test("two instances send each mail once", async (t) => {
  const { server, mailbox, env } = await startMailing(t);
  await startServer(t, { sharing: server, env });
  const addresses = await addSubscribers(server.db, 600);
  await server.make.development();
  await untilMailed(server.db);
  assert.deepEqual(recipients(mailbox), addresses.sort());
});

test("mail outlasts a server that refuses everything, and goes as it is by then", async (t) => {
  const { server, mailbox, delivered, subscribe } = await startMailing(t);
  const [stays, unsubscribes, leaves] = [await subscribe(), await subscribe(), await subscribe()];
  const mend = mailbox.refuseAt("onConnect");
  const { plots } = await server.make.development();
  const withdrawn = await server.make.development({ name: "Withy Meadows" });
  const { body } = await server.guest.post("/viewing-requests", viewingRequest(withdrawn));
  await queueNewAlerts(server.db);
  await untilFailed(server.db);

  await server.change.plot(plots[0].id, { priceGbp: 399_000 });
  await server.change.development(withdrawn.id, { status: "archived" });
  await unsubscribes.choose({ byEmail: false });
  await leaves.buyer.delete("/account");
  await (await server.make.editor()).delete(`/editor/viewing-requests/${body.id}`);
  for (const { userId } of await unsentMail(server.db)) assert.equal(userId, stays.buyer.id);
  await server.stop();
  mend();
  await server.start();

  const [mail, ...more] = await delivered();
  assert.deepEqual(
    [mail.subject, mail.to[0].address, more],
    [RELEASE, stays.buyer.authSubject, []],
  );
  assert.match(mail.text, /from £399,000/);
});

test("an address that is put off is tried again, one that is refused is not, and neither holds up the rest", async (t) => {
  const { server, mailbox } = await startMailing(t);
  const [busy, unknown, ...rest] = await addSubscribers(server.db, 20);
  mailbox.refuseAt("onRcptTo", { responseCode: 550, only: unknown });
  const mend = mailbox.refuseAt("onRcptTo", { responseCode: 451, only: busy });
  await server.make.development();
  await until(() => mailbox.mails.length === rest.length);
  await untilFailed(server.db);
  mend();
  await untilMailed(server.db);
  assert.deepEqual(recipients(mailbox), [busy, ...rest].sort());
});

test("a mail server that hangs holds up no release", async (t) => {
  const { server, mailbox, subjects, subscribe } = await startMailing(t);
  const phone = await subscribe();
  const { waiting, resume } = mailbox.stallAt("onMailFrom");
  await server.make.development();
  await until(() => waiting.length > 0);
  await server.make.development();
  assert.deepEqual(await phone.titles(), [RELEASE, RELEASE]);
  resume();
  assert.deepEqual(await subjects(), [RELEASE, RELEASE]);
});

test("mail survives a distrusted certificate, a wrong password and a kill, over TLS", async (t) => {
  const mailbox = await startMailbox(t, { needsTls: true });
  const server = await startServer(t);
  const addresses = await addSubscribers(server.db, 60);
  await server.make.development();
  const trusting = { NODE_EXTRA_CA_CERTS: mailbox.certFile };
  const whileServing = async (env, work) => {
    const { stop } = await spawnServer({
      ...server.env,
      PUBLIC_URL,
      SMTP_URL: mailbox.smtpUrl,
      ...env,
    });
    await work().finally(() => stop("SIGKILL"));
    // As if the dead instance's claims had run out.
    const unsent = server.db.updateTable("mailQueue").where("dueAt", "is not", null);
    await unsent.set({ dueAt: 0, failures: 0 }).execute();
  };

  const wrongPassword = { ...trusting, SMTP_URL: mailbox.smtpUrl.replace(":secret", ":wrong") };
  for (const env of [{}, wrongPassword]) await whileServing(env, () => untilFailed(server.db));
  assert.deepEqual(mailbox.mails, []);

  let stall;
  await whileServing(trusting, async () => {
    await until(() => mailbox.mails.length >= 10);
    stall = mailbox.stallAt("onMailFrom");
    const isSettled = async () =>
      (await unsentMail(server.db)).length === addresses.length - mailbox.mails.length;
    await until(() => stall.waiting.length === POOL_CONNECTIONS && isSettled());
  });
  assert.ok(mailbox.mails.length < addresses.length);
  stall.resume();
  await whileServing(trusting, () => untilMailed(server.db));
  assert.deepEqual(recipients(mailbox), addresses.sort());
});

test("a restore sends no restored mail, and nobody who has unsubscribed is back", async (t) => {
  const { server, mailbox, delivered, subscribe } = await startMailing(t);
  const [stays, unsubscribes] = [await subscribe(), await subscribe()];
  await server.app.outbox.stop();
  await server.make.development({ name: "Queued" });
  await queueNewAlerts(server.db);
  await server.make.development({ name: "Not yet queued" });
  const folder = await takeBackup(t, server);
  await unsubscribes.choose({ byEmail: false });

  const outcome = await restore(server, folder, { force: true });
  assert.ok(describeRestore(outcome).includes("  1 unsubscription from e-mail"));
  await server.stop();
  await server.start();
  await server.make.development();
  assert.deepEqual(
    (await delivered()).map(({ subject }) => subject),
    [RELEASE],
  );
  assert.deepEqual(mailbox.mails.at(-1).to, [stays.buyer.authSubject]);
});
