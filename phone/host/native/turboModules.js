// React Native's own native modules, and those of libraries built the same way.
import { readPackageFile } from "../packages.js";
import { networking } from "./network.js";
import { asyncStorage } from "./storage.js";

// A phone has these, or has them behind a flag. React Native manages without, and so do we.
const LEFT_OUT = /^Native(Performance|ViewTransition|\w+Observer)Cxx$/;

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

/** Only keeps the register. `gestures.js` decides what a finger would set off. */
const gestureHandler = (handlers) => ({
  install: () => true,
  createGestureHandler: (name, tag, config) => void handlers.set(tag, { name, tag, config }),
  updateGestureHandler: (tag, config) => void Object.assign(handlers.get(tag) ?? {}, { config }),
  attachGestureHandler: (tag, viewTag) => void (handlers.get(tag).viewTag = viewTag),
  dropGestureHandler: (tag) => void handlers.delete(tag),
});

export const installTurboModules = (phone) => {
  const { js, device, bridge, declared, fabric, worklets, screen, url, report } = phone;
  const { width, height, fontScale, insets } = screen;
  const size = { width, height, fontScale, scale: 3 };

  const constants = (values) => ({ getConstants: () => values });
  const answerNo = (callback) => js.later("callback", () => callback(false));
  const linking = {
    getInitialURL: () => url,
    openURL: (address) => void device.opened.push(address),
    sendIntent: (action) => void device.opened.push(action),
    openSettings: () => void device.opened.push("app-settings:"),
  };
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
    AppState: {
      getConstants: () => ({ initialAppState: phone.appState }),
      getCurrentAppState: (answer) =>
        js.later("callback", () => answer(js.copy({ app_state: phone.appState }))),
    },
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
    RNCNetInfo: { getCurrentState: phone.network.state },
    ShareModule: {
      share: ({ message }) => {
        device.shared.push(message);
        return { action: "sharedAction" };
      },
    },
    ActionSheetManager: {
      showShareActionSheetWithOptions: ({ message, url: link }, _fail, done) => {
        device.shared.push([message, link].filter(Boolean).join("\n"));
        js.later("callback", () => done(true, "com.apple.UIKit.activity.Message"));
      },
    },
    // The buyer accepts the day on which the picker opens.
    RNCDatePicker: {
      open: ({ value }) => ({ action: "dateSetAction", timestamp: value, utcOffset: 0 }),
      dismiss: () => true,
    },
    NativeRNFBTurboApp: constants({
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: "[DEFAULT]" }, options: {} }],
      FIREBASE_RAW_JSON: "{}",
    }),
    NativeRNFBTurboCrashlytics: {
      ...constants({
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        // Without this, an uncaught error would never reach ExceptionsManager.
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      }),
      recordErrorPromise: ({ message }) => void device.crashReports.push(message),
    },
    RNMapsAirModule: {
      getCamera: (tag) => {
        const map = fabric.boxes().find(({ view }) => view.tag === tag);
        if (!map) throw new Error("Cannot get camera position because map view is null");
        return map.view.camera ?? map.props.initialCamera;
      },
    },
    RNGestureHandlerModule: gestureHandler(phone.gestureHandlers),
  };

  const moduleOf = (name, declaration) => {
    if (LEFT_OUT.test(name)) return null;
    // These are React Native's own machinery, which it calls thousands of times.
    if (name.endsWith("Cxx")) return modules[name];
    // Every module answers this, whether its spec says so or not.
    const members = { getConstants: { isMethod: true }, ...declaration.members };
    return bridge.bind({}, name, { members }, { ...constants({}), ...modules[name] });
  };

  Object.assign(js.global, {
    nativeModuleProxy: bridge.registryOf(declared.turbo, moduleOf),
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
