import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { readCamera } from "react-native-maps";
import { launchApp, startServer } from "../../../test/launchApp";
import { listRows } from "../../../test/listRows";
import { setScreenReader } from "../../../test/screenReader";

const WINCHESTER = { name: "Larkfield Rise", town: "Winchester", lat: 51.06, lng: -1.31 };
const POOLE = { name: "Harbour Reach", town: "Poole", county: "Dorset", lat: 50.72, lng: -1.98 };

const serverWith = async (...developments) => {
  const server = await startServer();
  const made = [];
  for (const fields of developments) made.push(await server.make.development(fields));
  return [server, ...made];
};

const pin = (name) => screen.findByLabelText(name);
const camera = () => screen.getByTestId("google-map").props.camera;
const dragTo = ({ lat, lng }, zoom = 9) =>
  fireEvent(screen.getByTestId("google-map"), "drag", {
    center: { latitude: lat, longitude: lng },
    zoom,
  });
const pressNearMe = async () =>
  userEvent.press(await screen.findByRole("button", { name: "Near me" }));
const pressBack = async () => userEvent.press(await screen.findByRole("button", { name: "Back" }));
const openedDevelopment = () => screen.findByRole("tab", { name: "Site view" });
const expectFirstRow = (text) =>
  waitFor(() => expect(listRows("development-row")[0]).toHaveTextContent(text));

beforeEach(() => {
  // Pins have names only then.
  setScreenReader(true);
  Constants.expoConfig.extra.hasMapsKey = { ios: true, android: true };
  Location.resetLocation();
});

test("acceptance check 1: one development has one pin, and a row with its From price", async () => {
  const [server] = await serverWith(WINCHESTER);
  await launchApp(server);

  expect(await pin("Larkfield Rise, Winchester, From £450k")).toHaveTextContent("£450k");
  expect(screen.getAllByTestId("map-marker")).toHaveLength(1);
  await expectFirstRow(/Larkfield Rise.*From £450,000/);
  expect(camera().center.longitude).toBeCloseTo(WINCHESTER.lng);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a pin is drawn afresh when its development sells out, then stops redrawing", async () => {
  const [server, { plots }] = await serverWith(WINCHESTER);
  await launchApp(server);
  const before = await pin(/From £450k/);
  await waitFor(() => expect(before.props.tracksViewChanges).toBe(false));

  await server.change.plot(plots[0].id, { status: "reserved" });

  const after = await pin(/Larkfield Rise, Winchester, Sold out/);
  expect(after).not.toBe(before);
  expect(after).toHaveTextContent("Sold out");
});

test("without a screen reader a pin has no title, which a tap would show in a bubble", async () => {
  const [server] = await serverWith(WINCHESTER);
  await launchApp(server);
  await pin(/^Larkfield Rise, Winchester, From £450k/);

  await act(async () => setScreenReader(false));

  expect(screen.getByTestId("map-marker")).not.toHaveProp("accessibilityLabel");
});

test("the list re-sorts when the map settles, and Back from a pin returns to the same view", async () => {
  const [server] = await serverWith(WINCHESTER, POOLE);
  await launchApp(server);
  await pin(/^Harbour Reach/);

  dragTo(POOLE);
  await expectFirstRow(/Poole, Dorset under a mile/);
  dragTo(WINCHESTER);
  await expectFirstRow(/Larkfield Rise/);

  const before = camera();

  fireEvent.press(await pin(/^Harbour Reach, Poole, From £450k/));
  await openedDevelopment();
  await pressBack();

  await pin(/^Harbour Reach, Poole, From £450k/);
  expect(camera()).toEqual(before);
  await expectFirstRow(/Larkfield Rise/);
});

test("a map that cannot give its camera is reported, and the next move is followed", async () => {
  const [server] = await serverWith(WINCHESTER, POOLE);
  await launchApp(server);
  await pin(/^Harbour Reach/);
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  const refusal = new Error("Cannot get camera position because map view is null");
  readCamera.mockRejectedValueOnce(refusal);

  dragTo(WINCHESTER);
  await waitFor(() => expect(warn).toHaveBeenCalledWith("Reading the map's camera", refusal));
  warn.mockRestore();

  dragTo(POOLE);
  await expectFirstRow(/Poole, Dorset under a mile/);
});

test("Android keeps no map under another screen, and a release made meanwhile comes into view", async () => {
  const [server] = await serverWith(WINCHESTER);
  await launchApp(server);
  const covered = (testId) => screen.queryAllByTestId(testId, { includeHiddenElements: true });
  const mapsKept = Platform.OS === "android" ? 0 : 1;

  await userEvent.press(await screen.findByRole("tab", { name: "Search" }));
  expect(covered("google-map")).toHaveLength(mapsKept);
  await userEvent.press(screen.getByRole("tab", { name: "Map" }));
  fireEvent.press(await pin(/^Larkfield Rise, Winchester, From £450k/));
  await openedDevelopment();
  expect(covered("google-map")).toHaveLength(mapsKept);

  await server.make.development(POOLE);
  await waitFor(() => expect(covered("development-row")).toHaveLength(2));
  await pressBack();

  await waitFor(() => expect(camera().center.longitude).toBeCloseTo(-1.645));
});

test("pins that would collide cluster, and a tap parts them", async () => {
  const [server] = await serverWith(WINCHESTER, { ...POOLE, lat: 51.065, lng: -1.31 });
  await launchApp(server);

  fireEvent.press(await pin("From £450k, 2 developments, zoom in"));

  await pin(/^Larkfield Rise/);
  expect(screen.getAllByTestId("map-marker")).toHaveLength(2);
});

test("Near me centres on the buyer, and miles are from them until the map moves away", async () => {
  const [server] = await serverWith(WINCHESTER, POOLE);
  await launchApp(server);

  await pressNearMe();

  await pin("You are here");
  await expectFirstRow(/Poole, Dorset 2 miles from you/);
  expect(camera().center.latitude).toBeCloseTo(50.7, 4);

  dragTo(WINCHESTER);
  await expectFirstRow(/Winchester.* under a mile from the map’s centre/);
});

test("Near me does not ask for a permission that it has", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  const [server] = await serverWith(POOLE);
  await launchApp(server);

  await pressNearMe();

  await pin("You are here");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ["denied", /access is turned off/, "requestForegroundPermissionsAsync", { status: "denied" }],
  ["switched off", /switched off on this device/, "hasServicesEnabledAsync", false],
  ["never found", /couldn’t find your location/, "getCurrentPositionAsync", new Promise(() => {})],
])("location %s: the southern region and a toast", async (_case, message, call, answer) => {
  const [server] = await serverWith(POOLE);
  await launchApp(server);
  Location[call].mockResolvedValue(answer);

  await pressNearMe();

  await waitFor(() => expect(screen.getByTestId("toast")).toHaveTextContent(message));
  expect(screen.getByTestId("toast")).toHaveTextContent(/Showing the southern region/);
  await waitFor(() => expect(camera().center.longitude).toBeCloseTo(-1.15));
});

test("a release stays marked until the app is next opened", async () => {
  const [server] = await serverWith(WINCHESTER);
  const app = await launchApp(server);
  await expectFirstRow(/Larkfield Rise/);
  expect(screen.queryByText(/since you last looked/)).toBeNull();

  await app.toBackground();
  await server.make.development(POOLE);
  await app.toForeground();

  await pin(/^Harbour Reach.*new since you last looked/);
  expect(screen.getAllByText("Released since you last looked")).toHaveLength(1);

  await app.toBackground();
  await app.toForeground();
  expect(screen.queryByText(/since you last looked/)).toBeNull();
});

test.each([
  ["Near me", Location, "requestForegroundPermissionsAsync"],
  ["Turn on alerts", Notifications, "requestPermissionsAsync"],
])("the permission dialog of %s leaves a release marked", async (name, library, call) => {
  const [server] = await serverWith(WINCHESTER);
  const app = await launchApp(server, "/", { signedInAs: await server.make.buyer() });
  await expectFirstRow(/Larkfield Rise/);
  await server.make.development(POOLE);
  await screen.findByText("1 new since you last looked");
  let answer;
  library[call].mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));

  await userEvent.press(await screen.findByRole("button", { name }));
  await waitFor(() => expect(answer).toBeDefined());
  // Android's dialog is an activity of its own.
  await app.toBackground();
  await act(async () => answer({ status: "granted" }));
  await app.toForeground();
  expect(screen.getByText("1 new since you last looked")).toBeOnTheScreen();

  await app.toBackground();
  await app.toForeground();
  expect(screen.queryByText(/since you last looked/)).toBeNull();
});

test("a build without a Maps key shows the list alone, and Near me sorts it", async () => {
  Constants.expoConfig.extra.hasMapsKey = { ios: true, android: true, [Platform.OS]: false };
  const [server] = await serverWith({ ...POOLE, daysAgo: 40 }, WINCHESTER);
  await launchApp(server);

  await screen.findByText("2 developments, newest first");
  await expectFirstRow(/Larkfield Rise/);
  expect(screen.queryByTestId("google-map")).toBeNull();

  await pressNearMe();
  await expectFirstRow(/Poole, Dorset 2 miles/);
});
