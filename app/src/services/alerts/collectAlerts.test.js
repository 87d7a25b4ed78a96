import { waitFor } from "@testing-library/react-native";
import { BackgroundTaskResult, registeredTasks, runRegisteredTasks } from "expo-background-task";
import {
  collectNow,
  optedInPhone,
  RELEASE,
  untilListening,
} from "../../../test/alerts/alertHelpers";
import { never } from "../../../test/createDevice";
import { launchServices, startServer } from "../../../test/launchApp";

/** The app with no screens: what index.js and the alert listener start. */
const launch = async (server, options) => {
  const app = await launchServices(server, options);
  app.require("services/alerts/backgroundTask");
  app.received = [];
  const { onReceive } = app.require("services/alerts/pushService").default;
  const stops = [app.onKill, onReceive(({ title }) => app.received.push(title))];
  app.onKill = () => stops.forEach((stop) => stop());
  return app;
};

const start = async (choices) => {
  const server = await startServer();
  const phone = await optedInPhone(server, choices);
  const app = await launch(server, { device: phone.device, signedInAs: phone.buyer });
  await untilListening(app);
  await app.require("redux/store").confirmStored("session");
  const pushToken = await app.require("services/alerts/pushToken").getPushToken();
  const headers = { "x-push-token": pushToken };
  const relaunch = async () => {
    await app.kill();
    const next = await launch(server, { device: phone.device });
    await collectNow(next);
    return next;
  };
  const inbox = () => server.guest.get("/alerts", { headers });
  return { ...phone, server, app, relaunch, inbox, headers };
};

test("an alert shows once when the acknowledgement is lost and the app is killed", async () => {
  const { server, app, centre, titles, relaunch, inbox } = await start();
  await server.faults.add({ path: "/api/alerts/ack", status: 503 });
  await server.make.development();
  await waitFor(() => expect(titles()).toEqual([RELEASE]));
  await expect(collectNow(app)).rejects.toMatchObject({ status: 503 });
  await app.kill();
  centre.tray.clear();
  await server.faults.clear();

  expect((await relaunch()).received).toEqual([]);
  expect(titles()).toEqual([RELEASE]);
  expect((await inbox()).body.alerts).toEqual([]);
});

test("an alert shows once when the app dies before it can note having shown it", async () => {
  const { server, centre, titles, relaunch, inbox } = await start();
  centre.afterShowing = never;
  await server.make.development();
  await waitFor(() => expect(titles()).toEqual([RELEASE]));
  centre.afterShowing = () => {};

  await relaunch();
  expect(titles()).toEqual([RELEASE]);
  expect((await inbox()).body.alerts).toEqual([]);
});

test("an alert shows once when the stream and the background task race", async () => {
  const { server, app, titles } = await start();
  await server.faults.add({ path: "/api/alerts", delayMs: 50 });
  await server.make.development();
  await Promise.all([runRegisteredTasks(), runRegisteredTasks()]);
  await collectNow(app);
  expect([titles(), app.received]).toEqual([[RELEASE], [RELEASE]]);
});

test("after a long absence, many alerts arrive as one summary", async () => {
  const { server, app, titles } = await start();
  await app.toBackground();
  for (const name of ["Ash", "Birch", "Cedar", "Damson", "Elm"])
    await server.make.development({ name });
  await app.toForeground();
  await waitFor(() => expect(titles()).toEqual(["5 updates on new homes"]));
  await collectNow(app);
  expect(titles()).toHaveLength(1);
});

test("the background task collects after the session has expired, and reports a failure", async () => {
  const { server, app, titles } = await start();
  await app.require("services/session/session").endSession("expired");
  await collectNow(app);
  await app.toBackground();
  await server.make.development();

  await app.goOffline();
  expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Failed]);
  await app.goOnline();
  expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(titles()).toEqual([RELEASE]);
  expect([...registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);
});

test("a background task that cannot read the keychain fails, and costs neither token", async () => {
  const { server, app, device, titles } = await start();
  await app.kill();
  const secrets = [...device.keychain];
  await server.make.development();
  const lock = jest.spyOn(device.keychain, "get").mockImplementation(() => {
    throw new Error("User interaction is not allowed");
  });
  const woken = await launchServices(server, { device });
  woken.require("services/alerts/backgroundTask");
  await waitFor(async () =>
    expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Failed]),
  );

  lock.mockRestore();

  expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Success]);
  expect([titles(), [...device.keychain]]).toEqual([[RELEASE], secrets]);
});

test("an alert that the background task may not show waits for the app to be opened", async () => {
  const { server, app } = await start({ permission: "denied" });
  await app.toBackground();
  await server.make.development();
  await runRegisteredTasks();
  await app.toForeground();
  await waitFor(() => expect(app.received).toEqual([RELEASE]));
});

test("a collection that fails is tried again", async () => {
  const { server, titles } = await start();
  await server.faults.add({ path: "/api/alerts", status: 503, times: 1 });
  await server.make.development();
  await waitFor(() => expect(titles()).toEqual([RELEASE]));
});

test("with the stream blocked, the poll that finds a change brings its alert", async () => {
  const { server, titles, relaunch } = await start();
  await server.faults.blockStream();
  const app = await relaunch();
  const { syncCatalogue } = app.require("services/catalogue/queries");
  await syncCatalogue();
  await collectNow(app);
  await server.make.development();
  await syncCatalogue();
  await waitFor(() => expect(titles()).toEqual([RELEASE]));
});

test("signing out stops alerts at once, and tells the server when there is signal", async () => {
  const { server, app, centre, titles, inbox } = await start();
  await server.make.development();
  await waitFor(() => expect(titles()).toEqual([RELEASE]));
  await app.goOffline();
  await app.require("services/session/session").signOut();
  await waitFor(() => expect([centre.tray.size, registeredTasks.size]).toEqual([0, 0]));

  await server.make.development({ name: "Withy Meadows" });
  await app.goOnline();
  await waitFor(async () => expect((await inbox()).status).toBe(401));
  expect(titles()).toEqual([RELEASE]);
});

test("one buyer's alerts never reach the next to sign in", async () => {
  const { server, app, titles, inbox } = await start();
  const { endSession, beginSession } = app.require("services/session/session");
  await endSession("expired");
  await beginSession((await server.make.buyer()).token);
  await server.make.development();
  await collectNow(app);
  expect([titles(), (await inbox()).body.alerts]).toEqual([[], []]);
});

test("a device that the server has forgotten registers again", async () => {
  const { server, app, titles, headers } = await start();
  await server.guest.delete("/alerts/device", { headers });
  await collectNow(app);
  await server.make.development();
  await waitFor(() => expect(titles()).toEqual([RELEASE]));
});

test("a phone misses nothing when its owner turns alerts on from another", async () => {
  const server = await startServer();
  const { buyer, device, titles } = await optedInPhone(server, { enabled: false });
  const app = await launch(server, { device, signedInAs: buyer });
  await collectNow(app);
  await app.toBackground();

  await server.make.development({ name: "Before opting in" });
  await buyer.put("/alert-preferences", { enabled: true, developmentIds: [] });
  await server.make.development();
  await app.toForeground();

  await waitFor(() => expect(titles()).toEqual([RELEASE]));
});
