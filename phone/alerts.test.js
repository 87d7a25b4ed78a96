import assert from "node:assert/strict";
import { until } from "../server/test/until.js";
import { BLOCKED } from "./host/native/notifications.js";
import { ALERTS_SWITCH, optIn, signIn } from "./support/buyer.js";
import { leave, phoneTest, titlesIn, wake } from "./support/phone.js";

const RELEASE = "New development: Larkfield Rise";
const SUMMARY = "Family homes on the edge of the water meadows.";
const SUCCESS = 1;

phoneTest(
  "a release reaches a closed app, and a tap starts it there",
  async ({ server, device, launch }) => {
    const first = launch();
    await optIn(first, server);
    await leave(first);
    await server.make.development();

    const woken = launch({ headless: true });
    assert.equal(await wake(woken), SUCCESS);
    assert.deepEqual(titlesIn(device), [RELEASE]);
    assert.equal(woken.boxes().length, 0);
    const { content } = woken.notifications[0];
    assert.deepEqual(
      [...device.tray.values()][0].request.content,
      structuredClone(content),
      "All of it reaches the tray.",
    );

    const tapped = launch({ tapped: RELEASE });
    await tapped.see(SUMMARY);
    await leave(tapped);

    const later = launch();
    await later.see("development-row");
    await later.settle();
    assert.equal(later.find(SUMMARY), undefined);
    assert.deepEqual(titlesIn(device), []);
  },
);

phoneTest(
  "a tap brings the app back from behind, at the development",
  async ({ server, launch }) => {
    const app = launch();
    await optIn(app, server);
    await leave(app);
    await server.make.development();
    await wake(app);

    app.tapNotification(RELEASE);

    await app.see(SUMMARY);
  },
);

phoneTest(
  "a refused permission leads to Settings, and is noticed on return",
  async ({ os, server, device, launch }) => {
    const permission = device.permissions.notifications;
    Object.assign(permission, { status: "undetermined", answer: "denied" });
    const app = launch();
    await signIn(app, server);
    assert.equal(permission.timesAsked, 0);

    await app.toggle(ALERTS_SWITCH);
    await app.press("Enable in Settings");
    await until(() => device.opened.includes("app-settings:"));
    assert.equal(permission.timesAsked, 1);

    await until(() => device.tasks.size > 0);
    await server.make.development();
    await app.see(RELEASE);
    assert.deepEqual(titlesIn(device), []);

    app.setAppState("background");
    permission.status = "granted";
    app.setAppState("active");
    await app.seeNo("Enable in Settings");

    // Android can also block just the channel.
    app.setAppState("background");
    if (os === "android") device.channels.get("alerts").importance = BLOCKED;
    else permission.status = "denied";
    app.setAppState("active");
    await app.see("Enable in Settings");
  },
);
