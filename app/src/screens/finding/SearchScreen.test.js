import { fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { launchApp, startServer } from "../../../test/launchApp";
import { listRows } from "../../../test/listRows";
import { setScreenReader } from "../../../test/screenReader";
import { canSheetScroll } from "../../../test/sheets";

const openSearch = async () => {
  const server = await startServer();
  const larkfield = await server.make.development({
    houseTypes: [{}, { name: "The Rowan", bedrooms: 4 }],
    plots: [
      { status: "reserved", priceGbp: 300_000 },
      { priceGbp: 575_000, houseType: 1 },
      { priceGbp: 450_000 },
    ],
  });
  await server.make.development({
    name: "Withy Meadows",
    town: "Romsey",
    plots: [{ plotNumber: "7", priceGbp: 385_000 }],
  });
  const app = await launchApp(server, "/search");
  await expectPlots(7, 3, 2, 1);
  return { server, app, larkfield };
};

const expectPlots = (...numbers) =>
  waitFor(() => {
    const titleOf = (row) => within(row).getByText(/^Plot /, { includeHiddenElements: true });
    const shown = listRows("plot-row").map((row) => /\d+/.exec(titleOf(row).props.children));
    expect(shown.map(Number)).toEqual(numbers);
  });

const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));

test("filters narrow the plots, show as chips and survive a restart with no connection", async () => {
  const { app } = await openSearch();

  await press("Filters");
  await press("Winchester", "checkbox");
  await screen.findByRole("button", { name: "Show 3 plots" });
  await press("3 beds", "checkbox");
  await press("Show 2 plots");
  await expectPlots(3, 1);

  await app.require("redux/store").confirmStored("searchFilters");
  await app.toBackground();
  await waitFor(() => expect([...app.device.storage.values()].join()).toMatch("385000"));
  await app.goOffline();
  await app.restart();
  await expectPlots(3, 1);

  await press("Remove Winchester");
  await expectPlots(7, 3, 1);
});

test("typed prices filter, and a minimum above the maximum is explained", async () => {
  await openSearch();
  await press("Filters");

  fireEvent.changeText(screen.getByLabelText("Maximum price"), "450k");
  await screen.findByRole("button", { name: "Show 3 plots" });
  fireEvent.changeText(screen.getByLabelText("Minimum price"), "£500,000");

  await screen.findByText("The minimum, £500,000, is above the maximum, £450,000");
  expect(screen.getByRole("button", { name: /^Show \d/ })).toBeDisabled();

  await press("Reset");
  expect(screen.getByLabelText("Minimum price")).toHaveDisplayValue("");
  expect(screen.getByRole("button", { name: "Show 4 plots" })).toBeEnabled();
});

test("a screen reader can scroll the filters, and hears their count", async () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  setScreenReader(true);
  await openSearch();
  await press("Filters");
  await waitFor(() => expect(canSheetScroll()).toBe(true));

  await press("Winchester", "checkbox");

  const count = await screen.findByRole("button", { name: "Show 3 plots" });
  expect(count).toHaveProp("accessibilityLiveRegion", "polite");
  expect(announce.mock.calls.map(([words]) => words)).toEqual(
    Platform.OS === "ios" ? ["Show 3 plots"] : [],
  );

  await press("Show 3 plots");
  announce.mockClear();
  await press("Remove Winchester");
  expect(announce.mock.calls.map(([words]) => words)).toEqual(
    Platform.OS === "ios" ? ["4 plots"] : [],
  );
});

test("no matches offers to clear the filters, and Android's Back closes the sheet", async () => {
  await openSearch();
  await press("Filters");
  await press("Romsey", "checkbox");
  await press("Reserved", "checkbox");

  fireEvent(screen.getByText("Reset"), "requestClose");
  await waitFor(() => expect(screen.queryByText("Reset")).toBeNull());

  await press("Clear filters");
  await expectPlots(7, 3, 2, 1);
});

test("a changed price moves its plot", async () => {
  const { server, larkfield } = await openSearch();
  await server.change.plot(larkfield.plots[2].id, { priceGbp: 380_000 });
  await expectPlots(3, 7, 2, 1);
});
