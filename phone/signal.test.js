import assert from "node:assert/strict";
import { makePicture } from "../server/test/builders/pictures.js";
import { until } from "../server/test/until.js";
import { leave, linkTo, phoneTest } from "./support/phone.js";

const BANNER = /^Offline – prices and availability as of/;

const openPlot = async ({ server, launch }, fields) => {
  const [plot] = (await server.make.development(fields)).plots;
  const app = launch(linkTo(`plots/${plot.id}`));
  await app.see("Living room");
  await app.see("Live");
  return { app, plot };
};

phoneTest("a price catches up when the signal or the buyer returns", async (scene) => {
  const { app, plot } = await openPlot(scene);
  const reprice = (priceGbp) => scene.server.change.plot(plot.id, { priceGbp });

  app.goOffline();
  await app.see(BANNER);
  await app.seeNo("Live");
  await reprice(440_000);
  app.goOnline();
  await app.see("£440,000");
  await app.seeNo(BANNER);
  await app.see("Live");

  app.setAppState("background");
  await app.seeNo("Live");
  await reprice(430_000);
  await app.settle();
  assert.ok(app.find("£440,000"), "Nothing is fetched in the background.");
  app.setAppState("active");
  await app.see("£430,000");
  await app.see("Live");
});

phoneTest("a restart offline shows a saved plot and its floor plan", async (scene) => {
  const { server, device, launch } = scene;
  const rooms = [{ name: "Living room", lengthM: 4.2, widthM: 3.65 }];
  const floorPlans = [{ floorLabel: "Ground floor", imageUrl: await makePicture(server), rooms }];
  const { app: online, plot } = await openPlot(scene, { houseTypes: [{ floorPlans }] });
  await online.press("Save plot 1 to favourites");
  await until(() => [...device.files.keys()].some((uri) => uri.endsWith(".webp")));
  await leave(online);

  device.isOnline = false;
  const app = launch();
  await app.see(/From £450,000/);
  await app.see(BANNER);
  await app.press("Favourites");
  await app.press("£450,000");
  await app.see("13′9″ × 12′0″");

  app.openLink(`plots/${plot.id}/floor-plan`);
  // It is laid out only once its picture has loaded.
  await app.see("zoomed-picture");
});

phoneTest("a viewing request waits out a restart offline", async ({ server, device, launch }) => {
  const { id } = await server.make.development();
  const editor = await server.make.editor();
  const inbox = async () => (await editor.get("/editor/viewing-requests")).body;
  const writing = launch(linkTo(`developments/${id}/contact`));
  await writing.see("Larkfield Rise sales suite");

  writing.goOffline();
  await writing.type("Your name", "Siân O'Neill");
  await writing.type("Phone number", "07700900123");
  await writing.press(/^Preferred date, /);
  await writing.seeNo("Choose a date");
  await writing.press("Send");
  await writing.see("Waiting to send");

  const app = launch(linkTo("account"));
  await app.see("Waiting to send");
  assert.equal(device.isOnline, false);
  assert.deepEqual(await inbox(), []);

  app.goOnline();
  await app.seeNo("Waiting to send");
  assert.deepEqual(
    (await inbox()).map(({ name, phone }) => [name, phone]),
    [["Siân O'Neill", "+447700900123"]],
  );
});
