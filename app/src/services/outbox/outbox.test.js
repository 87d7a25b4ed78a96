import { waitFor } from "@testing-library/react-native";
import { createDevice, launchServices, startServer } from "../../../test/launchApp";

jest.mock("../../utils/crashes/crashReports");

const setUp = async () => {
  const server = await startServer();
  const { plots } = await server.make.development({ plots: [{}, {}, {}] });
  const buyer = await server.make.buyer();
  const app = await launchServices(server, { signedInAs: buyer });
  const savedIds = async () => (await buyer.get("/favourites")).body.map(({ plotId }) => plotId);
  return {
    server,
    plots,
    buyer,
    app,
    savedIds,
    ...app.require("services/favourites/editFavourites"),
  };
};

const queueOf = (app) => app.require("redux/store").default.getState().outbox.entries;
const flush = (app) => app.require("services/outbox/outbox").sendOutbox();

test("what was confirmed offline survives a kill, and goes in order on the next launch", async () => {
  const { server, plots, app, savedIds, savePlot, removeFavourite } = await setUp();
  await app.goOffline();
  await savePlot(plots[0]);
  await savePlot(plots[1]);
  await removeFavourite(plots[0].id);
  await app.kill();

  app.device.isOnline = true;
  const next = await launchServices(server, { device: app.device });
  await waitFor(() => expect(queueOf(next)).toEqual([]));
  expect(await savedIds()).toEqual([plots[1].id]);
});

test.each([{ status: 500 }, { status: 403 }, { status: 429 }, { html: true }, { drop: true }])(
  "an entry that meets %j is kept, and is retried without being asked",
  async (fault) => {
    const { server, plots, app, savedIds, savePlot } = await setUp();
    const undo = await server.faults.add({ method: "PUT", ...fault });
    await savePlot(plots[0]);
    await flush(app);
    expect([queueOf(app).length, await savedIds()]).toEqual([1, []]);

    await undo();
    await waitFor(() => expect(queueOf(app)).toEqual([]));
    expect(await savedIds()).toEqual([plots[0].id]);
  },
);

test("an entry that the server refuses does not hold up the next", async () => {
  const { server, plots, app, savedIds, savePlot } = await setUp();
  await app.goOffline();
  await savePlot(plots[0]);
  await savePlot(plots[1]);
  await server.change.deletePlot(plots[0].id);
  await app.goOnline();
  await waitFor(() => expect(queueOf(app)).toEqual([]));
  expect(await savedIds()).toEqual([plots[1].id]);
});

test("on a full device the cache gives way to the queue", async () => {
  const server = await startServer();
  const { id, plots } = await server.make.development({ plots: Array(200).fill({}) });
  const device = createDevice();
  const app = await launchServices(server, { device, signedInAs: await server.make.buyer() });
  await waitFor(() => expect(device.storage.get(`catalogue:1:${id}`)).toContain(plots[0].id));
  await app.goOffline();
  await app.require("redux/store").confirmStored("session");
  device.storageLimit = Buffer.byteLength([...device.storage.values()].join(""));

  await app.require("services/favourites/editFavourites").savePlot(plots[0]);
  expect(device.storage.get("state:outbox")).toContain(plots[0].id);
});

test("signing out on purpose leaves no trace of the account's favourites in storage", async () => {
  const { plots, app, savePlot } = await setUp();
  await savePlot(plots[0]);
  await flush(app);
  await app.goOffline();
  await savePlot(plots[1]);
  await app.require("services/session/session").signOut();
  await waitFor(() => {
    const rows = [...app.device.storage].filter(([key]) => !key.startsWith("catalogue:"));
    expect(plots.filter(({ id }) => rows.join().includes(id))).toEqual([]);
  });
});
