// Each of these calls can reject on a phone, by its library's Swift or Kotlin.
import assert from "node:assert/strict";
import { until } from "../server/test/until.js";
import { signIn } from "./support/buyer.js";
import { leave, linkTo, phoneTest } from "./support/phone.js";

phoneTest("a keychain that cannot be read signs nobody out", async ({ server, device, launch }) => {
  const first = launch();
  await signIn(first, server);
  await leave(first);
  const secrets = new Map(device.keychain);

  device.failing.add("ExpoSecureStore.getValueWithKeyAsync");
  const locked = launch();
  await locked.see("Search");
  await leave(locked);
  assert.deepEqual(device.keychain, secrets);

  for (const report of device.crashReports.splice(0)) assert.match(report, /failed/);

  device.failing.clear();
  await launch(linkTo("account")).see("Sign out");
});

phoneTest("a phone with no haptics or dialler still serves", async ({ server, device, launch }) => {
  const { id, plots } = await server.make.development();
  for (const method of [
    "ExpoHaptics.impactAsync",
    "LinkingManager.openURL",
    "IntentAndroid.openURL",
  ]) {
    device.failing.add(method);
  }
  const app = launch(linkTo(`plots/${plots[0].id}`));
  await app.press("Save plot 1 to favourites");
  await app.see("Remove plot 1 from favourites");
  assert.match(await until(() => device.crashReports.shift()), /impactAsync failed/);

  app.openLink(`developments/${id}/contact`);
  await app.press("Call");
  await app.see("toast");

  device.failing.clear();
  await app.press("Call");
  await until(() => device.opened.includes("tel:+441632960123"));
});
