import { waitFor } from "@testing-library/react-native";
import { execFileSync } from "node:child_process";
import { createDevice, launchServices, startServer } from "../../../test/launchApp";

jest.mock("../../utils/crashes/crashReports");

const CLI = require.resolve("../../../../server/cli/main.js");
const HOUR_MS = 60 * 60 * 1000;

const launch = async (server, options) => {
  const app = await launchServices(server, options);
  const { default: store, confirmStored } = app.require("redux/store");
  await confirmStored("session");
  return {
    ...app,
    ...app.require("services/session/session"),
    ...app.require("services/session/deletion"),
    client: app.require("services/api/client").default,
    user: () => store.getState().session.user,
  };
};

const signedIn = async (role = "buyer") => {
  const server = await startServer();
  const person = await server.make[role]();
  return { server, person, app: await launch(server, { signedInAs: person }) };
};

const renewals = async (server) =>
  (await server.requests()).filter(({ url }) => url === "/api/auth/renew").length;

const statusOf = async (person) => (await person.get("/favourites")).status;

afterEach(() => jest.restoreAllMocks());

test("the token is kept in the keychain alone, and the session survives an offline restart", async () => {
  const { server, person, app } = await signedIn("editor");
  const { device } = app;
  expect([...device.keychain.values()]).toContain(person.token);
  expect(JSON.stringify([...device.storage])).not.toContain(person.token);

  await app.goOffline();
  await app.kill();

  const next = await launch(server, { device });
  expect(next.user()).toEqual({ id: person.id, email: person.authSubject, role: "editor" });
});

test("a token that outlived a reinstall signs nobody in", async () => {
  const { server, person, app } = await signedIn();
  await app.kill();
  const device = Object.assign(createDevice(), { keychain: app.device.keychain });

  const reinstalled = await launch(server, { device });

  expect(reinstalled.user()).toBeNull();
  await waitFor(() => expect([...device.keychain.keys()]).toEqual([]));
  expect(await statusOf(person)).toBe(401);
});

test("a request made for one person never carries another's token", async () => {
  const { app, person } = await signedIn();
  const renewAs = (signedInAs) => app.client.post("/auth/renew", {}, { signedInAs });
  await expect(renewAs("someone else")).rejects.toMatchObject({ status: 401 });
  await expect(renewAs(null)).rejects.toMatchObject({ status: 401 });
  await expect(renewAs(person.id)).resolves.toMatchObject({ status: 200 });
});

test("a late 401 for the last person does not sign out the next", async () => {
  const { server, app } = await signedIn();
  const next = await server.make.buyer();
  await server.faults.add({ path: "/auth/renew", status: 401 });
  // Runs once the first person's token is on the request, and before the answer.
  const transformRequest = () => void app.beginSession(next.token);

  await expect(app.client.post("/auth/renew", null, { transformRequest })).rejects.toThrow();

  expect(app.user().id).toBe(next.id);
});

test("a token over 12 hours old is renewed, once, however busy the app is", async () => {
  const { server, app } = await signedIn();
  await app.client.get("/about");
  expect(await renewals(server)).toBe(0);

  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 13 * HOUR_MS);
  await app.client.get("/about");
  await waitFor(async () => expect(await renewals(server)).toBe(1));

  for (let count = 0; count < 3; count++) await app.client.get("/about");
  expect(await renewals(server)).toBe(1);
});

test("a withdrawn editor becomes a buyer at the first refusal", async () => {
  const { server, person, app } = await signedIn("editor");
  execFileSync(process.execPath, [CLI, "remove-editor", person.authSubject], { env: server.env });
  await expect(app.client.get("/editor/developments")).rejects.toMatchObject({ status: 403 });
  await waitFor(() => expect(app.user().role).toBe("buyer"));
});

test("signing out works with no signal, and ends the token once there is some", async () => {
  const { server, person, app } = await signedIn();
  await app.goOffline();
  await app.signOut();
  expect([app.user(), await statusOf(person)]).toEqual([null, 200]);
  await app.kill();

  const next = await launch(server, { device: app.device });
  expect(next.user()).toBeNull();
  await next.goOnline();

  await waitFor(() => expect([...app.device.keychain.keys()]).toEqual([]));
  expect(await statusOf(person)).toBe(401);
});

describe("a keychain that cannot be read at launch", () => {
  const relaunchLocked = async () => {
    const { server, person, app } = await signedIn();
    await app.kill();
    const { device } = app;
    const lock = jest.spyOn(device.keychain, "get").mockImplementation(() => {
      throw new Error("User interaction is not allowed");
    });
    return { person, app: await launch(server, { device }), unlock: () => lock.mockRestore() };
  };

  test("signs nobody out, and the token works as soon as it can be read", async () => {
    const { person, app, unlock } = await relaunchLocked();
    await expect(app.client.get("/favourites")).rejects.toThrow("couldn’t read your sign-in");
    expect(app.user().id).toBe(person.id);

    unlock();

    await expect(app.client.get("/favourites")).resolves.toMatchObject({ status: 200 });
  });

  test("does not keep a sign-out from ending the token", async () => {
    const { person, app, unlock } = await relaunchLocked();
    await app.signOut();

    unlock();
    await app.client.get("/about");

    await waitFor(async () => expect(await statusOf(person)).toBe(401));
    expect(app.user()).toBeNull();
  });
});

test("a damaged token counts as an expired session", async () => {
  const { server, person, app } = await signedIn();
  await app.kill();
  app.device.keychain.set("session-token.v1", "not a token");
  const next = await launch(server, { device: app.device });
  expect([next.user(), next.ownerId()]).toEqual([null, person.id]);
});

describe("the account's favourites", () => {
  const withFavourite = async () => {
    const { server, person, app } = await signedIn();
    const { plots } = await server.make.development();
    await app.require("services/favourites/editFavourites").savePlot(plots[0]);
    await app.require("services/outbox/outbox").sendOutbox();
    await app.require("services/favourites/accountFavourites").fetchAccountFavourites(person.id);
    const held = () => app.require("services/favourites/currentFavourites").getFavourites().size;
    expect(held()).toBe(1);
    return { server, person, app, held };
  };

  const afterLostReply = async () => {
    const setUp = await withFavourite();
    await setUp.server.faults.add({ path: "/account", loseReply: true, times: 1 });
    await expect(setUp.app.deleteAccount()).rejects.toMatchObject({ isUnreachable: true });
    return setUp;
  };

  test("go at the next request when the reply to a deletion was lost", async () => {
    const { app, held } = await afterLostReply();
    await expect(app.client.get("/favourites")).rejects.toMatchObject({ status: 401 });
    expect([app.user(), held()]).toEqual([null, 0]);
  });

  test("go when such a deletion is asked for again", async () => {
    const { app, held } = await afterLostReply();
    await app.deleteAccount();
    expect([app.user(), held()]).toEqual([null, 0]);
  });

  test("go when the session expires just before the deletion is confirmed", async () => {
    const { app, held } = await withFavourite();
    const deleting = app.deleteAccount();
    // The request has its token once the calls in hand have run.
    await new Promise((resolve) => setImmediate(resolve));
    await app.endSession("expired");
    await deleting;
    expect(held()).toBe(0);
  });

  test("stay after a 401 when the deletion never reached the server", async () => {
    const { server, app, held } = await withFavourite();
    await server.faults.add({ path: "/account", status: 401 });
    await expect(app.deleteAccount()).rejects.toMatchObject({ status: 401 });
    expect([app.user(), held()]).toEqual([null, 1]);
  });
});
