import { waitFor } from "@testing-library/react-native";
import { launchServices, startServer } from "../../../test/launchApp";

jest.mock("../../utils/crashes/crashReports");
const mockForgetDrawn = jest.fn();
jest.mock("expo-image", () => ({ Image: { clearDiskCache: mockForgetDrawn } }));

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
  const { mediaUrl } = next.require("services/pictures/mediaUrl");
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

/** Gives each picture's body as `spoil(bytes, address)` leaves it, under the real headers. */
const spoilBodies = (spoil) => {
  const { fetch } = globalThis;
  globalThis.fetch = async (address, options) => {
    const response = await fetch(address, options);
    if (!address.includes("/media/")) return response;
    const bytes = await response.arrayBuffer();
    return Object.assign(response, { arrayBuffer: async () => spoil(bytes, address) });
  };
};

const keptSizes = (app) => [...app.device.files.keys()].map((uri) => uri.split("_").pop()).sort();

test("a download that Android cuts short is not kept, and is tried again", async () => {
  const { server, imageUrl, plot, app } = await setUp();
  const whole = {};
  spoilBodies((bytes, address) => {
    if (whole[address]) return bytes;
    whole[address] = new Uint8Array(bytes);
    return bytes.slice(0, -1);
  });
  await editsOf(app).savePlot(plot);

  await waitFor(() => expect(app.device.files.size).toBe(2));
  const kept = app.device.files.get(app.require("services/pictures/mediaUrl").mediaUrl(imageUrl));
  expect(kept).toEqual(whole[server.origin + imageUrl]);
});

test("a picture whose body cannot be read does not hold up the next", async () => {
  const { imageUrl: url, app } = await setUp();
  await app.toBackground();
  spoilBodies((bytes, address) => {
    if (address.endsWith("screen.webp")) throw new Error("The network connection was lost");
    return bytes;
  });
  const { keepPictures } = app.require("services/pictures/keptPictures");
  expect(await keepPictures(["screen", "zoom"].map((size) => ({ url, size })))).toBe(false);
  expect(keptSizes(app)).toEqual(["zoom.webp"]);
});

test("a failed download is tried again though the connection never looked lost", async () => {
  const { server, plot, app } = await setUp();
  await server.faults.add({ path: "/media/", status: 503, times: 2 });
  await editsOf(app).savePlot(plot);
  await waitFor(() => expect(keptSizes(app)).toEqual(["screen.webp", "zoom.webp"]));
});

test.each([0, 5, 40])("a copy that 1.0.0 cut off at %i bytes is replaced", async (size) => {
  const { server, imageUrl, plot, app } = await setUp();
  const { device } = app;
  await editsOf(app).savePlot(plot);
  await waitFor(() => expect(device.files.size).toBe(2));
  await app.kill();
  const [[screenUri, whole], [zoomUri]] = device.files;
  device.files.set(screenUri, whole.slice(0, size));
  device.storage.delete("pictures:1:areWhole");
  mockForgetDrawn.mockClear();

  device.isOnline = false;
  const next = await launchServices(server, { device });
  const { mediaUrl } = next.require("services/pictures/mediaUrl");
  expect(mediaUrl(imageUrl)).toBe(server.origin + imageUrl);
  expect(mediaUrl(imageUrl, "zoom")).toBe(zoomUri);

  await next.goOnline();
  await waitFor(() => expect(mediaUrl(imageUrl)).toBe(screenUri));
  expect(device.files.get(screenUri)).toEqual(whole);
  expect(mockForgetDrawn).toHaveBeenCalled();
});

test("after the first launch, no kept picture is opened to check it", async () => {
  const { server, plot, app } = await setUp();
  const { device } = app;
  await editsOf(app).savePlot(plot);
  await waitFor(() => expect(device.files.size).toBe(2));
  await app.kill();
  for (const uri of device.files.keys()) device.files.set(uri, new Uint8Array());

  device.isOnline = false;
  await launchServices(server, { device });
  expect(device.files.size).toBe(2);
});
