// The suite is worth little unless the host objects where a phone would.
import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { boot } from "./boot.js";

const errorsOf = async (t, os, source) => {
  const folder = mkdtempSync(path.join(tmpdir(), "new-homes-script-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const bundle = path.join(folder, "bundle.js");
  writeFileSync(bundle, source);
  t.mock.method(console, "error", () => {});
  const app = boot({ os, bundle, server: "http://127.0.0.1", headless: true });
  await nextTurn();
  app.stop();
  return app.errors.join("\n");
};

const caught = (call) => `try { ${call}?.catch(() => {}) } catch {}`;

const FAULTS = {
  "a thrown error": ["null.length", /TypeError/],
  "a method that Expo's module lacks, though the app catches the error": [
    caught("expo.modules.ExpoHaptics.buzzAsync()"),
    /ExpoHaptics has no buzzAsync/,
  ],
  "a method that a TurboModule lacks": [
    caught("nativeModuleProxy.RNCNetInfo.getSpeed()"),
    /RNCNetInfo has no getSpeed/,
  ],
  "a module that no library has": ["expo.modules.ExpoCamera.takePicture()", /TypeError/],
  "an argument of the wrong kind": [
    caught("expo.modules.ExpoSecureStore.getValueWithKeyAsync(7, {})"),
    /cannot take 7 as argument 1/,
  ],
  "a missing argument": [
    caught('expo.modules.ExpoSecureStore.getValueWithKeyAsync("key")'),
    /cannot take undefined as argument 2/,
  ],
  "a real method that nothing stands in for": [
    caught('expo.modules.ExpoLocation.geocodeAsync("Poole")'),
    /geocodeAsync has no stand-in/,
  ],
};

for (const os of ["ios", "android"]) {
  for (const [fault, [source, complaint]] of Object.entries(FAULTS)) {
    test(`${fault} is reported (${os})`, async (t) => {
      assert.match(await errorsOf(t, os, source), complaint);
    });
  }
}

test("each system has only its own modules and methods", async (t) => {
  for (const source of [
    'expo.modules.ExpoNotificationChannelManager.getNotificationChannelAsync("alerts")',
    'nativeModuleProxy.ShareModule.share({ message: "Plot 1" })',
    "expo.modules.ExpoHaptics.performHapticsAsync",
  ]) {
    assert.equal(await errorsOf(t, "android", source), "");
    assert.notEqual(await errorsOf(t, "ios", source), "");
  }
});
