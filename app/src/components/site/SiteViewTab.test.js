import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { launchApp, startServer } from "../../../test/launchApp";
import { showPicture } from "../../../test/showPicture";

// The plan opens close up on these, so plot 1 stands in the middle of what nothing covers.
const MIDDLE = { x: 200, y: 330 };

const PLOTS = [
  { hotspotX: 0.5, hotspotY: 0.5 },
  { hotspotX: 0.55, hotspotY: 0.6, status: "reserved" },
  { hotspotX: 0.45, hotspotY: 0.4, status: "sold" },
];

const openSite = async (fields) => {
  const server = await startServer();
  const site = await server.make.development({
    plots: PLOTS,
    sitePlanImageUrl: "/media/plan/screen.webp",
    ...fields,
  });
  await launchApp(server, `/developments/${site.id}/site`);
  return { server, site };
};

const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));

const perform = (gesture, ...events) => fireGestureHandler(getByGestureTestId(gesture), events);

const viewOf = (picture) => Object.assign({}, ...getAnimatedStyle(picture).transform);

const hotspot = (number) =>
  screen.getByTestId(`hotspot-${number}`, { includeHiddenElements: true });

test("a tap picks the nearest plot, whose card stays live and leads to Plot", async () => {
  const { server, site } = await openSite();
  await showPicture();
  perform("tap", { state: State.ACTIVE, x: MIDDLE.x + 15, y: MIDDLE.y });
  const card = within(await screen.findByTestId("plot-card"));
  expect(card.getByText("Plot 1 · The Alder")).toBeOnTheScreen();

  const plot = site.plots.find(({ plotNumber }) => plotNumber === "1");
  await server.change.plot(plot.id, { priceGbp: 440_000 });
  await userEvent.press(await card.findByText("£440,000"));
  expect(await screen.findByRole("button", { name: "Arrange a viewing" })).toBeOnTheScreen();
});

test("a double tap zooms in, a flick glides on to the edge, and the button resets", async () => {
  await openSite();
  const picture = await showPicture();
  perform("double-tap", { state: State.ACTIVE, ...MIDDLE });
  await waitFor(() => expect(viewOf(picture).scale).toBe(6));

  perform(
    "pan",
    { translationX: 0 },
    { translationX: 30 },
    { translationX: 30, velocityX: 20_000 },
  );
  await waitFor(() => expect(viewOf(picture).translateX).toBe(1000));

  await press("Show the whole plan");
  await waitFor(() => expect(viewOf(picture).scale).toBe(1));
  expect(screen.queryByTestId("plot-card")).toBeNull();
});

test("a filter dims the other plots and says how many match", async () => {
  await openSite();
  await showPicture();
  await press("Status");
  await press("Reserved", "checkbox");
  expect(screen.getByText("1 of 3 plots matches")).toBeOnTheScreen();
  expect(hotspot(1)).toHaveStyle({ opacity: 0.4 });
  expect(hotspot(2)).not.toHaveStyle({ opacity: 0.4 });
});

test("a screen reader gets the list first, and can still ask for the plan", async () => {
  const answer = jest.spyOn(AccessibilityInfo, "isScreenReaderEnabled").mockResolvedValue(true);
  await openSite();
  expect(await screen.findByText("Plot 3 · The Alder")).toBeOnTheScreen();
  answer.mockResolvedValue(false);
  await press("Show the site plan");
  expect(await showPicture()).toBeOnTheScreen();
});

test("a development without a plan lists its plots", async () => {
  await openSite({ sitePlanImageUrl: null });
  expect(await screen.findByText("Plot 2 · The Alder")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Show the site plan" })).toBeNull();
});
