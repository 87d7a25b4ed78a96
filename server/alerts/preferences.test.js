import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { ALL_DEVELOPMENTS, optIn } from "../test/builders/alerts.js";
import { startServer } from "../test/server.js";

test("alerts are off until turned on, and the time of consent is kept", async (t) => {
  const server = await startServer(t);
  const buyer = await server.make.buyer();
  const off = {
    enabled: false,
    developmentIds: [],
    savedPlots: false,
    consentedAt: null,
    savedPlotsConsentedAt: null,
    byEmail: false,
    isEmailConfirmed: false,
  };
  assert.deepEqual((await buyer.get("/alert-preferences")).body, off);

  const startedAt = new Date().toISOString();
  const phone = await optIn(server, { buyer });
  const { consentedAt } = (await buyer.get("/alert-preferences")).body;
  assert.ok(consentedAt >= startedAt);
  assert.equal((await phone.choose({ savedPlots: true })).consentedAt, consentedAt);
  assert.equal((await phone.choose({})).savedPlots, true);
  assert.deepEqual(await phone.choose({ enabled: false }), off);
});

test("nobody gets an alert from before they opted in", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server, { enabled: false });
  await server.make.offer(await server.make.development());
  await phone.choose({ enabled: true });
  assert.deepEqual(await phone.titles(), []);
});

test("switching off takes effect at once, and switching on again brings nothing back", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  await server.make.development();
  await phone.choose({ enabled: false });
  assert.deepEqual((await phone.look()).body.alerts, []);
  await phone.choose({ enabled: true });
  assert.deepEqual(await phone.titles(), []);
});

test("a change of scope keeps what both scopes want, and brings up nothing old", async (t) => {
  const server = await startServer(t);
  const larkfield = await server.make.development();
  const withy = await server.make.development({ name: "Withy Meadows" });
  const phone = await optIn(server, { developmentIds: [larkfield.id] });
  const offerAtBoth = () => Promise.all([larkfield, withy].map((each) => server.make.offer(each)));

  await offerAtBoth();
  await server.make.development({ name: "Saltern View" });
  await phone.choose({ developmentIds: [] });
  assert.deepEqual(await phone.titles(), ["New offer at Larkfield Rise"]);

  await offerAtBoth();
  await phone.choose({ developmentIds: [withy.id] });
  assert.deepEqual(await phone.titles(), ["New offer at Withy Meadows"]);
});

test("bad choices are refused and change nothing", async (t) => {
  const server = await startServer(t);
  const draft = await server.make.development({ status: "draft" });
  const { buyer } = await optIn(server);
  const before = (await buyer.get("/alert-preferences")).body;
  for (const fields of [
    { enabled: "yes" },
    { developmentIds: [randomUUID()] },
    { developmentIds: [draft.id] },
    { developmentIds: Array.from({ length: 1001 }, () => randomUUID()) },
    { pushToken: "short" },
  ]) {
    const { status, body } = await buyer.put("/alert-preferences", {
      ...ALL_DEVELOPMENTS,
      ...fields,
    });
    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.error.fields), Object.keys(fields));
  }
  assert.deepEqual((await buyer.get("/alert-preferences")).body, before);
  assert.equal((await server.guest.put("/alert-preferences", ALL_DEVELOPMENTS)).status, 401);
});
