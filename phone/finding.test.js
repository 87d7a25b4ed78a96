import { makeSite } from "../e2e/support/sitePlan.js";
import { phoneTest } from "./support/phone.js";

phoneTest("the map leads to a plot's price, status and rooms", async ({ server, launch }) => {
  await makeSite(server, [
    {},
    { status: "reserved", priceGbp: 512_500, hotspotX: 0.5, hotspotY: 0.4 },
  ]);
  const app = launch();
  await app.see(/From £450,000/);

  await app.press("Larkfield Rise");
  await app.press("Site view");
  await app.see("hotspot-2");
  await app.settle();
  await app.tap(app.centreOf(app.find("hotspot-2")));
  await app.see("plot-card");
  await app.press("£512,500");

  await app.see("Living room");
  await app.see(/13′9″/);
  await app.see("Reserved");
  await app.see("£512,500");
});
