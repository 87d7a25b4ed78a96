import { act, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { heading, launchEditor, press, type } from "../../../../test/editor";
import { showPicture } from "../../../../test/showPicture";

const PRICE = "Price (£)";

const openPlot = async (fields) => {
  const launch = await launchEditor(({ id }) => `/developments/${id}/plots`, fields);
  await press(/^Plot 1/);
  await heading("Plot 1");
  const storedPlot = async () => (await launch.stored()).plots[0];
  return { ...launch, plot: launch.development.plots[0], storedPlot };
};

const priceShown = () => screen.getByLabelText(PRICE).props.value;

test("only legal moves are offered, and a sale is confirmed before the list shows it", async () => {
  const { storedPlot } = await openPlot({ plots: [{ status: "reserved" }] });
  expect(screen.queryByRole("radio", { name: "Coming soon" })).toBeNull();

  await press("Sold", "radio");
  await press("Save");
  await press("Mark as sold");

  await heading("Plots");
  expect(screen.getByTestId("record-row")).toHaveTextContent(/£450,000Sold/);
  expect((await storedPlot()).status).toBe("sold");
});

test("an untouched form follows a colleague's save, and an edited one shows both values", async () => {
  const { server, plot, storedPlot } = await openPlot();
  await server.change.plot(plot.id, { priceGbp: 449_000 });
  await waitFor(() => expect(priceShown()).toBe("449,000"));

  await type(PRICE, "430000");
  await server.change.plot(plot.id, { priceGbp: 445_000 });
  await press("Save");

  expect(await screen.findByText("£445,000")).toBeOnTheScreen();
  expect(screen.getByText("£430,000")).toBeOnTheScreen();
  expect((await storedPlot()).priceGbp).toBe(445_000);
});

test("a move that a colleague's sale has made illegal is refused, even when insisted on", async () => {
  const { server, plot, storedPlot } = await openPlot({ plots: [{ status: "reserved" }] });
  await press("Available", "radio");
  await server.change.plot(plot.id, { status: "sold" });
  await press("Save");
  await press("Save my changes");

  expect(await screen.findByText("A plot cannot go from sold to available.")).toBeOnTheScreen();
  expect((await storedPlot()).status).toBe("sold");
});

test("saving again after a lost reply is no conflict", async () => {
  const { server } = await openPlot();
  await server.faults.add({ method: "PATCH", loseReply: true, times: 1 });
  await type(PRICE, "440000");
  await press("Save");
  await screen.findByText(/We can’t reach the server/);

  await press("Save");
  await heading("Plots");
  expect(screen.getByText("£440,000")).toBeOnTheScreen();
});

test("reserving again after a lost reply is not taken for a colleague's reservation", async () => {
  const { server } = await openPlot();
  await server.faults.add({ method: "PATCH", loseReply: true, times: 1 });
  await press("Reserved", "radio");
  await press("Save");
  await screen.findByText(/We can’t reach the server/);

  await press("Save");
  await heading("Plots");
});

test("offline, the form stays as typed, and the system's Back asks before dropping it", async () => {
  const { app, storedPlot } = await openPlot();
  await type(PRICE, "440000");
  await app.goOffline();
  await press("Save");
  await screen.findByText(/We can’t reach the server/);

  // Android's Back button calls this.
  await act(async () => app.require("services/navigationRef").navigationRef.goBack());
  await press("Keep editing");
  expect(priceShown()).toBe("440000");

  await app.goOnline();
  await press("Save");
  await heading("Plots");
  expect((await storedPlot()).priceGbp).toBe(440_000);
});

test("a tap on the plan places the plot, and a tap beside it does not", async () => {
  const { storedPlot } = await openPlot({
    sitePlanImageUrl: "/media/plan/screen.webp",
    plots: [{ hotspotX: null, hotspotY: null }],
  });
  await press("Place on the plan");
  // The plan is 400 × 300, and starts 150 down.
  await showPicture();
  const tap = (x, y) =>
    fireGestureHandler(getByGestureTestId("tap"), [{ state: State.ACTIVE, x, y }]);
  tap(100, 300);
  await screen.findByTestId("hotspot-1", { includeHiddenElements: true });
  tap(300, 20);
  await press("Done");
  await press("Save");

  await heading("Plots");
  expect(await storedPlot()).toMatchObject({ hotspotX: 0.25, hotspotY: 0.5 });
});
