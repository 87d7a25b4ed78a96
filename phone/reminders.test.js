import assert from "node:assert/strict";
import { fromNow } from "../server/test/builders/catalogue.js";
import { until } from "../server/test/until.js";
import { passTime } from "./host/native/notifications.js";
import { ALERTS_SWITCH, optIn, signIn } from "./support/buyer.js";
import { leave, phoneTest, titlesIn, wake } from "./support/phone.js";

const HOUR_MS = 3_600_000;
const REMINDER = "New homes due at Larkfield Rise";
const ALERT = "2 new homes at Larkfield Rise, from £410,000";
const COMING_SOON = { status: "coming_soon", priceGbp: null };

const timesSet = ({ scheduled }) =>
  [...scheduled.values()].map(({ trigger }) => new Date(trigger.timestamp).toISOString());

/** Moves the server's clock to `time`, and has it release what is due. */
const serverReaches = async ({ t, server }, time) => {
  t.mock.timers.reset();
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse(time) });
  await server.guest.get("/developments");
};

const bothReach = async (phone, time) => {
  passTime(phone.os, phone.device, time);
  await serverReaches(phone, time);
};

/** An open app with alerts on, which has set its reminder of a phase that is an hour away. */
const awaitPhase = async ({ server, device, launch }) => {
  const development = await server.make.development({ plots: [COMING_SOON, COMING_SOON] });
  const app = launch();
  await optIn(app, server);
  const release = await server.make.release(development, { releaseAt: fromNow(HOUR_MS) });
  await until(() => device.scheduled.size > 0);
  assert.deepEqual(timesSet(device), [release.releaseAt]);
  return { app, release, at: release.releaseAt };
};

const awaitPhaseClosed = async (phone) => {
  const { app, ...rest } = await awaitPhase(phone);
  await leave(app);
  app.stop();
  return rest;
};

phoneTest("a release rings once with the app stopped, and a tap opens its homes", async (phone) => {
  const { device, launch } = phone;
  const { at } = await awaitPhaseClosed(phone);

  await bothReach(phone, at);
  assert.deepEqual(device.rung, [REMINDER]);

  const app = launch({ tapped: REMINDER });
  await app.see("released-plots");
  await app.see("£410,000");
  await app.settle();
  assert.equal(app.find("alert-banner"), undefined);
  assert.deepEqual([device.rung, titlesIn(device)], [[REMINDER], []]);
});

phoneTest("the background task sets a draft's reminder, and rewords it silently", async (phone) => {
  const { server, device, launch } = phone;
  const first = launch();
  await optIn(first, server);
  await leave(first);
  const publishAt = fromNow(HOUR_MS);
  await server.make.development({ status: "draft", publishAt });
  await wake(launch({ headless: true }));
  assert.doesNotMatch(JSON.stringify([...device.scheduled]), /Larkfield/);

  await bothReach(phone, publishAt);
  await wake(launch({ headless: true }));

  assert.deepEqual(titlesIn(device), ["New development: Larkfield Rise"]);
  assert.deepEqual(device.rung, ["A new development is due"]);
});

phoneTest("a reminder that is running late gives way to the alert, which rings", async (phone) => {
  const { device, launch } = phone;
  const { at } = await awaitPhaseClosed(phone);

  await serverReaches(phone, at);
  await wake(launch({ headless: true }));

  assert.deepEqual([device.rung, timesSet(device)], [[ALERT], []]);
});

phoneTest("an outdated reminder says that the release moved, and it rings again", async (phone) => {
  const { server, device, launch } = phone;
  const { release, at } = await awaitPhaseClosed(phone);
  const releaseAt = fromNow(2 * HOUR_MS);
  await server.change.release(release.id, { releaseAt });

  await bothReach(phone, at);
  const app = launch({ tapped: REMINDER });
  await app.see("That release has been moved");
  await leave(app);
  assert.deepEqual(timesSet(device), [releaseAt]);

  await bothReach(phone, releaseAt);
  device.tray.clear();
  await wake(app);
  assert.deepEqual([device.rung, titlesIn(device)], [[REMINDER, REMINDER], [ALERT]]);
});

phoneTest("a cancelled release says so when its reminder is tapped", async (phone) => {
  const { release, at } = await awaitPhaseClosed(phone);
  await (await phone.server.make.editor()).delete(`/editor/releases/${release.id}`);

  await bothReach(phone, at);

  await phone.launch({ tapped: REMINDER }).see("That release has been cancelled or put on hold");
});

phoneTest("a tap says when there is no signal or no release yet, and waits", async (phone) => {
  const { os, device, launch } = phone;
  const { at } = await awaitPhaseClosed(phone);
  device.isOnline = false;
  passTime(os, device, at);

  const app = launch({ tapped: REMINDER });
  await app.see("No signal to check the release");
  app.goOnline();
  await app.see("Not released just yet");
  await serverReaches(phone, at);

  await app.see("released-plots");
});

phoneTest("an open app sets a reminder as soon as a draft is timed", async (phone) => {
  const { at } = await awaitPhase(phone);
  const publishAt = fromNow(2 * HOUR_MS);

  await phone.server.make.development({ status: "draft", publishAt });

  await until(() => phone.device.scheduled.size === 2);
  assert.deepEqual(timesSet(phone.device), [at, publishAt]);
});

phoneTest("a reminder rings in an open app that has no signal", async (phone) => {
  const { app, at } = await awaitPhase(phone);
  app.goOffline();

  app.passTime(at);

  await until(() => phone.device.rung.includes(REMINDER));
});

phoneTest("reminders follow a move, and go with the switch and with sign-out", async (phone) => {
  const { os, server, device } = phone;
  const { app, release } = await awaitPhase(phone);
  const releaseAt = fromNow(2 * HOUR_MS);
  await server.change.release(release.id, { releaseAt });
  await until(() => timesSet(device).join() === releaseAt);

  if (os === "android") {
    await app.press("Ring on the minute");
    await until(() => device.opened.includes("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"));
  } else assert.equal(app.find("Ring on the minute"), undefined);

  await app.toggle(ALERTS_SWITCH);
  await until(() => device.scheduled.size === 0);
  await app.toggle(ALERTS_SWITCH);
  await until(() => device.scheduled.size === 1);

  await app.settle();
  app.goOffline();
  await app.press("Sign out");
  await until(() => device.scheduled.size === 0);
});

phoneTest("once notifications are allowed, the soonest 60 reminders are set", async (phone) => {
  const { server, device, launch } = phone;
  const times = Array.from({ length: 66 }, (_, index) => fromNow((index + 1) * HOUR_MS));
  for (const publishAt of times) await server.make.development({ status: "draft", publishAt });
  device.permissions.notifications.status = "undetermined";
  const app = launch();
  const buyer = await signIn(app, server);
  await buyer.put("/alert-preferences", { enabled: true, developmentIds: [] });
  await leave(app);
  app.setAppState("active");

  await app.press("Allow notifications");

  await until(() => device.scheduled.size >= 60);
  await app.settle();
  assert.deepEqual(timesSet(device), times.slice(0, 60));
});

phoneTest("plots that join an alert reword it silently, and Account keeps it", async (phone) => {
  const { server, device, launch } = phone;
  const { plots } = await server.make.development({ plots: Array(3).fill(COMING_SOON) });
  const app = launch();
  await optIn(app, server);
  await leave(app);
  const putOnSale = async ({ id }) => {
    await server.change.plot(id, { status: "available", priceGbp: 410_000 });
    await wake(app);
  };

  await putOnSale(plots[0]);
  await putOnSale(plots[1]);
  assert.deepEqual(titlesIn(device), [ALERT]);
  device.tray.clear();
  await putOnSale(plots[2]);
  assert.deepEqual(titlesIn(device), []);
  assert.deepEqual(device.rung, ["1 new home at Larkfield Rise, £410,000"]);

  const later = launch();
  await later.press("Account");
  await later.press("3 new homes at Larkfield Rise, from £410,000");
  await later.see("released-plots");
});
