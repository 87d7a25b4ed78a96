import { fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { launchApp, startServer } from "../../../test/launchApp";

const floor = (floorLabel, room) => ({
  floorLabel,
  imageUrl: `/media/${room}/screen.webp`,
  rooms: [{ name: room, lengthM: 5, widthM: 4 }],
});

const LARGER = { areaM2: 120, floorPlans: [floor("Ground floor", "Orangery")] };

const openPlot = async () => {
  const server = await startServer();
  const development = await server.make.development({
    houseTypes: [{ floorPlans: [floor("Ground floor", "Lounge"), floor("First floor", "Study")] }],
  });
  const app = await launchApp(server, `/plots/${development.plots[0].id}`);
  await screen.findByText("Lounge");
  await screen.findByText("Live");
  return { server, development, app };
};

const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));

const heldEntry = (app, { id }) =>
  app.require("services/catalogue/cache").getCatalogue().entries[id];

test("a house type's new area never stands beside its old rooms", async () => {
  const { server, development } = await openPlot();
  const mend = await server.faults.add({ path: "/api/developments/", drop: true });
  await server.change.houseType(development.houseTypes[0].id, LARGER);
  await screen.findByText("120 m²");
  expect(screen.queryByText("Lounge")).toBeNull();
  await screen.findByText("We couldn’t load the floor plans");
  await mend();
  expect(await screen.findByText("Orangery")).toBeOnTheScreen();
});

test("offline, a plot of a house type that never arrived says so, in Compare too", async () => {
  const { server, development, app } = await openPlot();
  await server.faults.add({ path: "/api/developments/", drop: true });
  const { id: houseTypeId } = await server.make.houseType(development, { name: "The Oak" });
  const plot = await server.make.plot(development, { houseTypeId });
  await waitFor(() => expect([...app.device.storage.values()].join()).toContain(plot.id));
  await app.goOffline();

  await app.restart(`/plots/${plot.id}`);
  await screen.findByText("We couldn’t load the floor plans");
  await press("Add to compare");
  await press("Compare 1 plot");
  expect(await screen.findByText("Floor plans not available offline")).toBeOnTheScreen();
});

test("floor plans that an edit outdates are fetched again, with no screen asking", async () => {
  const { server, development, app } = await openPlot();
  await press("Back");
  await waitFor(() => expect(screen.queryByText("Lounge")).toBeNull());
  await server.change.houseType(development.houseTypes[0].id, LARGER);
  await waitFor(() => expect(heldEntry(app, development).detail.houseTypes[0].areaM2).toBe(120));
});

test("a plan that failed offers Retry, and its rooms stay", async () => {
  await openPlot();
  const plan = () => screen.getByRole("button", { name: /^Ground floor plan/ });
  const drawing = within(plan()).UNSAFE_getByProps({ cachePolicy: "memory-disk" });
  fireEvent(drawing, "error", { error: "Timed out" });
  expect(screen.getByText("Lounge")).toBeOnTheScreen();
  await press("Retry");
  expect(plan()).toBeOnTheScreen();
});
