import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { changePassword } from "../accounts/users.js";
import { alertDevice, optIn } from "../test/builders/alerts.js";
import { startServer } from "../test/server.js";

const RELEASE = "New development: Larkfield Rise";

/** What a restore does, as devices see it: a new epoch, and a counter back at the backup's value. */
const startNewEpoch = (server, version) =>
  server.db.updateTable("catalogueState").set({ epoch: randomUUID(), version }).execute();

test("an alert is served until acknowledged, and an old acknowledgement brings none back", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  const early = (await phone.look()).body.cursor;
  await server.make.development();
  const { alerts, cursor } = (await phone.look()).body;
  assert.deepEqual((await phone.look()).body.alerts, alerts);

  await server.make.development({ name: "Withy Meadows" });
  await phone.acknowledge(cursor);
  await phone.acknowledge(early);
  assert.deepEqual(await phone.titles(), ["New development: Withy Meadows"]);
  assert.equal((await phone.acknowledge("nonsense")).status, 400);
});

test("devices that ask together each get their own answer", async (t) => {
  const server = await startServer(t);
  const devices = [];
  for (let index = 0; index < 20; index++)
    devices.push(await optIn(server, { enabled: index % 2 === 0 }));
  await server.make.development();
  const titles = () => Promise.all(devices.map((device) => device.titles()));
  assert.deepEqual(
    await titles(),
    devices.map((_, index) => (index % 2 === 0 ? [RELEASE] : [])),
  );
  assert.deepEqual((await titles()).flat(), []);
});

test("a device added later starts from then, and adding it again keeps its place", async (t) => {
  const server = await startServer(t);
  const { buyer } = await optIn(server);
  await server.make.development({ name: "Withy Meadows" });
  const tablet = alertDevice(server);
  const register = () => buyer.put("/alerts/device", { pushToken: tablet.pushToken });
  await register();
  await server.make.development();
  assert.equal((await register()).status, 204);
  assert.deepEqual(await tablet.titles(), [RELEASE]);
});

test("a token belongs to the last account that registered it", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  await server.make.development();
  await (await server.make.buyer()).put("/alerts/device", { pushToken: phone.pushToken });
  await server.make.development();
  assert.deepEqual(await phone.titles(), []);
});

test("unregistering removes that device alone, and deleting the account removes them all", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  const tablet = await optIn(server, { buyer: phone.buyer });
  await phone.unregister();
  await server.make.development();
  assert.equal((await phone.look()).body.error.code, "unknown_device");
  assert.deepEqual(await tablet.titles(), [RELEASE]);

  await phone.buyer.delete("/account");
  assert.equal((await tablet.look()).status, 401);
  assert.equal((await server.guest.get("/alerts")).status, 401);
  for (const table of ["alertDevices", "alertPreferences"]) {
    assert.deepEqual(await server.db.selectFrom(table).selectAll().execute(), []);
  }
});

test("after a new password no earlier device collects, even one that was registering", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  const stranger = await optIn(server);
  const latecomers = [];
  const keepRegistering = async () => {
    for (let status = 204; status === 204;) {
      const { pushToken } = latecomers[latecomers.push(alertDevice(server)) - 1];
      ({ status } = await phone.buyer.put("/alerts/device", { pushToken }));
    }
  };

  const registering = [1, 2, 3].map(keepRegistering);
  await Promise.all([changePassword(server.db, phone.buyer.id, "a new sentence"), ...registering]);
  await server.make.development();

  const answers = await Promise.all([phone, ...latecomers].map((device) => device.look()));
  assert.deepEqual([...new Set(answers.map(({ status }) => status))], [401]);
  assert.deepEqual(await stranger.titles(), [RELEASE]);
});

test("the database does not hold the token itself", async (t) => {
  const server = await startServer(t);
  const { pushToken } = await optIn(server);
  const rows = await server.db.selectFrom("alertDevices").selectAll().execute();
  assert.equal(rows.length, 1);
  assert.ok(!JSON.stringify(rows).includes(pushToken));
});

test("after a restore, a cursor from before it hides no later alert", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  await server.make.development({ status: "draft" });
  const { cursor } = (await phone.look()).body;
  await startNewEpoch(server, 0);
  await server.make.development();
  assert.equal((await phone.acknowledge(cursor)).status, 204);
  assert.deepEqual(await phone.titles(), [RELEASE]);
});

test("a device that a restore forgot resumes from the restore", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  await server.make.development({ name: "Withy Meadows" });
  const lastCursor = (await phone.look()).body.cursor;
  await phone.unregister();
  await startNewEpoch(server, 1);
  await server.make.development();
  await phone.buyer.put("/alerts/device", { pushToken: phone.pushToken, lastCursor });
  assert.deepEqual(await phone.titles(), [RELEASE]);
});
