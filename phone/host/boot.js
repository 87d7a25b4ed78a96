// Runs one of the app's release bundles, unmodified, with JavaScript standing in for the phone.
import { declarationsFor } from "./declarations/index.js";
import { createDevice } from "./device.js";
import { createDriver } from "./driver.js";
import { createGestures } from "./gestures.js";
import { createMeter } from "./meter.js";
import { createBridge } from "./native/bridge.js";
import { installExpoModules } from "./native/expoModules.js";
import { createNetwork } from "./native/network.js";
import { takeTapped } from "./native/notifications.js";
import { installTurboModules } from "./native/turboModules.js";
import { createWorklets } from "./native/worklets.js";
import { compileBundle, countModules, createRuntime, installGlobals } from "./runtime.js";
import { drawScreen } from "./screen/drawing.js";
import { createFabric } from "./screen/fabric.js";
import { createSystem } from "./system.js";

const runningApps = new Set();
process.on("unhandledRejection", (error) => {
  if (runningApps.size === 0) throw error;
  for (const { report } of runningApps) report("unhandled rejection", error);
});

/**
 * Launches `bundle`, a file from `exportBundles`, against the origin `server`. The launch is caused
 * by a link to `url`, by a tap on the notification titled `tapped`, by a background task if it is
 * `headless`, or else by the app's icon. To keep what one launch stored for the next, pass both the
 * same `device`, or just the same `storage` and `keychain`.
 */
export const boot = ({
  os,
  bundle,
  server,
  url = null,
  tapped,
  storage,
  keychain,
  device = createDevice({ storage, keychain }),
  headless = false,
  hasCrashlytics = false,
  width = 390,
  height = 844,
  fontScale = 1,
  insets = { top: 47, bottom: 34, left: 0, right: 0 },
}) => {
  const declared = declarationsFor(os);
  const script = compileBundle(bundle);
  const [errors, calls, notifications] = [[], [], []];
  const meter = createMeter();
  const [stopper, breaker] = [new AbortController(), new AbortController()];

  const report = (what, error) => {
    const text = `${what}: ${error?.stack ?? error}`.slice(0, 900);
    if (errors.includes(text)) return;
    errors.push(text);
    console.error(text);
    breaker.abort(new Error(text));
  };

  const phone = {
    ...{ os, server, url, hasCrashlytics, device, declared, calls, notifications, meter, report },
    appState: headless ? "background" : "active",
    lastTap: tapped ? takeTapped(device, tapped) : null,
    screen: { width, height, fontScale, insets },
    stopped: stopper.signal,
    broken: breaker.signal,
    gestureHandlers: new Map(),
  };
  const js = (phone.js = createRuntime("js", phone));
  phone.ui = createRuntime("ui", phone);
  installGlobals(phone);
  phone.network = createNetwork(phone);
  phone.bridge = createBridge(phone);
  const system = createSystem(phone);
  phone.setAppState = system.setAppState;
  const fabric = (phone.fabric = createFabric(phone));
  phone.worklets = createWorklets(phone);
  installTurboModules(phone);
  installExpoModules(phone);
  const modules = countModules(js);

  runningApps.add(phone);
  js.enter("launch", () => script.runInContext(js.global));
  if (!headless) {
    const surface = js.copy({ rootTag: 11, initialProps: {}, fabric: true });
    js.enter("launch", () => js.global.RN$AppRegistry.runApplication("main", surface));
  }

  return {
    ...createDriver(phone),
    ...createGestures(phone),
    ...system,
    /** `calls` lists each `{ module, method, args }`, and `notifications` each one scheduled. */
    ...{ errors, calls, notifications, device },
    storage: device.storage,
    keychain: device.keychain,
    boxes: fabric.boxes,
    draw: () => drawScreen(fabric.layOutNow(), phone.screen),
    /** Running totals: CPU milliseconds by runtime, modules, commits and view updates. */
    totals: () => ({ ...meter.read(), ...modules, ...fabric.counts }),
    stop: () => {
      runningApps.delete(phone);
      stopper.abort();
    },
  };
};
