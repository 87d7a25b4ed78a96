import { screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { launchApp, startServer } from "../../../test/launchApp";

const BUNGALOW = {
  name: "The Hazel",
  bedrooms: 2,
  areaM2: 70,
  floorPlans: [{ floorLabel: "Ground floor", rooms: [{ name: "Lounge", lengthM: 5, widthM: 4 }] }],
};

const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));

/** Adds the first `count` plots from their own screens, restarting the app after each. */
const compare = async (count) => {
  const server = await startServer();
  const { plots } = await server.make.development({
    houseTypes: [{}, BUNGALOW],
    plots: [{}, { houseType: 1, priceGbp: 340_000 }, {}, {}],
  });
  plots.sort((a, b) => a.plotNumber - b.plotNumber);
  let app = await launchApp(server, `/plots/${plots[0].id}`);
  for (const next of plots.slice(1, count + 1)) {
    await press("Add to compare");
    await app.require("redux/store").confirmStored("compare");
    app = await app.restart(`/plots/${next.id}`);
  }
  return { server, plots, app };
};

test("a fourth plot gets a toast and is not added", async () => {
  await compare(3);
  await press("Add to compare");
  expect(await screen.findByTestId("toast")).toHaveTextContent(/You can compare up to 3 plots/);
  expect(screen.getByRole("button", { name: "Compare 3 plots" })).toBeOnTheScreen();
});

test("rows are live, a missing floor is explained, and a withdrawn plot can go", async () => {
  const { server, plots, app } = await compare(2);
  await press("Compare 2 plots");
  expect(await screen.findByLabelText(/^Plot 1, Largest room: Living room/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Plot 2, Floor area: 70 m², 753 ft²")).toBeOnTheScreen();
  expect(screen.getByLabelText("Plot 2, Bedrooms: 2")).toBeOnTheScreen();

  await press("First floor", "radio");
  expect(screen.getByRole("button", { name: "Plot 1, First floor plan" })).toBeOnTheScreen();
  expect(screen.getByText("This home has only: Ground floor")).toBeOnTheScreen();

  await server.change.plot(plots[1].id, { priceGbp: 335_000, status: "reserved" });
  expect(await screen.findByLabelText("Plot 2, Price: £335,000")).toBeOnTheScreen();
  expect(screen.getByLabelText("Plot 2, Status: Reserved")).toBeOnTheScreen();

  await server.change.deletePlot(plots[1].id);
  expect(await screen.findByText("No longer listed")).toBeOnTheScreen();
  expect(screen.queryByText("£335,000")).toBeNull();
  await app.restart("/compare");
  expect(await screen.findByText("No longer listed")).toBeOnTheScreen();
  expect(screen.getByText("The Hazel")).toBeOnTheScreen();

  await press("Remove plot 2");
  await press("Remove plot 1");
  expect(screen.getByText("Nothing to compare yet")).toBeOnTheScreen();
});

test("a plot that storage refuses is not added, and the buyer is told", async () => {
  const { app } = await compare(0);
  await screen.findByText("Living room");
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  app.device.storageLimit = 0;
  await press("Add to compare");
  expect(await screen.findByText(/^That couldn’t be saved on this device/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Compare 1 plot" })).toBeNull();
  expect(announce.mock.calls.map(([words]) => words)).not.toContain("Added to compare");
});
