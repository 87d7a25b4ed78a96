import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { launchApp, startServer } from "../../../test/launchApp";
import { setScreenReader } from "../../../test/screenReader";

const DAY_MS = 24 * 60 * 60 * 1000;
const UNAVAILABLE = "Local information unavailable";

const SCHOOL = "school,primary,St Mary’s Primary,50.57764,-3.95";
const SHOP = "shop,convenience,Village Stores,50.56,-3.95";
const TRANSPORT = [
  ...[1, 2, 3, 4, 5, 6].map((stop) => `transport,bus,Stop ${stop},50.57${stop},-3.95`),
  "transport,rail,Moor Halt,50.555,-3.95",
];

const setUp = async (places = [SCHOOL, SHOP, ...TRANSPORT]) => {
  const server = await startServer();
  const { id } = await server.make.development({ lat: 50.57, lng: -3.95 });
  const file = join(server.settings.dataDir, "places.csv");
  writeFileSync(file, ["category,kind,name,lat,lng", ...places].join("\n"));
  const cli = require.resolve("../../../../server/cli/main.js");
  execFileSync(process.execPath, [cli, "import-amenities", file], { env: server.env });
  return {
    server,
    id,
    open: () => launchApp(server, `/developments/${id}/nearby`),
    lookups: async () => (await server.requests()).filter(({ url }) => /nearby/.test(url)).length,
  };
};

/** Makes the stored copy that many days old, and restarts the app. */
const restartAfter = async (app, days) => {
  const { storage } = app.device;
  const findRow = () => [...storage].find(([key]) => key.includes("nearby"));
  await waitFor(() => expect(findRow()).toBeDefined());
  const [key, row] = findRow();
  storage.set(key, JSON.stringify({ ...JSON.parse(row), updatedAt: Date.now() - days * DAY_MS }));
  return app.restart();
};

test("bus stops do not bury the station, and a group with no data says so", async () => {
  await (await setUp([SCHOOL, ...TRANSPORT])).open();
  expect(
    await screen.findByLabelText("St Mary’s Primary, Primary school, 850 metres"),
  ).toBeVisible();
  expect(screen.getByText("Moor Halt")).toBeVisible();
  expect(screen.getByText("Information about shops is unavailable.")).toBeVisible();
  expect(screen.queryByText("Stop 6")).toBeNull();
  await userEvent.press(screen.getByRole("button", { name: /Show all 7/ }));
  expect(screen.getByText("Stop 6")).toBeVisible();
});

test("with no stops imported, transport does not claim that there are none", async () => {
  await (await setUp([SCHOOL, SHOP])).open();
  await screen.findByText(
    "No railway station within 2 km. Information about buses is unavailable.",
  );
  expect(screen.queryByText(/None on record/)).toBeNull();
});

test("a failure with no saved copy offers Retry, and does not put the app offline", async () => {
  const { server, open } = await setUp();
  await server.faults.add({ path: "/nearby", drop: true });
  const { getConnection, subscribeToConnection } = (await open()).require(
    "services/api/connection",
  );
  const failures = [];
  subscribeToConnection(() => failures.push(getConnection().failure));
  await screen.findByText(UNAVAILABLE);
  await server.faults.clear();
  await userEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(await screen.findByText("Village Stores")).toBeVisible();
  expect(failures.filter(Boolean)).toEqual([]);
});

test("places are kept for 30 days, and still shown after that if the server fails", async () => {
  const { server, open, lookups } = await setUp();
  const first = await open();
  await screen.findByText("Village Stores");

  const second = await restartAfter(first, 29);
  await screen.findByText("Village Stores");
  expect(await lookups()).toBe(1);

  await server.faults.add({ path: "/nearby", drop: true });
  const third = await restartAfter(second, 31);
  const queries = third.require("services/api/queryClient").default.getQueryCache();
  await waitFor(() =>
    expect(queries.find({ queryKey: ["nearby"], exact: false }).state.status).toBe("error"),
  );
  expect(screen.getByText("Village Stores")).toBeVisible();
  expect(screen.queryByText(UNAVAILABLE)).toBeNull();
});

test("a development that is moved gets its new neighbours", async () => {
  const { server, id, open } = await setUp();
  await open();
  await screen.findByText("Village Stores");
  await server.change.development(id, { lat: 50.585 });
  expect(await screen.findByText("None on record within 2 km.")).toBeVisible();
  expect(screen.queryByText("Village Stores")).toBeNull();
});

test("a pin on the map names its place", async () => {
  setScreenReader(true);
  await (await setUp()).open();
  await userEvent.press(await screen.findByRole("radio", { name: "Map" }));
  fireEvent.press(await screen.findByLabelText(/^Moor Halt, Railway station/));
  expect(screen.getByText("Moor Halt")).toBeVisible();
});

test("a build with no maps key offers only the list", async () => {
  const noKeys = jest.replaceProperty(Constants.expoConfig.extra, "hasMapsKey", {});
  await (await setUp()).open();
  await screen.findByText("Village Stores");
  expect(screen.queryByRole("radio", { name: "Map" })).toBeNull();
  noKeys.restore();
});
