// Runs one of the app's release bundles, unmodified, with JavaScript standing in for the phone.
import { createDriver } from "./driver.js";
import { createGestures } from "./gestures.js";
import { createMeter } from "./meter.js";
import { installExpoModules } from "./native/expoModules.js";
import { installNativeModules } from "./native/turboModules.js";
import { createWorklets } from "./native/worklets.js";
import { compileBundle, countModules, createRuntime, installGlobals } from "./runtime.js";
import { drawScreen } from "./screen/drawing.js";
import { createFabric } from "./screen/fabric.js";

// Code probes for these, and would take a made-up method for a yes.
const NEVER_MADE_UP = new Set(["then", "$$typeof", "ViewPrototypes", "_listeners"]);

const runningApps = new Set();
process.on("unhandledRejection", (error) => {
  if (runningApps.size === 0) throw error;
  for (const { report } of runningApps) report("unhandled rejection", error);
});

/**
 * Launches `bundle`, a file from `exportBundles`. `server` is an origin, and `url` a link to open
 * on. Pass one launch's `storage` and `keychain` to the next to keep its data. `headless` starts it
 * as a background task would.
 */
export const boot = ({
  os,
  bundle,
  server,
  url = null,
  storage = new Map(),
  keychain = new Map(),
  headless = false,
  width = 390,
  height = 844,
  fontScale = 1,
  insets = { top: 47, bottom: 34, left: 0, right: 0 },
}) => {
  const { origin } = new URL(server);
  const script = compileBundle(bundle);
  const [errors, calls, notifications] = [[], [], []];
  const meter = createMeter();
  const stopper = new AbortController();

  const report = (what, error) => {
    const text = `${what}: ${error?.stack ?? error}`.slice(0, 900);
    if (errors.includes(text)) return;
    errors.push(text);
    console.error(text);
  };

  /** A method that a stand-in lacks does nothing, and is noted in `calls`. */
  const lenient = (module, methods, resultOf = () => undefined) =>
    new Proxy(methods, {
      get: (target, method) => {
        if (method in target || typeof method !== "string" || NEVER_MADE_UP.has(method)) {
          return target[method];
        }
        return (...args) => {
          calls.push({ module, method, args });
          return resultOf(method);
        };
      },
    });

  /** The app reaches its own server and nothing else, and only until it is stopped. */
  const request = (address, options = {}) =>
    meter.charge("host", async () => {
      if (new URL(address).origin !== origin) throw new Error(`Not on the server: ${address}`);
      const signal = AbortSignal.any([stopper.signal, options.signal].filter(Boolean));
      return fetch(address, { ...options, signal });
    });

  const phone = {
    ...{ os, server, url, storage, keychain, headless },
    ...{ calls, notifications, meter, report, lenient, request },
    screen: { width, height, fontScale, insets },
    stopped: stopper.signal,
    gestureHandlers: new Map(),
  };
  const js = (phone.js = createRuntime("js", phone));
  phone.ui = createRuntime("ui", phone);
  installGlobals(phone);
  const fabric = (phone.fabric = createFabric(phone));
  phone.worklets = createWorklets(phone);
  installNativeModules(phone);
  phone.expoModules = installExpoModules(phone);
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
    ...{ errors, calls, notifications, storage, keychain },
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
