// `expo prebuild` only writes project files, so it shows what a phone build would ask for.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { cp, mkdtemp, readFile, realpath, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { CLAIMED_PATHS } from "../domain/publicLinks.js";
import { fromRoot } from "./setup/run.js";

const NOT_COPIED = /app[/\\](node_modules|dist|ios|android|\.expo|\.env.*)$/;

const copyOfApp = async (t) => {
  const cwd = await mkdtemp(path.join(tmpdir(), "new-homes-prebuild-"));
  t.after(() => rm(cwd, { recursive: true, force: true }));
  await cp(fromRoot("app"), cwd, { recursive: true, filter: (file) => !NOT_COPIED.test(file) });
  await symlink(fromRoot("node_modules"), path.join(cwd, "node_modules"), "junction");
  const node = (args, env) =>
    promisify(execFile)(process.execPath, args, {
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
  const tool = (bin) => (args, env) => node([fromRoot("node_modules/expo/bin", bin), ...args], env);
  return { cwd, node, expo: tool("cli"), autolinking: tool("autolinking") };
};

const prebuild = async ({ cwd, expo, autolinking }, env) => {
  const { stdout, stderr } = await expo(["prebuild", "--no-install"], env);
  const read = (file) => readFile(path.join(cwd, file), "utf8");
  const linked = await autolinking(["react-native-config", "--json", "--platform", "android"], env);
  return {
    printed: stdout + stderr,
    manifest: await read("android/app/src/main/AndroidManifest.xml"),
    styles: await read("android/app/src/main/res/values/styles.xml"),
    gradle: await read("android/app/build.gradle"),
    plist: await read("ios/NewHomes/Info.plist"),
    privacy: await read("ios/NewHomes/PrivacyInfo.xcprivacy"),
    entitlements: await read("ios/NewHomes/NewHomes.entitlements"),
    appDelegate: await read("ios/NewHomes/AppDelegate.swift"),
    xcodeProject: await read("ios/NewHomes.xcodeproj/project.pbxproj"),
    linked: Object.keys(JSON.parse(linked.stdout).dependencies),
  };
};

const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

// Symbols that make App Store Connect ask for a purpose string, or a reason in the privacy manifest.
const PROTECTED_APIS = {
  Bluetooth: /CBCentralManager/,
  Calendars: /EKEventStore/,
  Camera: /AVCaptureDevice|UIImagePickerController/,
  Contacts: /CNContactStore/,
  FaceID: /LAContext/,
  LocationWhenInUse: /CLLocationManager/,
  Microphone: /AVCaptureDevice|AVAudioRecorder|requestRecordPermission/,
  Motion: /CMMotionActivityManager|CMPedometer/,
  PhotoLibrary: /PHPhotoLibrary/,
  PhotoLibraryAdd: /UIImageWriteToSavedPhotosAlbum/,
  UserTracking: /ATTrackingManager/,
};
const REASON_APIS = {
  ActiveKeyboards: /activeInputModes/,
  DiskSpace: /volumeAvailableCapacity|[sS]ystemFreeSize/,
  FileTimestamp: /[cC]reationDate|[mM]odificationDate/,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  UserDefaults: /UserDefaults/,
};

/** The Swift and Objective-C of every library that an iOS build links. */
const linkedAppleSource = async ({ autolinking }) => {
  const list = async (...args) => JSON.parse((await autolinking([...args, "--json"])).stdout);
  const { modules } = await list("resolve", "--platform", "apple");
  const { dependencies, reactNativePath } = await list("react-native-config", "--platform", "ios");
  const folders = [
    reactNativePath,
    ...modules.flatMap(({ pods }) => pods.map((pod) => pod.podspecDir)),
    ...Object.values(dependencies).map(({ root }) => root),
  ];
  return folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((f) => path.join(folder, f)))
    .filter((file) => /\.(swift|mm?)$/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
};

const assertStartsWithAndWithoutScene = ({ plist, appDelegate }) => {
  assert.match(plist, /<string>EXExpoAppSceneDelegate<\/string>/);
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative|UIWindow\(/);
  assert.equal(
    matches(appDelegate, /connectedScenes\.isEmpty.*\n.*(initializeReactHost)/g).length,
    1,
  );
};

test("without settings, the projects", async (t) => {
  const app = await copyOfApp(t);
  const projects = await prebuild(app);
  const { manifest, gradle, plist, privacy, entitlements, linked } = projects;

  await t.test("are made without a warning", () => {
    assert.doesNotMatch(projects.printed, /»|warn/i);
  });

  await t.test("ask only for what the app uses, and link no Firebase", () => {
    assert.deepEqual(matches(manifest, /permission\.(\w+)"\/>/g), [
      "ACCESS_COARSE_LOCATION",
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
    assert.match(plist, /It never leaves this device/);
    assert.match(plist, /<string>processing<\/string>/);
    assert.doesNotMatch(entitlements, /aps-environment|applinks/);
    assert.doesNotMatch(manifest + plist + gradle + privacy, /geo\.API_KEY|GMSApiKey|crash/i);
    assert.ok(linked.includes("react-native-maps"));
    assert.ok(!linked.includes("@react-native-firebase/app"));
  });

  await t.test("give Apple a reason for every protected API that is linked", async () => {
    const source = await linkedAppleSource(app);
    const used = (apis) => Object.keys(apis).filter((name) => apis[name].test(source));
    const explained = matches(plist, /<key>NS(\w+)UsageDescription/g);

    assert.deepEqual(
      explained,
      [...used(PROTECTED_APIS), "LocalNetwork", "LocationAlwaysAndWhenInUse"].sort(),
    );
    assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/);
    assert.deepEqual(matches(privacy, /APICategory(\w+)/g), used(REASON_APIS));
    assert.match(privacy, /NSPrivacyCollectedDataTypePhoneNumber/);
    assert.match(projects.xcodeProject, /PrivacyInfo\.xcprivacy in Resources/);
  });

  await t.test("start JavaScript from the scene, or without one in the background", () => {
    assertStartsWithAndWithoutScene(projects);
  });

  await t.test("leave the debug key to debug builds", () => {
    assert.deepEqual(matches(gradle, /(\w+) \{[^{}]*signingConfigs\.debug/g), ["debug"]);
    const [script] = matches(gradle, /apply from: "(.*)"/g);
    assert.ok(existsSync(path.join(app.cwd, "android/app", script)));
  });

  await t.test("stay light in dark mode", () => {
    assert.match(plist, /UIUserInterfaceStyle<\/key>\s*<string>Light/);
    assert.match(projects.styles, /name="AppTheme" parent="Theme\.AppCompat\.Light/);
  });
});

const SETTINGS = `
API_URL=https://homes.example.com/api
ANDROID_PACKAGE=com.example.overridden
IOS_TEAM_ID=A1B2C3D4E5
GOOGLE_MAPS_ANDROID_KEY=android-maps-key
GOOGLE_MAPS_IOS_KEY=ios-maps-key
FIREBASE_ANDROID_FILE=firebase.android.json
FIREBASE_IOS_FILE=firebase.plist
ANDROID_KEYSTORE_FILE=upload.jks
ANDROID_KEYSTORE_PASSWORD="open #sesame"
ANDROID_KEY_ALIAS=upload
`;

test("with settings in app/.env", async (t) => {
  const app = await copyOfApp(t);
  const write = (name, text) => writeFile(path.join(app.cwd, name), text);
  await write(".env", SETTINGS);
  await write("firebase.android.json", "{}");
  await write("firebase.plist", '<plist version="1.0"><dict></dict></plist>');
  const projects = await prebuild(app, { ANDROID_PACKAGE: "com.example.builder" });
  const { manifest, gradle, plist, entitlements, appDelegate } = projects;

  await t.test("the projects carry the maps, the links, the team and Crashlytics", async () => {
    assert.doesNotMatch(projects.printed, /»|warn/i);
    assert.match(manifest, /android-maps-key/);
    assert.match(manifest, /android:host="homes.example.com" android:pathPrefix="\/plots\/"/);
    const claims = [...manifest.matchAll(/android:path(Prefix)?="([^"]*)"/g)];
    assert.deepEqual(
      claims.map(([, isPrefix, start]) => (isPrefix ? `${start}*` : start)),
      CLAIMED_PATHS,
    );
    assert.match(appDelegate, /provideAPIKey\("ios-maps-key"\)/);
    assert.match(appDelegate, /FirebaseApp\.configure\(\)/);
    assertStartsWithAndWithoutScene({ plist, appDelegate });
    assert.match(entitlements, /applinks:homes.example.com/);
    assert.match(projects.xcodeProject, /DEVELOPMENT_TEAM = "?A1B2C3D4E5/);
    assert.match(projects.privacy, /CrashData/);
    assert.match(gradle, /com.google.firebase.crashlytics/);
    assert.ok(projects.linked.includes("@react-native-firebase/crashlytics"));
    const firebase = JSON.parse(await readFile(path.join(app.cwd, "firebase.json")));
    assert.equal(firebase["react-native"].crashlytics_debug_enabled, true);
  });

  await t.test("the environment wins", () => {
    assert.match(gradle, /applicationId 'com.example.builder'/);
  });

  await t.test("Xcode's own reading of the config has the server, and no password", async () => {
    await app.node([
      fromRoot("node_modules/expo-constants/scripts/getAppConfig.js"),
      app.cwd,
      "ios",
    ]);
    const embedded = await readFile(path.join(app.cwd, "ios/app.config"), "utf8");
    assert.deepEqual(JSON.parse(embedded).extra, {
      serverUrl: "https://homes.example.com",
      hasMapsKey: { ios: true, android: true },
      hasCrashlytics: true,
    });
    assert.doesNotMatch(embedded + gradle, /sesame/);
  });

  await t.test("Gradle's command gets the keystore, and none if a part is missing", async () => {
    const script = await readFile(path.join(app.cwd, "config/releaseSigning.gradle"), "utf8");
    const args = JSON.parse(`[${matches(script, /commandLine "node", (.*)/g)}]`);
    const keystore = async (env) => JSON.parse((await app.node(args, env)).stdout).keystore;
    assert.deepEqual(await keystore(), {
      file: path.join(await realpath(app.cwd), "upload.jks"),
      password: "open #sesame",
      keyAlias: "upload",
      keyPassword: "open #sesame",
    });
    assert.equal(await keystore({ ANDROID_KEY_ALIAS: "" }), null);
  });

  await t.test("a build number that the stores would refuse is refused", async () => {
    await assert.rejects(app.expo(["config"], { BUILD_NUMBER: "1.2" }), /must be a whole number/);
  });
});

test("a release bundle refuses an address that is not https", async (t) => {
  const { expo } = await copyOfApp(t);
  await assert.rejects(
    expo(["export", "--platform", "android"], { API_URL: "http://homes.example.com/api" }),
    /A release build needs API_URL to be an https address/,
  );
});
