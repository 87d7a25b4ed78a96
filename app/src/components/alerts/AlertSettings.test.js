import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { notificationCentre } from "expo-notifications";
import { currentRoute, launchOptedIn, untilListening } from "../../../test/alerts/alertHelpers";
import { launchApp, startServer } from "../../../test/launchApp";

const MAIN = "Offers and new developments";

// By label, and with both spellings of its props: the test library knows only iOS's switch.
const switchNamed = (name) => screen.getByLabelText(name);
const stateOf = (name) => {
  const { value, on, disabled, enabled } = switchNamed(name).props;
  return { isOn: on ?? value, isEnabled: enabled ?? !disabled };
};
const flip = async (name, isOn) => {
  await waitFor(() => expect(stateOf(name).isEnabled).toBe(true));
  fireEvent(switchNamed(name), "valueChange", isOn);
};
const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));
const untilSaved = (buyer, choices) =>
  waitFor(async () => expect((await buyer.get("/alert-preferences")).body).toMatchObject(choices));

const openAs = async (server, path) => {
  const buyer = await server.make.buyer();
  const app = await launchApp(server, path, { signedInAs: buyer });
  return { app, buyer, centre: notificationCentre(app.device) };
};

test("permission is asked when a switch is turned on, and never at launch", async () => {
  const server = await startServer();
  const { app, buyer, centre } = await openAs(server, "/account");
  await waitFor(() => expect(stateOf(MAIN).isEnabled).toBe(true));
  expect(centre.timesAsked).toBe(0);
  expect(screen.queryByText("Enable in Settings")).toBeNull();

  await flip(MAIN, true);
  await untilSaved(buyer, { enabled: true, developmentIds: [], savedPlots: false });
  await untilListening(app);
  expect(centre.timesAsked).toBe(1);

  await flip("Saved plots", true);
  await flip(MAIN, false);
  await untilSaved(buyer, { enabled: false, savedPlots: true });
});

test("when every chosen development is withdrawn, the tab and the screen say so", async () => {
  const server = await startServer();
  const developmentIds = [
    (await server.make.development()).id,
    (await server.make.development()).id,
  ];
  const { buyer } = await launchOptedIn(server, { path: "/account", developmentIds });
  const archive = (id) => server.change.development(id, { status: "archived" });

  await archive(developmentIds[0]);
  await screen.findByText(/is no longer listed\. The rest still alert you\./);
  await archive(developmentIds[1]);
  await screen.findByText("You won’t hear of any offers");
  expect(screen.getByRole("tab", { name: "Account, 1 notice about alerts" })).toBeOnTheScreen();

  await press("Hear of all developments");
  await untilSaved(buyer, { enabled: true, developmentIds: [] });
  expect(await screen.findByRole("tab", { name: "Account" })).toBeOnTheScreen();
});

test("a second device asks for permission only when the buyer presses", async () => {
  const server = await startServer();
  const { centre } = await launchOptedIn(server, { path: "/account", permission: "undetermined" });
  expect(centre.timesAsked).toBe(0);
  await press("Allow notifications");
  await waitFor(() => expect(screen.queryByText("Allow notifications")).toBeNull());
  expect(centre.permission).toBe("granted");
});

test("developments can be chosen, and the last cannot be unticked into meaning all", async () => {
  const server = await startServer();
  await server.make.development();
  const withy = await server.make.development({ name: "Withy Meadows" });
  const { buyer } = await launchOptedIn(server, { path: "/account" });

  await press("Choose", "radio");
  await press("Larkfield Rise", "checkbox");
  await press("Withy Meadows", "checkbox");
  await press("Larkfield Rise", "checkbox");
  await untilSaved(buyer, { enabled: true, developmentIds: [withy.id] });
  expect(screen.getByText(/New-development alerts need “All developments”/)).toBeOnTheScreen();

  await press("Withy Meadows", "checkbox");
  await screen.findByText("Keep at least one development, or switch these alerts off.");
  expect(screen.getByRole("checkbox", { name: "Withy Meadows" })).toBeChecked();

  await press("All developments", "radio");
  await untilSaved(buyer, { enabled: true, developmentIds: [] });
});

test("a save that fails says so, and the switch goes back", async () => {
  const server = await startServer();
  const { app } = await launchOptedIn(server, { path: "/account" });
  await app.goOffline();
  await flip(MAIN, false);
  await screen.findByText("Your alerts were not changed");
  await waitFor(() => expect(stateOf(MAIN).isOn).toBe(true));
});

test("a guest who turns back at sign-in is not opted in by signing in later", async () => {
  const server = await startServer();
  const app = await launchApp(server, "/account");
  await flip(MAIN, true);
  await waitFor(() => expect(currentRoute(app).name).toBe("SignIn"));
  app.require("services/navigationRef").navigationRef.goBack();
  await waitFor(() => expect(currentRoute(app).name).toBe("Account"));

  const buyer = await server.make.buyer();
  await app.require("services/session/session").beginSession(buyer.token);
  await flip("Saved plots", true);
  await untilSaved(buyer, { enabled: false, savedPlots: true });
});

test("a development with nothing available has a bell beside Register interest", async () => {
  const server = await startServer();
  const { id } = await server.make.development({ plots: [{ status: "coming_soon" }] });
  const { buyer } = await openAs(server, `/developments/${id}`);
  await press("Get alerts about new homes here");
  await screen.findByText("Alerts are on for all developments");
  await untilSaved(buyer, { enabled: true, developmentIds: [], savedPlots: false });
});

test("a coming-soon plot leads a guest through sign-in and back, saved and with its alert on", async () => {
  const server = await startServer();
  const { plots } = await server.make.development({ plots: [{ status: "coming_soon" }] });
  const app = await launchApp(server, `/plots/${plots[0].id}`);
  await press("Tell me when it’s released");
  await waitFor(() => expect(currentRoute(app).name).toBe("SignIn"));

  const buyer = await server.make.buyer();
  await app.require("services/session/session").beginSession(buyer.token);
  await screen.findByText("You will hear when this plot is released.");
  await untilSaved(buyer, { enabled: false, savedPlots: true });
  await waitFor(async () => expect((await buyer.get("/favourites")).body).toHaveLength(1));
});
