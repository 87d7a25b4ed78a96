import { waitFor } from "@testing-library/react-native";
import { launchServices, startServer } from "../../../test/launchApp";

const setUp = async () => {
  const server = await startServer();
  const imageUrl = await server.makePicture();
  const { plots } = await server.make.development({
    houseTypes: [{ floorPlans: [{ floorLabel: "Ground floor", imageUrl, rooms: [] }] }],
  });
  return { server, imageUrl, plot: plots[0], app: await launchServices(server) };
};

const editsOf = (app) => app.require("services/favourites/editFavourites");

test("a saved plot's floor plan loads from the device until the plot is removed", async () => {
  const { server, imageUrl, plot, app } = await setUp();
  await editsOf(app).savePlot(plot);
  await waitFor(() => expect(app.device.files.size).toBe(2));
  await app.kill();

  app.device.isOnline = false;
  const next = await launchServices(server, { device: app.device });
  const { mediaUrl } = next.require("utils/mediaUrl");
  expect([mediaUrl(imageUrl), mediaUrl(imageUrl, "zoom")]).toEqual([...app.device.files.keys()]);

  await editsOf(next).removeFavourite(plot.id);
  await waitFor(() => expect(app.device.files.size).toBe(0));
  expect(mediaUrl(imageUrl)).toBe(server.origin + imageUrl);
});

test("a Wi-Fi login page is not kept as a floor plan, which comes once the network is back", async () => {
  const { server, plot, app } = await setUp();
  const mend = await server.faults.add({ path: "/media/", html: true });
  await editsOf(app).savePlot(plot);
  await waitFor(async () => expect(JSON.stringify(await server.requests())).toContain("zoom.webp"));
  expect(app.device.files.size).toBe(0);

  await app.goOffline();
  await mend();
  await app.goOnline();
  await waitFor(() => expect(app.device.files.size).toBe(2));
});
