import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launchApp, startServer } from "../../test/launchApp";

/** How far from the left edge the front screen's back swipe can start. Android has none. */
const backSwipeReach = () => {
  const cards = screen.UNSAFE_root.findAll(({ props }) => props.onGestureBegin && props.layout);
  const card = cards.at(-1);
  const [swipe] = card.findAll(({ props }) => props.hitSlop?.right < 0);
  return swipe ? card.props.layout.width + swipe.props.hitSlop.right : 0;
};

test("the back swipe keeps to the margin of screens with something to drag", async () => {
  const server = await startServer();
  const { id: developmentId, plots } = await server.make.development();
  const app = await launchApp(server);
  const { navigationRef } = app.require("services/navigationRef");

  const reaches = [];
  for (const name of ["Development", "Plot", "FloorPlan", "Tour"]) {
    await act(async () => navigationRef.navigate(name, { developmentId, plotId: plots[0].id }));
    reaches.push(backSwipeReach());
  }

  expect(reaches).toEqual(Platform.OS === "ios" ? [16, 50, 16, 16] : [0, 0, 0, 0]);
});
