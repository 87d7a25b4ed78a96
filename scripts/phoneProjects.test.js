// `expo prebuild` only writes project files, so it shows what a phone build would ask for.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { fromRoot } from "./setup/run.js";

const NOT_COPIED = /app[/\\](node_modules|dist|ios|android|\.expo|\.env.*)$/;

const copyOfApp = async (t) => {
  const cwd = await mkdtemp(path.join(tmpdir(), "new-homes-prebuild-"));
  t.after(() => rm(cwd, { recursive: true, force: true }));
  await cp(fromRoot("app"), cwd, { recursive: true, filter: (file) => !NOT_COPIED.test(file) });
  await symlink(fromRoot("node_modules"), path.join(cwd, "node_modules"), "junction");
  const tool = (bin) => (args, env) =>
    promisify(execFile)(process.execPath, [fromRoot("node_modules/expo/bin", bin), ...args], {
      cwd,
      env: {
        PATH: process.env.PATH,
        HOME: cwd,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        CI: "1",
        ...env,
      },
    });
  return { cwd, expo: tool("cli"), autolinking: tool("autolinking") };
};

const prebuild = async ({ cwd, expo, autolinking }, env) => {
  await expo(["prebuild", "--no-install"], env);
  const read = (file) => readFile(path.join(cwd, file), "utf8");
  const linked = await autolinking(["react-native-config", "--json", "--platform", "android"], env);
  return {
    manifest: await read("android/app/src/main/AndroidManifest.xml"),
    gradle: await read("android/app/build.gradle"),
    plist: await read("ios/NewHomes/Info.plist"),
    entitlements: await read("ios/NewHomes/NewHomes.entitlements"),
    linked: Object.keys(JSON.parse(linked.stdout).dependencies),
  };
};

const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

test("without keys, the projects ask only for what the app uses, and link no Firebase", async (t) => {
  const { manifest, gradle, plist, entitlements, linked } = await prebuild(await copyOfApp(t));

  assert.deepEqual(matches(manifest, /permission\.(\w+)"\/>/g), [
    "ACCESS_COARSE_LOCATION",
    "INTERNET",
    "VIBRATE",
  ]);
  assert.deepEqual(matches(plist, /<key>NS(\w+)UsageDescription/g), [
    "LocalNetwork",
    "LocationWhenInUse",
    "PhotoLibrary",
  ]);
  assert.match(plist, /It never leaves this device/);
  assert.match(plist, /<string>processing<\/string>/);
  assert.doesNotMatch(entitlements, /aps-environment|applinks/);
  assert.doesNotMatch(manifest + plist + gradle, /geo\.API_KEY|GMSApiKey|crashlytics/);
  assert.ok(linked.includes("react-native-maps"));
  assert.ok(!linked.includes("@react-native-firebase/app"));
});

test("with keys, they carry the maps, the links, the identifiers and Crashlytics", async (t) => {
  const app = await copyOfApp(t);
  await writeFile(path.join(app.cwd, "firebase.android.json"), "{}");
  await writeFile(
    path.join(app.cwd, "firebase.plist"),
    '<plist version="1.0"><dict></dict></plist>',
  );
  const { manifest, gradle, plist, entitlements, linked } = await prebuild(app, {
    API_URL: "https://homes.example.com/api",
    ANDROID_PACKAGE: "com.example.builder",
    GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
    GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
    FIREBASE_ANDROID_FILE: "firebase.android.json",
    FIREBASE_IOS_FILE: "firebase.plist",
  });

  assert.match(manifest, /android-maps-key/);
  assert.match(manifest, /android:host="homes.example.com" android:pathPrefix="\/plots\/"/);
  assert.match(plist, /ios-maps-key/);
  assert.match(entitlements, /applinks:homes.example.com/);
  assert.match(gradle, /applicationId 'com.example.builder'/);
  assert.match(gradle, /com.google.firebase.crashlytics/);
  assert.ok(linked.includes("@react-native-firebase/crashlytics"));
  const firebase = JSON.parse(await readFile(path.join(app.cwd, "firebase.json")));
  assert.equal(firebase["react-native"].crashlytics_debug_enabled, true);
});

test("a release bundle refuses an address that is not https", async (t) => {
  const { expo } = await copyOfApp(t);
  await assert.rejects(
    expo(["export", "--platform", "android"], { API_URL: "http://homes.example.com/api" }),
    /A release build needs API_URL to be an https address/,
  );
});
