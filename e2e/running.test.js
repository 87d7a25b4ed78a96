import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { runCommand } from "../server/test/command.js";
import { temporaryFolder } from "../server/test/folders.js";
import { BUYER, PASSWORD } from "../server/test/installation.js";
import { startServer } from "../server/test/server.js";
import { until } from "../server/test/until.js";
import { openApp } from "./support/app.js";
import { LAN_HOST } from "./support/browser.js";
import { press, see, seeNo } from "./support/see.js";
import { signIn } from "./support/signIn.js";

test("an open app follows a restore by itself, and then stays live", async (t) => {
  const server = await startServer(t);
  const [plot] = (await server.make.development()).plots;
  const folder = path.join(await temporaryFolder(t), "backup");
  await runCommand(server, ["backup", folder]);
  await server.change.plot(plot.id, { priceGbp: 460_000 });
  await server.change.plot(plot.id, { priceGbp: 470_000 });
  const page = await openApp(server, `/plots/${plot.id}`);
  await see(page, "£470,000");
  await see(page, "Live");

  await runCommand(server, ["restore", folder, "--force"]);
  await see(page, "£450,000");
  await seeNo(page, "£470,000");
  await server.change.plot(plot.id, { priceGbp: 455_000 });
  await see(page, "£455,000");
});

test("the app works over plain HTTP on a local network", async (t) => {
  const server = await startServer(t);
  await server.make.development();
  const account = { email: BUYER, password: PASSWORD };
  await server.guest.post("/auth/register", account);
  const baseURL = server.origin.replace("127.0.0.1", LAN_HOST);
  const page = await openApp(server, "/account", { baseURL });
  assert.equal(await page.evaluate(() => window.isSecureContext), false);

  await signIn(page, account);
  await page.goto("/search");
  await press(page, "Save plot 1 to favourites");
  await until(() => server.db.selectFrom("favourites").selectAll().executeTakeFirst());
});
