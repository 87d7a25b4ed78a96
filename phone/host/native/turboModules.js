// React Native's own native modules, and those of libraries built the same way.
import { readPackageFile } from "../packages.js";

// Code asks whether these exist, and takes the path that a phone would only if they do not.
const ABSENT =
  /^(Expo\w+|NativeModulesProxy|NativePerformanceCxx|Native\w+ObserverCxx|PlatformLocalStorage|RNEdgeToEdge|NativeUnimoduleProxy|EXDevLauncher|ExponentConstants|RNC_Async\w+)$/;

const [major, minor, patch] = JSON.parse(readPackageFile("react-native/package.json"))
  .version.split(".")
  .map(Number);

// Each flag answers with the default that React Native's JavaScript gives it.
const FLAGS_FILE = "react-native/src/private/featureflags/ReactNativeFeatureFlags.js";
const FEATURE_FLAGS = Object.fromEntries(
  Array.from(
    readPackageFile(FLAGS_FILE).matchAll(/createNativeFlagGetter\('(\w+)', ([\w.]+)\)/g),
    ([, name, value]) => [name, () => JSON.parse(value)],
  ),
);

export const emitDeviceEvent = (js, name, payload) => {
  const copy = js.copy(payload);
  js.enter(`device event ${name}`, () => js.global.__rctDeviceEventEmitter.emit(name, copy));
};

export const headerPairs = (headers) =>
  Array.isArray(headers) ? Array.from(headers, (pair) => [...pair]) : Object.entries(headers);

/** What lies under XMLHttpRequest. The two systems take their arguments differently. */
const networking = ({ js, os, request }) => {
  const send = async (method, url, id, headers, data) => {
    const tell = (name, ...details) => emitDeviceEvent(js, name, [id, ...details]);
    try {
      const response = await request(url, {
        method,
        headers: headerPairs(headers),
        body: data?.string,
      });
      const text = await response.text();
      tell("didReceiveNetworkResponse", response.status, Object.fromEntries(response.headers), url);
      tell("didReceiveNetworkData", text);
      tell("didCompleteNetworkResponse", null);
    } catch (error) {
      tell("didCompleteNetworkResponse", String(error));
    }
  };
  let lastId = 0;
  const sendOnIos = ({ method, url, headers, data }, giveId) => {
    giveId(++lastId);
    send(method, url, lastId, headers, data);
  };
  return { sendRequest: os === "ios" ? sendOnIos : send };
};

const asyncStorage = ({ js, storage }) => {
  const answer = (callback, work) =>
    void setImmediate(() => {
      const result = js.copy(work());
      js.enter("storage", () => callback(null, result));
    });
  return {
    multiGet: (keys, done) =>
      answer(done, () => keys.map((key) => [key, storage.get(key) ?? null])),
    multiSet: (pairs, done) => answer(done, () => pairs.forEach((pair) => storage.set(...pair))),
    multiRemove: (keys, done) => answer(done, () => keys.forEach((key) => storage.delete(key))),
    getAllKeys: (done) => answer(done, () => [...storage.keys()]),
  };
};

/** Only keeps the register. `gestures.js` decides what a finger would set off. */
const gestureHandler = (handlers) => ({
  install: () => true,
  createGestureHandler: (name, tag, config) => void handlers.set(tag, { name, tag, config }),
  updateGestureHandler: (tag, config) => void Object.assign(handlers.get(tag) ?? {}, { config }),
  attachGestureHandler: (tag, viewTag) => void (handlers.get(tag).viewTag = viewTag),
  dropGestureHandler: (tag) => void handlers.delete(tag),
});

export const installNativeModules = (phone) => {
  const { js, fabric, worklets, screen, url, headless, report, lenient } = phone;
  const { width, height, fontScale, insets } = screen;
  const size = { width, height, fontScale, scale: 3 };

  const constants = (values) => ({ getConstants: () => js.copy(values) });
  const answerNo = (callback) => js.later("callback", () => callback(false));
  const linking = { getInitialURL: () => js.resolved(url) };
  const finishAtOnce = {
    startAnimatingNode: (_id, _tag, { toValue }, done) =>
      js.later("animation", () => done(js.copy({ finished: true, value: toValue }))),
  };
  // A job joins the queue of the runtime in which its function was made.
  const queueMicrotask = js.evaluate(`(report) => (job) => {
    Promise.resolve().then(() => {
      try { job(); } catch (error) { report("microtask", error); }
    });
  }`)(report);

  const modules = {
    ...worklets.turboModules,
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (callback) =>
        js.global.setTimeout(() => callback({ timeRemaining: () => 9 }), 1),
      cancelIdleCallback: js.global.clearTimeout,
    },
    NativeDOMCxx: {
      ...fabric.geometry,
      linkRootNode: () => js.newObject(),
      isConnected: () => true,
      getChildNodes: () => [],
      getParentNode: () => null,
    },
    NativeReactNativeFeatureFlagsCxx: FEATURE_FLAGS,
    NativeAnimatedModule: finishAtOnce,
    NativeAnimatedTurboModule: finishAtOnce,
    PlatformConstants: constants({
      reactNativeVersion: { major, minor, patch },
      Version: 36,
      osVersion: "27.0",
      interfaceIdiom: "phone",
      isTesting: false,
    }),
    DeviceInfo: constants({ Dimensions: { window: size, screen: size }, isEdgeToEdge: true }),
    SourceCode: constants({ scriptURL: "file:///app/main.jsbundle" }),
    AppState: constants({ initialAppState: headless ? "background" : "active" }),
    I18nManager: constants({ isRTL: false }),
    StatusBarManager: constants({ HEIGHT: insets.top }),
    KeyboardController: constants({ keyboardBorderRadius: 0 }),
    RNCSafeAreaContext: constants({
      initialWindowMetrics: { insets, frame: { x: 0, y: 0, width, height } },
    }),
    Appearance: { getColorScheme: () => "light" },
    AccessibilityInfo: { isTouchExplorationEnabled: answerNo, isReduceMotionEnabled: answerNo },
    AccessibilityManager: {
      getCurrentVoiceOverState: answerNo,
      getCurrentReduceMotionState: answerNo,
    },
    ExceptionsManager: {
      reportException: ({ message, stack = [] }) => {
        const frames = stack.slice(0, 4).map((frame) => `${frame.methodName}:${frame.lineNumber}`);
        report("exception", [message, ...frames].join("\n"));
      },
    },
    IntentAndroid: linking,
    LinkingManager: linking,
    Networking: networking(phone),
    RNCAsyncStorage: asyncStorage(phone),
    RNCNetInfo: {
      getCurrentState: () =>
        js.resolved({ type: "wifi", isConnected: true, isInternetReachable: true }),
    },
    RNMapsAirModule: { getCamera: (tag) => js.resolved(fabric.views.get(tag).camera) },
    RNGestureHandlerModule: gestureHandler(phone.gestureHandlers),
  };

  const made = {};
  const moduleNamed = (name) =>
    typeof name !== "string" || ABSENT.test(name)
      ? null
      : (made[name] ??= lenient(name, { ...constants({}), ...modules[name] }));

  Object.assign(js.global, {
    nativeModuleProxy: new Proxy({}, { get: (_, name) => moduleNamed(name) }),
    // react-native-maps still has views of the old architecture, which are described on request.
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () =>
      js.copy({ NativeProps: {}, Commands: {} }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => js.copy({}),
    RN$LegacyInterop_UIManager_getConstants: () =>
      js.copy({
        ViewManagerNames: [],
        genericBubblingEventTypes: {},
        genericDirectEventTypes: {},
        AIRGoogleMapCircle: {
          NativeProps: { center: "LatLng", radius: "number" },
          bubblingEventTypes: {},
          directEventTypes: {},
        },
      }),
  });
};
