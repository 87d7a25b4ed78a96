import assert from "node:assert/strict";
import { optIn } from "./support/buyer.js";
import { leave, phoneTest } from "./support/phone.js";

const PRICE = /From £450,000/;

const launchAgain = async (launch) => {
  const first = launch();
  await first.see(PRICE);
  await leave(first);
  return launch();
};

phoneTest("the first rows stay where they are as the sheet takes over", async (phone) => {
  await phone.server.make.development();
  const app = await launchAgain(phone.launch);
  const first = await app.see(PRICE);
  const [firstPlace, { evaluated }] = [app.centreOf(first), app.totals()];
  assert.ok(evaluated <= 1200, `${evaluated} modules were evaluated by the first price.`);

  await app.see("Show the whole list");
  await app.settle();

  const rows = app.findAll(PRICE);
  assert.equal(rows.length, 1);
  assert.notEqual(rows[0].view, first.view);
  assert.deepEqual(app.centreOf(rows[0]), firstPlace);
});

phoneTest("a row can be pressed from the moment that it shows", async (phone) => {
  await phone.server.make.development();
  const app = await launchAgain(phone.launch);
  await app.press(await app.see(PRICE), { holdMs: 1000 });
  await app.see("Choose a plot");
});

phoneTest("the background task loads no screen", async ({ server, launch }) => {
  const first = launch();
  await optIn(first, server);
  await leave(first);

  const app = launch({ headless: true });
  await app.runTask("collect-alerts");
  const { evaluated, commits } = app.totals();
  assert.ok(evaluated <= 600, `${evaluated} modules were evaluated.`);
  assert.equal(commits, 0);
});
