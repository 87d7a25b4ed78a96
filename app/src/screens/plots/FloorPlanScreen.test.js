import { screen, userEvent } from "@testing-library/react-native";
import { launchApp, startServer } from "../../../test/launchApp";
import { failPicture, showPicture } from "../../../test/showPicture";

const floorPlans = [
  { floorLabel: "Ground floor", imageUrl: null, rooms: [] },
  { floorLabel: "First floor", imageUrl: "/media/first/screen.webp", rooms: [] },
];

test("it opens on the floor asked for, retries a failed drawing, and switches floors", async () => {
  const server = await startServer();
  const { plots, houseTypes } = await server.make.development({ houseTypes: [{ floorPlans }] });
  const firstFloor = houseTypes[0].floorPlans[1];
  await launchApp(server, `/plots/${plots[0].id}/floor-plan?floorPlanId=${firstFloor.id}`);

  await failPicture();
  await userEvent.press(screen.getByRole("button", { name: "Retry" }));
  await showPicture();
  expect(screen.getByLabelText("First floor plan")).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("radio", { name: "Ground floor" }));
  expect(screen.getByText("No drawing yet")).toBeOnTheScreen();

  await server.change.deletePlot(plots[0].id);
  expect(await screen.findByText("No longer listed")).toBeOnTheScreen();
});
