import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import {
  collectNow,
  currentRoute,
  launchOptedIn,
  OFFER,
  RELEASE,
} from "../../../test/alerts/alertHelpers";
import { createLocalPushService } from "../../../test/alerts/createLocalPushService";
import { launchApp, startServer } from "../../../test/launchApp";

const soon = () => new Date(Date.now() + 500).toISOString();
const banner = async () => within(await screen.findByTestId("alert-banner"));
const untilAt = (app, route) => waitFor(() => expect(currentRoute(app)).toMatchObject(route));

test("acceptance check 10: an offer starts, one push arrives, and tapping it opens the development", async () => {
  const server = await startServer();
  const development = await server.make.development();
  const { app, centre, titles } = await launchOptedIn(server);

  await server.make.offer(development, { startsAt: soon() });
  await waitFor(() => expect(titles()).toEqual([OFFER]));
  centre.tap(OFFER);

  await untilAt(app, { name: "Development", developmentId: development.id });
  expect(await screen.findByText("Stamp duty paid")).toBeOnTheScreen();
  expect(screen.queryByTestId("alert-banner")).toBeNull();
  await collectNow(app);
  expect(titles()).toEqual([OFFER]);
});

test("acceptance check 10 for a new development: it is released, one push arrives, and tapping it opens it", async () => {
  const server = await startServer();
  const { app, centre, titles } = await launchOptedIn(server);

  const { id } = await server.make.development({ status: "draft", publishAt: soon() });
  await (await banner()).findByText("Winchester · 3 bedrooms · from £450,000");
  await userEvent.press((await banner()).getByText(RELEASE));

  await untilAt(app, { name: "Development", developmentId: id });
  expect(
    await screen.findByText("Family homes on the edge of the water meadows."),
  ).toBeOnTheScreen();
  await collectNow(app);
  expect(titles()).toEqual([RELEASE]);
  expect(centre.tray.size).toBe(0);
});

test("a saved plot's alert opens that plot, and other plots cost no request", async () => {
  const server = await startServer();
  const { plots } = await server.make.development({ plots: [{}, {}] });
  const saved = { savedPriceGbp: 450_000, savedStatus: "available" };
  const neighbour = await server.make.buyer();
  await neighbour.put("/alert-preferences", {
    enabled: false,
    developmentIds: [],
    savedPlots: true,
  });
  await neighbour.put(`/favourites/${plots[1].id}`, saved);
  const { app } = await launchOptedIn(server, { savedPlots: true });
  await app.require("services/favourites/editFavourites").savePlot(plots[0]);
  const asked = async (pattern) =>
    (await server.requests()).filter((request) => pattern.test(JSON.stringify(request))).length;
  await waitFor(() =>
    expect(app.require("redux/store").default.getState().outbox.entries).toEqual([]),
  );
  const before = await asked(/\/alerts"/);

  await server.change.plot(plots[1].id, { status: "reserved" });
  await server.change.plot(plots[0].id, { priceGbp: 440_000 });
  await userEvent.press((await banner()).getByText("Plot 1 at Larkfield Rise has been reduced"));

  await untilAt(app, { name: "Plot", plotId: plots[0].id });
  expect(await asked(/\/alerts"/)).toBe(before + 1);
});

test("without permission, alerts still show in the app, one after another", async () => {
  const server = await startServer();
  const { titles } = await launchOptedIn(server, { permission: "denied" });
  await server.make.offer(await server.make.development());

  await (await banner()).findByText(RELEASE);
  await userEvent.press(screen.getByRole("button", { name: "Close alert" }));
  expect(await screen.findByText(OFFER)).toBeOnTheScreen();
  expect(titles()).toEqual([]);
});

test("a summary opens a list of every alert, and each leads to its own place", async () => {
  const server = await startServer();
  const { app, centre } = await launchOptedIn(server);
  await app.toBackground();
  const names = ["Ash", "Birch", "Cedar", "Damson", "Elm"];
  const ids = [];
  for (const name of names) ids.push((await server.make.development({ name })).id);
  await collectNow(app);
  await app.kill();

  centre.tap("5 updates on new homes");
  const next = await launchApp(server, "/", { device: app.device });

  for (const name of names) await screen.findByText(`New development: ${name}`);
  await userEvent.press(screen.getByText("New development: Ash"));
  await untilAt(next, { name: "Development", developmentId: ids[0] });
});

test("the link to Updates says when there are none", async () => {
  await launchApp(await startServer(), "/updates");
  expect(await screen.findByText("No updates to catch up on")).toBeOnTheScreen();
});

test("a banner goes with the buyer whom it was for", async () => {
  const server = await startServer();
  const { app } = await launchOptedIn(server, { permission: "denied" });
  await server.make.offer(await server.make.development());
  await banner();

  await app.require("services/session/deletion").deleteAccount();

  await waitFor(() => expect(screen.queryByTestId("alert-banner")).toBeNull());
});

test("a notification fired through the local PushService opens its development", async () => {
  const local = createLocalPushService();
  jest.doMock("../../services/alerts/pushService", () => ({
    __esModule: true,
    default: local.service,
  }));
  try {
    const server = await startServer();
    const { id } = await server.make.development();
    const app = await launchApp(server);
    local.fire({ id: "fired", developmentId: id, title: OFFER, body: "Stamp duty paid" });
    await userEvent.press((await banner()).getByText(OFFER));
    await untilAt(app, { name: "Development", developmentId: id });
  } finally {
    jest.dontMock("../../services/alerts/pushService");
  }
});
