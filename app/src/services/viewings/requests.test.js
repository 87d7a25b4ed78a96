import { waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { createDevice, launchServices, startServer } from "../../../test/launchApp";
import { phoneFrom } from "../../../test/releases/devices";

jest.mock("../../utils/crashes/crashReports");

const NAME = "Sam Lee";
const REQUESTS = { method: "POST", path: "/viewing-requests" };

const setUp = async ({ device, isGuest } = {}) => {
  const server = await startServer();
  const { id: developmentId, plots } = await server.make.development();
  const buyer = await server.make.buyer();
  const app = await launchServices(server, { device, signedInAs: isGuest ? undefined : buyer });
  const preferredDate = format(addDays(new Date(), 7), "yyyy-MM-dd");
  const send = () =>
    app
      .require("services/viewings/requests")
      .requestViewing(
        { developmentId, name: NAME, phone: "+447700900123", preferredDate, message: "" },
        { developmentName: "Larkfield Rise", isFormOpen: () => false },
      );
  const session = {
    ...app.require("services/session/session"),
    ...app.require("services/session/deletion"),
  };
  return { server, plots, buyer, app, send, session };
};

const stateOf = (app) => app.require("redux/store").default.getState();
const refusedNames = (app) => stateOf(app).viewings.refused.map(({ request }) => request.name);

const storedText = async (app) => {
  await Promise.all(["viewings", "outbox"].map(app.require("redux/store").confirmStored));
  return [...app.device.storage.values()].join();
};

describe("Send waits for", () => {
  test.each([{ drop: true }, { status: 503 }])("one try when that meets %j", async (fault) => {
    const { server, app, send } = await setUp();
    await server.faults.add({ ...REQUESTS, ...fault });
    const post = jest.spyOn(app.require("services/api/client").default, "post");
    await send();
    expect(post.mock.calls.filter(([path]) => path === REQUESTS.path)).toHaveLength(1);
  });

  test("no favourite that is stuck on its way", async () => {
    const { server, plots, app, send } = await setUp();
    await server.faults.add({ method: "PUT", path: "/favourites", hang: true });
    await app.require("services/favourites/editFavourites").savePlot(plots[0]);
    await send();
    expect(app.require("services/api/connection").getConnection().failure).toBeNull();
    expect(stateOf(app).outbox.entries.map(({ payload }) => payload.type)).toEqual(["save"]);
  });
});

describe("a refused request's words", () => {
  const refuseOne = async (options) => {
    const setting = await setUp(options);
    await setting.server.faults.add({ ...REQUESTS, status: 400 });
    await setting.send();
    expect(refusedNames(setting.app)).toEqual([NAME]);
    return setting;
  };

  test.each(["signOut", "deleteAccount"])("leave the device on %s", async (leave) => {
    const { app, session } = await refuseOne();
    await session[leave]();
    expect(await storedText(app)).not.toContain(NAME);
  });

  test("stay when a guest signs in", async () => {
    const { app, buyer, session } = await refuseOne({ isGuest: true });
    await session.beginSession(buyer.token);
    expect(refusedNames(app)).toEqual([NAME]);
  });

  test("outlast an expired session, until someone else signs in", async () => {
    const { server, app, buyer, session } = await refuseOne();
    await session.endSession("expired");
    await session.beginSession(buyer.token);
    await session.endSession("expired");
    expect(refusedNames(app)).toEqual([NAME]);

    await session.beginSession((await server.make.buyer()).token);
    expect(await storedText(app)).not.toContain(NAME);
  });

  test("do not come back if the refusal follows the sign-out and a restart", async () => {
    const { server, app, send, session } = await setUp();
    await app.goOffline();
    await send();
    await session.signOut();
    expect(await storedText(app)).toContain(NAME);
    await app.kill();

    await server.faults.add({ ...REQUESTS, status: 400 });
    app.device.isOnline = true;
    const next = await launchServices(server, { device: app.device });
    await waitFor(() => expect(stateOf(next).outbox.entries).toEqual([]));
    expect(await storedText(next)).not.toContain(NAME);
  });

  test("go on sign-out though 1.0.0 stored them, while its queued request stays", async () => {
    const app = await launchServices(await startServer(), { device: phoneFrom("1.0.0", "buyer") });
    await app.require("services/session/session").signOut();
    expect(refusedNames(app)).toEqual([]);
    expect(stateOf(app).outbox.entries).toMatchObject([{ kind: "viewing" }]);
  });
});

test.each([
  ["is from a newer version", '{"_persist":"{\\"version\\":99}"}', "Update the app"],
  ["could not be read", " ".repeat(3_000_000), "Restart the app"],
])("when the stored queue %s, the buyer is told what helps", async (_why, row, advice) => {
  const device = createDevice();
  device.storage.set("state:outbox", row);
  const { app, buyer, plots, send } = await setUp({ device });
  await expect(send()).rejects.toThrow(`couldn’t save your request. ${advice} and try again.`);

  await buyer.put(`/favourites/${plots[0].id}`, { savedPriceGbp: 1, savedStatus: "available" });
  await app.require("services/favourites/accountFavourites").fetchAccountFavourites(buyer.id);
  const toast = jest.spyOn(require("react-native-toast-message").default, "show");
  await app.require("hooks/favourites/useHeart").removeWithUndo(plots[0].id);
  expect(JSON.stringify(toast.mock.calls)).toContain(advice);
});
