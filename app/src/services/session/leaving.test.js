import { waitFor } from "@testing-library/react-native";
import { notificationCentre } from "expo-notifications";
import { createDevice, launchServices, startServer } from "../../../test/launchApp";
import { listReleases, phoneFrom } from "../../../test/releases/devices";

const MODULES = {
  redux: "redux/store",
  session: "services/session/session",
  deletion: "services/session/deletion",
  queries: "services/storage/storedQueries",
  account: "services/favourites/accountFavourites",
  current: "services/favourites/currentFavourites",
  edit: "services/favourites/editFavourites",
  drafts: "services/viewings/drafts",
};

const launch = async (server, options) => {
  const app = await launchServices(server, options);
  for (const [name, path] of Object.entries(MODULES)) app[name] = app.require(path);
  app.state = () => app.redux.default.getState();
  app.saveAll = async () => {
    await Promise.all(Object.keys(app.state()).map(app.redux.confirmStored));
    await app.queries.saveQueries();
  };
  return app;
};

/** The rows that hold the owner's id, or any of the marks that the fixtures' buyer left. */
const tracesOf = (ownerId, { storage }) => {
  const marks = [ownerId, "475000", "Refused", "offer-"];
  const namesAPlot = ({ plotIds = "[]", names = "{}" }) => plotIds !== "[]" || names !== "{}";
  const hasTrace = ([, text]) =>
    marks.some((mark) => text.includes(mark)) || namesAPlot(JSON.parse(text));
  return [...storage]
    .filter(([key]) => !key.startsWith("catalogue:"))
    .filter(hasTrace)
    .map(([key]) => key);
};

const rewriteRow = ({ storage }, key, fields) => {
  const encoded = Object.entries(fields).map(([name, value]) => [name, JSON.stringify(value)]);
  const row = { ...JSON.parse(storage.get(key)), ...Object.fromEntries(encoded) };
  storage.set(key, JSON.stringify(row));
};

describe.each(listReleases())("a buyer's phone from %s", (release) => {
  const open = async (device = phoneFrom(release, "buyer")) => {
    const server = await startServer();
    const app = await launch(server, { device });
    await app.saveAll();
    return { server, device, app, ownerId: app.session.ownerId() };
  };

  test("keeps nothing of theirs after signing out, but the request that is waiting", async () => {
    const { device, app, ownerId } = await open();
    app.drafts.setDraft("anywhere", { name: "Sam Lee" });
    expect(tracesOf(ownerId, device).length).toBeGreaterThan(8);

    await app.session.signOut();
    await app.saveAll();

    expect(tracesOf(ownerId, device)).toEqual([]);
    await waitFor(() => expect([...device.files.keys()]).toEqual([]));
    expect(app.drafts.getDraft("anywhere").name).toBe("");
    expect(app.state().outbox.entries).toMatchObject([{ kind: "viewing", ownerId: null }]);
  });

  test("finishes at the next launch when only the session's row was written", async () => {
    const { server, device, app, ownerId } = await open();
    const before = { storage: new Map(device.storage), keychain: new Map(device.keychain) };
    const files = new Map(device.files);
    await app.session.signOut();
    await app.kill();
    before.storage.set("state:session", device.storage.get("state:session"));
    const crashed = { ...createDevice(), ...before, files, isOnline: false };

    await (await launch(server, { device: crashed })).saveAll();

    expect(tracesOf(ownerId, crashed)).toEqual([]);
    await waitFor(() => expect([...files.keys()]).toEqual([]));
    expect(crashed.keychain.has("session-token.v1")).toBe(false);
  });
});

test("a session that expired under 1.0.1 still owns the phone, until someone else signs in", async () => {
  const device = phoneFrom("1.0.1", "buyer");
  const { id } = JSON.parse(JSON.parse(device.storage.get("state:session")).user);
  rewriteRow(device, "state:session", { user: null, hasExpired: true });
  device.keychain.delete("session-token.v1");
  const server = await startServer();

  const app = await launch(server, { device });
  expect([app.session.ownerId(), app.current.getFavourites().size]).toEqual([id, 2]);
  expect(app.state().compare.plotIds).toHaveLength(1);

  await app.session.beginSession((await server.make.buyer()).token);
  await app.saveAll();
  expect(app.current.getFavourites().size).toBe(0);
  // Their unsent favourite waits, unseen, for their return.
  expect(tracesOf(id, device)).toEqual(["state:outbox"]);
});

test("what a guest compared stays when they sign in", async () => {
  const server = await startServer();
  const device = phoneFrom("1.0.1", "guest");
  rewriteRow(device, "state:compare", { plotIds: ["a-plot"] });
  const app = await launch(server, { device, signedInAs: await server.make.buyer() });
  expect(app.state().compare.plotIds).toEqual(["a-plot"]);
});

describe("a second device", () => {
  const setUp = async () => {
    const server = await startServer();
    const { plots } = await server.make.development();
    const buyer = await server.make.buyer();
    await buyer.put(`/favourites/${plots[0].id}`, { savedStatus: "available" });
    await buyer.put("/alert-preferences", { enabled: true, developmentIds: [] });
    const app = await launch(server, { signedInAs: buyer });
    await waitFor(() => expect(app.current.getFavourites().size).toBe(1));
    const returnToApp = () => app.toBackground().then(app.toForeground);
    const untilWiped = async () => {
      await waitFor(() => expect(app.session.ownerId()).toBeNull());
      await app.saveAll();
      expect(tracesOf(buyer.id, app.device)).toEqual([]);
    };
    return { server, plots, buyer, app, returnToApp, untilWiped };
  };

  test("is wiped when the account is deleted", async () => {
    const { buyer, returnToApp, untilWiped } = await setUp();
    await buyer.delete("/account");
    await returnToApp();
    await untilWiped();
  });

  test("is wiped though its session had expired, and keeps what a guest saved since", async () => {
    const { server, buyer, app, returnToApp } = await setUp();
    const [other] = (await server.make.development()).plots;
    await app.session.endSession("expired");
    await app.edit.savePlot(other);
    await buyer.delete("/account");
    await returnToApp();
    await waitFor(() => expect([...app.current.getFavourites().keys()]).toEqual([other.id]));
  });

  test("drops a deleted account's unsent changes though someone else has signed in", async () => {
    const { server, plots, buyer, app, returnToApp } = await setUp();
    await app.session.endSession("expired");
    await app.edit.removeFavourite(plots[0].id);
    const next = await server.make.buyer();
    await app.session.beginSession(next.token);
    await buyer.delete("/account");
    await returnToApp();
    await waitFor(() => expect(app.state().outbox.entries).toEqual([]));
    expect(app.session.signedInId()).toBe(next.id);
  });

  test("learns of the deletion in the background, and empties its tray", async () => {
    const { server, buyer, app, untilWiped } = await setUp();
    const centre = Object.assign(notificationCentre(app.device), { permission: "granted" });
    const collectAlerts = app.require("services/alerts/collectAlerts").default;
    await collectAlerts();
    await app.toBackground();
    await server.make.development();
    await collectAlerts();
    await app.session.endSession("expired");
    expect(centre.tray.size).toBe(1);

    await buyer.delete("/account");
    await collectAlerts();

    await untilWiped();
    expect(centre.tray.size).toBe(0);
  });

  test("keeps everything when the server merely does not know the user", async () => {
    const { app, buyer } = await setUp();
    await app.saveAll();
    await app.kill();
    const device = app.device;

    const next = await launch(await startServer(), { device });
    await waitFor(() => expect(next.session.signedInId()).toBeNull());
    await next.deletion.checkForDeletions();

    expect([next.session.ownerId(), next.current.getFavourites().size]).toEqual([buyer.id, 1]);
  });
});
