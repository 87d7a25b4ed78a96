import assert from "node:assert/strict";
import { phoneTest } from "./support/phone.js";

phoneTest("a row that moves up does not take the second tap", async ({ server, launch }) => {
  await server.make.development({ plots: [{}, {}] });
  const app = launch();
  await app.see(/From £450,000/);
  app.openLink("search");
  for (const number of [2, 1]) {
    await app.press(`Save plot ${number} to favourites`);
    await app.see(`Remove plot ${number} from favourites`);
  }
  app.openLink("favourites");
  await app.see("2 saved plots");
  await app.settle();

  const top = app.find("Remove plot 1 from favourites");
  await app.press(top);
  const next = await app.until(() => {
    const heart = app.find("Remove plot 2 from favourites");
    return heart.pageY === top.pageY && heart;
  });
  await app.press(next);
  await app.settle();
  assert.ok(app.find("1 saved plot"));
});
