import assert from "node:assert/strict";
import { until } from "../server/test/until.js";
import { signIn } from "./support/buyer.js";
import { leave, linkTo, phoneTest } from "./support/phone.js";

phoneTest("a saved plot that is reduced wears a badge until opened", async ({ server, launch }) => {
  const [plot] = (await server.make.development()).plots;
  const saving = launch(linkTo(`plots/${plot.id}`));
  await saving.press("Save plot 1 to favourites");
  await until(() => saving.calls.some(({ method }) => method === "impactAsync"));
  await leave(saving);

  await server.change.plot(plot.id, { priceGbp: 440_000 });
  const app = launch();
  await app.press("Favourites, 1 changed");
  await app.see("£440,000");
  await app.press("Reduced by £10,000");
  await app.see("Living room");
  await app.press("Back");

  await app.see("1 saved plot");
  await app.seeNo("Favourites, 1 changed");
  await app.seeNo("Reduced by £10,000");
});

phoneTest("a pull brings new prices and another phone's changes", async ({ server, launch }) => {
  const { plots } = await server.make.development({ plots: [{}, {}] });
  server.faults.blockStream();
  const app = launch();
  const buyer = await signIn(app, server);
  const saved = { savedPriceGbp: 450_000, savedStatus: "available" };
  await buyer.put(`/favourites/${plots[0].id}`, saved);
  await app.press("Favourites");
  await app.pullToRefresh();
  await app.see("1 saved plot");
  await app.settle();

  await buyer.put(`/favourites/${plots[1].id}`, saved);
  await server.change.plot(plots[0].id, { priceGbp: 440_000 });
  await app.settle();
  assert.equal(app.find("£440,000"), undefined);
  await app.pullToRefresh();

  await app.see("£440,000");
  await app.see("2 saved plots");
});
