import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { launchApp, startServer } from "../../test/launchApp";
import { listRows } from "../../test/listRows";

const SAVED = { savedPriceGbp: 400_000, savedStatus: "available" };

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const titles = () =>
  listRows("favourite").map((card) => within(card).getByText(/^Plot /).props.children);

const setUp = async () => {
  const server = await startServer();
  const development = await server.make.development({
    plots: [{ priceGbp: 400_000 }, { priceGbp: 400_000 }],
  });
  return { server, development, plots: development.plots };
};

const withSavedPlots = async () => {
  const scene = await setUp();
  const buyer = await scene.server.make.buyer();
  for (const [day, plot] of scene.plots.entries()) {
    await buyer.put(`/favourites/${plot.id}`, {
      ...SAVED,
      createdAt: `2026-01-0${day + 1}T00:00:00Z`,
    });
  }
  const app = await launchApp(scene.server, "/favourites", { signedInAs: buyer });
  await screen.findByText("2 saved plots");
  return { ...scene, buyer, app };
};

test("a guest saves a plot offline, with a haptic, and still has it after a restart", async () => {
  const { server, plots } = await setUp();
  const app = await launchApp(server, `/plots/${plots[0].id}`);
  await screen.findByText("Living room");
  await app.goOffline();
  impactAsync.mockClear();
  await press("Save plot 1 to favourites");
  await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(1));

  await app.restart("/favourites");
  await screen.findByText("£400,000");
  expect(titles()).toEqual(["Plot 1 · The Alder"]);
  await screen.findByText(/^Offline – prices and availability as of/);
});

test("with nothing saved, the screen leads to the map", async () => {
  const { server } = await setUp();
  await launchApp(server, "/favourites");
  await press("Explore the map");
  await screen.findByRole("tab", { name: "Map", selected: true });
});

test("a changed plot rises to the top with a badge, which opening it clears on the server", async () => {
  const { server, plots, buyer } = await withSavedPlots();
  await waitFor(() => expect(titles()).toEqual(["Plot 2 · The Alder", "Plot 1 · The Alder"]));
  await server.change.plot(plots[0].id, { priceGbp: 390_000 });
  await screen.findByRole("tab", { name: "Favourites, 1 changed" });
  await waitFor(() => expect(titles()).toEqual(["Plot 1 · The Alder", "Plot 2 · The Alder"]));

  fireEvent.press(screen.getByText("Reduced by £10,000"));
  await waitFor(async () => {
    const { body } = await buyer.get("/favourites");
    expect(body.map((favourite) => favourite.savedPriceGbp)).toEqual([400_000, 390_000]);
  });
  await press("Back");
  await screen.findByRole("tab", { name: "Favourites" });

  await server.change.plot(plots[0].id, { status: "reserved" });
  await screen.findByText("Now reserved");
});

test("Undo brings a removed favourite back as it was", async () => {
  const { server, plots, buyer } = await withSavedPlots();
  const { body: before } = await buyer.get("/favourites");
  await server.change.plot(plots[0].id, { priceGbp: 405_000 });
  await screen.findByText("Price up £5,000");
  await press("Remove plot 1 from favourites");
  await waitFor(async () => expect((await buyer.get("/favourites")).body).toHaveLength(1));

  await press("Undo");
  await screen.findByText("Price up £5,000");
  await waitFor(async () => expect((await buyer.get("/favourites")).body).toEqual(before));
});

test("a withdrawn plot is still named, shows no price, and can be removed", async () => {
  const { server, development } = await withSavedPlots();
  await server.change.development(development.id, { status: "archived" });
  await waitFor(() => expect(screen.getAllByText("No longer listed")).toHaveLength(2));
  expect(screen.queryByText("£400,000")).toBeNull();
  await press("Remove Plot 1 · The Alder");
  await screen.findByText("1 saved plot");
  expect(titles()).toEqual(["Plot 2 · The Alder"]);
});

test.each([
  [
    "withdrawn",
    ({ server, development }) => server.change.development(development.id, { status: "archived" }),
  ],
  ["deleted", ({ server, plots }) => server.change.deletePlot(plots[0].id)],
])("Undo brings back a favourite whose plot is %s, with its name", async (_how, withdraw) => {
  const scene = await withSavedPlots();
  const held = async () => (await scene.buyer.get("/favourites")).body;
  const before = await held();
  await withdraw(scene);
  await press("Remove Plot 1 · The Alder");
  await waitFor(async () => expect(await held()).toHaveLength(1));

  await press("Undo");

  await waitFor(async () => expect(await held()).toEqual(before));
  await waitFor(() => expect(titles()).toContain("Plot 1 · The Alder"));
});

test("a heart that cannot be stored is taken back, and the buyer is told", async () => {
  const { server, plots } = await setUp();
  const app = await launchApp(server, `/plots/${plots[0].id}`);
  await screen.findByText("Living room");
  app.device.storageLimit = 0;
  await press("Save plot 1 to favourites");
  await screen.findByText(/couldn’t be saved on this device/);
  expect(screen.getByRole("button", { name: "Save plot 1 to favourites" })).toBeOnTheScreen();
});
