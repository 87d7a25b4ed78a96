// Expo's native modules, which the app finds on `globalThis.expo`.
import { randomBytes, randomUUID } from "node:crypto";
import { fetchModule } from "./network.js";
import { notificationModules, taskModules } from "./notifications.js";
import { location } from "./permissions.js";
import { fileSystem, secureStore } from "./storage.js";

const nothing = () => {};

/** Evaluated inside the app's runtime, because the app's classes extend these. */
const baseClasses = () => {
  class EventEmitter {
    _listeners = {};
    addListener(name, listener) {
      (this._listeners[name] ??= new Set()).add(listener);
      return { remove: () => this.removeListener(name, listener) };
    }
    removeListener(name, listener) {
      this._listeners[name]?.delete(listener);
    }
    removeAllListeners(name) {
      this._listeners[name]?.clear();
    }
    listenerCount(name) {
      return this._listeners[name]?.size ?? 0;
    }
    emit(name, ...args) {
      for (const listener of [...(this._listeners[name] ?? [])]) listener(...args);
    }
  }
  class SharedObject extends EventEmitter {
    release() {}
  }
  class SharedRef extends SharedObject {}
  class NativeModule extends EventEmitter {
    constructor(name) {
      super();
      this.__expo_module_name__ = name;
    }
  }
  return { EventEmitter, SharedObject, SharedRef, NativeModule };
};

/** React passes a view only the props and events that are listed here. */
const viewConfigOf = ({ props, events }) => ({
  validAttributes: Object.fromEntries(props.map((name) => [name, true])),
  directEventTypes: Object.fromEntries(
    events.map((name) => [name.replace(/^on/, "top"), { registrationName: name }]),
  ),
});

export const installExpoModules = (phone) => {
  const { js, bridge, declared, server, url, hasCrashlytics } = phone;
  const expo = js.evaluate(`(${baseClasses})()`);

  // expo-constants declares these as one dictionary, which it fills when the app starts.
  const constants = js.copy({
    executionEnvironment: "bare",
    manifest: {
      scheme: "newhomes",
      extra: { serverUrl: server, hasCrashlytics, hasMapsKey: { ios: true, android: true } },
    },
  });

  let heldLink = url;
  const standIns = {
    ...notificationModules(phone),
    ...taskModules(phone),
    ExpoFetchModule: fetchModule(phone),
    FileSystem: fileSystem(phone),
    ExpoSecureStore: secureStore(phone),
    ExpoLocation: location(phone),
    ExpoCrypto: { randomUUID, getRandomValues: (array) => array.set(randomBytes(array.length)) },
    ExpoFontLoader: { getLoadedFonts: () => ["Inter", "ionicons"] },
    ExpoHaptics: { impactAsync: nothing, notificationAsync: nothing, selectionAsync: nothing },
    ExpoImage: { prefetch: () => true, clearDiskCache: () => true },
    ExpoLinking: { getLinkingURL: () => heldLink, clearInitialURL: () => void (heldLink = null) },
    ExpoSplashScreen: {
      ...{ hide: nothing, internalMaybeHideAsync: nothing },
      ...{ preventAutoHideAsync: () => true, internalPreventAutoHideAsync: () => true },
    },
    ExpoVideo: { VideoPlayer: () => ({ status: "readyToPlay", play: nothing, pause: nothing }) },
  };

  const moduleOf = (name, declaration) =>
    name === "ExponentConstants"
      ? constants
      : bridge.bind(new expo.NativeModule(name), name, declaration, standIns[name]);

  js.global.expo = Object.assign(expo, {
    modules: bridge.registryOf(declared.expo, moduleOf),
    uuidv4: () => randomUUID(),
    getViewConfig: (name) => js.copy(declared.expo[name] && viewConfigOf(declared.expo[name].view)),
  });
};
