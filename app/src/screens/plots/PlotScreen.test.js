import { screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { launchApp, startServer } from "../../../test/launchApp";

const openPlot = async () => {
  const server = await startServer();
  const [plot] = (await server.make.development()).plots;
  const app = await launchApp(server, `/plots/${plot.id}`);
  await screen.findByText("£450,000");
  return { server, plot, app };
};

test("acceptance check 3: a room 4.20 m long shows as 13′9″", async () => {
  await openPlot();
  expect(await screen.findByText("13′9″ × 12′0″")).toBeOnTheScreen();
  expect(screen.getByLabelText(/Living room.*13 feet 9 inches/)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("radio", { name: "First floor" }));
  expect(screen.getByText("Bedroom 1")).toBeOnTheScreen();
});

test("acceptance check 2: an editor's change shows, and is announced", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  const { server, plot } = await openPlot();
  await server.change.plot(plot.id, { status: "reserved" });
  expect(await screen.findByText("Reserved")).toBeOnTheScreen();
  expect(announce).toHaveBeenCalledWith("Plot 1 is now Reserved, £450,000", { queue: true });
});

test("VoiceOver, which has no live regions, is told once of going offline", async () => {
  const { app } = await openPlot();
  await screen.findByText("Live");
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await app.goOffline();
  await screen.findByText(/^Offline – /);
  expect(announce.mock.calls.map(([words]) => words)).toEqual(
    Platform.OS === "ios" ? ["Offline. Prices may be out of date."] : [],
  );
});
