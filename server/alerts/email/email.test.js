import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { ALL_DEVELOPMENTS, optIn } from "../../test/builders/alerts.js";
import { PUBLIC_URL, startMailing, untilMailed } from "../../test/builders/mail.js";
import { viewingRequest } from "../../test/builders/viewings.js";
import { startServer } from "../../test/server.js";

const RELEASE = "New development: Larkfield Rise";
const header = ({ headers }, name) => headers.find(({ key }) => key === name)?.value;

test("an address gets its code and nothing else until that is confirmed", async (t) => {
  const { server, mailbox, subjects } = await startMailing(t);
  const { buyer, choose } = await optIn(server, { byEmail: true });
  const stranger = await optIn(server);
  await choose({ byEmail: true });
  await server.make.development({ name: "Too early" });
  assert.deepEqual(await subjects(), ["Your code for New Homes alerts"]);

  const [{ code, to }] = mailbox.mails;
  assert.deepEqual(to, [buyer.authSubject]);
  const confirm = (who, typed) => who.post("/alert-preferences/confirm", { code: typed });
  assert.ok((await confirm(buyer, "22222222")).body.error.fields.code);
  assert.equal((await confirm(stranger.buyer, code)).status, 400);
  const reset = { email: buyer.authSubject, code, password: "a new sentence" };
  assert.equal((await server.guest.post("/auth/reset", reset)).status, 400);
  assert.equal((await confirm(buyer, code.toLowerCase())).body.isEmailConfirmed, true);

  assert.equal((await choose({})).byEmail, true);
  await server.make.development();
  assert.deepEqual(await subjects(), [RELEASE]);

  await choose({ byEmail: false });
  await server.make.development({ name: "While off" });
  await choose({ byEmail: true });
  await server.make.development();
  assert.deepEqual(await subjects(), [RELEASE]);
});

test("codes and guesses are limited", async (t) => {
  const { server, subjects } = await startMailing(t);
  const { buyer } = await optIn(server, { byEmail: true });
  const statuses = async (count, ...request) => {
    const all = [];
    while (all.length < count) all.push((await buyer.post(...request)).status);
    return all.slice(-2);
  };
  assert.deepEqual(await statuses(3, "/alert-preferences/code"), [202, 429]);
  assert.equal((await subjects()).length, 3);
  assert.deepEqual(await statuses(11, "/alert-preferences/confirm", { code: "A" }), [400, 429]);
});

test("it is not offered without both a mail server and a public address", async (t) => {
  for (const env of [{ PUBLIC_URL }, { SMTP_URL: "smtp://127.0.0.1:1" }]) {
    const server = await startServer(t, { env });
    assert.equal((await server.guest.get("/about")).body.canAlertByEmail, false);
    const buyer = await server.make.buyer();
    const answer = await buyer.put("/alert-preferences", { ...ALL_DEVELOPMENTS, byEmail: true });
    assert.equal(answer.status, 409);
  }
});

test("each kind of mail has the name, the price and the link, within the buyer's scope", async (t) => {
  const { server, delivered, subscribe } = await startMailing(t);
  const other = await server.make.development({ name: "Withy Meadows" });
  await subscribe({ developmentIds: [other.id] });
  const { buyer } = await subscribe({ savedPlots: true });
  const assertMailed = async (subject, price, path) => {
    const [mail, ...more] = await delivered();
    assert.deepEqual([mail.subject, mail.to[0].address, more], [subject, buyer.authSubject, []]);
    for (const part of [mail.text, mail.html]) {
      for (const words of [price, PUBLIC_URL + path]) assert.ok(part.includes(words), part);
    }
  };

  const development = await server.make.development();
  await assertMailed(RELEASE, "from £450,000", `/developments/${development.id}`);
  await server.make.offer(development);
  await assertMailed("New offer at Larkfield Rise", "£450,000", `/developments/${development.id}`);
  const [{ id }] = development.plots;
  await buyer.put(`/favourites/${id}`, { savedPriceGbp: 450_000, savedStatus: "available" });
  await server.change.plot(id, { priceGbp: 440_000 });
  await assertMailed("Plot 1 at Larkfield Rise has been reduced", "£440,000", `/plots/${id}`);
});

test("an editor's words stay words, in the mail and in its headers", async (t) => {
  const { server, delivered, subscribe } = await startMailing(t);
  await subscribe();
  for (const name of [
    '<a href="x">Siân’s</a> & 🏡',
    "One\r\nBcc: b@example.com",
    "=?utf-8?B?SGk=?=",
  ]) {
    await server.make.development({ name, town: "<img src=x>" });
    const [mail] = await delivered();
    assert.equal(mail.subject, `New development: ${name.replace("\r\n", " ")}`);
    assert.equal(header(mail, "bcc"), undefined);
    assert.doesNotMatch(mail.html, /<img|href="x"/);
    assert.match(mail.text, /<img src=x>/);
  }
});

test("one POST unsubscribes without a sign-in, and a scanner's GET does not", async (t) => {
  const { server, delivered, subjects, subscribe } = await startMailing(t);
  const { choose, titles } = await subscribe();
  await server.make.development();
  const [mail] = await delivered();
  assert.equal(header(mail, "list-unsubscribe-post"), "List-Unsubscribe=One-Click");
  const [, link] = /^<(.+)>$/.exec(header(mail, "list-unsubscribe"));
  assert.ok(mail.text.includes(link) && mail.html.includes(link));
  const url = link.replace(PUBLIC_URL, server.origin);

  await fetch(url, { method: "HEAD" });
  assert.match(await (await fetch(url)).text(), /<form method="post">/);
  for (const token of [randomUUID(), "%00"]) {
    assert.equal((await fetch(url.replace(/[^/]+$/, token), { method: "POST" })).status, 404);
  }
  for (const body of [new URLSearchParams(), new FormData()]) {
    assert.equal((await choose({})).byEmail, true);
    body.set("List-Unsubscribe", "One-Click");
    assert.equal((await fetch(url, { method: "POST", body })).status, 200);
    await server.make.development();
    assert.deepEqual(await subjects(), []);
    await choose({ byEmail: true });
  }
  assert.equal((await titles()).length, 3);
});

test("the sales suite hears once of a viewing request, with none of the buyer's details", async (t) => {
  const { server, delivered } = await startMailing(t);
  const development = await server.make.development();
  const { salesSuite } = (await server.guest.get(`/developments/${development.id}`)).body;
  const request = viewingRequest(development, { id: randomUUID() });
  await Promise.all([1, 2].map(() => server.guest.post("/viewing-requests", request)));

  const [mail, ...more] = await delivered();
  assert.deepEqual([mail.to[0].address, more], [salesSuite.email, []]);
  assert.equal(mail.subject, "New viewing request for Larkfield Rise");
  assert.ok(mail.text.includes(`${PUBLIC_URL}/editor/inbox`));
  assert.doesNotMatch(mail.text + mail.html, /Siân|900123|4 pm/);
});

test("the demo prints its mail, with links to where it listens", async (t) => {
  const server = await startServer(t, { settings: { isSample: true } });
  const { mock } = t.mock.method(console, "log", () => {});
  const printed = async () => {
    await untilMailed(server.db);
    return mock.calls.at(-1).arguments[0];
  };
  const { buyer } = await optIn(server, { byEmail: true });
  const [code] = /^[A-Z\d]{8}$/m.exec(await printed());
  await buyer.post("/alert-preferences/confirm", { code });
  const { id } = await server.make.development();
  assert.ok((await printed()).includes(`${server.origin}/developments/${id}`));
});

test("a phase is one mail, with no price that is still held, and plots that join it bring none", async (t) => {
  const { server, delivered, subjects, subscribe } = await startMailing(t);
  const development = await server.make.development({
    plots: Array(4).fill({ status: "coming_soon", priceGbp: null }),
  });
  const [first, second, joining, held] = development.plots;
  const { buyer } = await subscribe({ savedPlots: true });
  await buyer.put(`/favourites/${first.id}`, { savedStatus: "coming_soon" });
  await server.make.release(development, { plots: [{ plotId: held.id, priceGbp: 333_000 }] });
  assert.deepEqual(await subjects(), []);

  const plots = [first, second].map(({ id }) => ({ plotId: id, priceGbp: 410_000 }));
  await server.make.release(development, { plots, releaseAt: null });
  const [mail, ...more] = await delivered();
  assert.deepEqual(more, []);
  assert.match(mail.text, /^2 new homes at Larkfield Rise[^]*£410,000/);
  assert.ok(mail.text.includes(`/developments/${development.id}?plots=${first.id},${second.id}`));
  assert.doesNotMatch(mail.text + mail.html, /£333/);

  await server.change.plot(joining.id, { status: "available", priceGbp: 400_000 });
  assert.deepEqual(await subjects(), []);
});
