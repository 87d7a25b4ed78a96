// Expo's native modules, which the app finds on `globalThis.expo`.
import { randomBytes, randomUUID } from "node:crypto";
import { headerPairs } from "./turboModules.js";

const ABSENT =
  /^(ExpoGo|ExpoUpdates|ExpoObserve|ExpoAppMetrics|NativeModulesProxy|ExpoModulesCoreJSLogger)$/;
const GRANTED = { status: "granted", granted: true, canAskAgain: true, ios: { status: 2 } };

/** Evaluated inside the app's runtime, because the app's classes extend these. */
const baseClasses = () => {
  class EventEmitter {
    addListener(name, listener) {
      ((this._listeners ??= {})[name] ??= new Set()).add(listener);
      return { remove: () => this.removeListener(name, listener) };
    }
    removeListener(name, listener) {
      this._listeners?.[name]?.delete(listener);
    }
    removeAllListeners(name) {
      this._listeners?.[name]?.clear();
    }
    listenerCount(name) {
      return this._listeners?.[name]?.size ?? 0;
    }
    emit(name, ...args) {
      for (const listener of [...(this._listeners?.[name] ?? [])]) listener(...args);
    }
  }
  class SharedObject extends EventEmitter {
    release() {}
  }
  class SharedRef extends SharedObject {}
  class NativeModule extends EventEmitter {}
  return { EventEmitter, SharedObject, SharedRef, NativeModule };
};

/** expo/fetch, which the app uses for the live stream. */
const fetchModule = ({ js, request }, SharedObject) => {
  const responses = new WeakMap();
  const bytesOf = (source) => new js.global.Uint8Array(new Uint8Array(source));

  const stream = async (response) => {
    const tell = (...args) => js.enter("stream", () => response.emit(...args));
    try {
      for await (const chunk of responses.get(response).body) {
        tell("didReceiveResponseData", bytesOf(chunk));
      }
      tell("didComplete");
    } catch (error) {
      tell("didFailWithError", String(error));
    }
  };

  class NativeResponse extends SharedObject {
    get _rawHeaders() {
      return js.copy([...responses.get(this).headers]);
    }
    get status() {
      return responses.get(this).status;
    }
    arrayBuffer() {
      const body = responses.get(this).arrayBuffer();
      return js.adopt(body.then((buffer) => bytesOf(buffer).buffer));
    }
    startStreaming() {
      setImmediate(stream, this);
      return js.resolved(null);
    }
    cancelStreaming() {}
  }

  class NativeRequest extends SharedObject {
    #response;
    #canceller = new AbortController();
    constructor(response) {
      super();
      this.#response = response;
    }
    start(url, { headers }) {
      const sent = request(url, { headers: headerPairs(headers), signal: this.#canceller.signal });
      return js.adopt(sent.then((answer) => void responses.set(this.#response, answer)));
    }
    cancel() {
      this.#canceller.abort();
    }
  }

  return { NativeResponse, NativeRequest };
};

/** A disk that is always empty. */
const fileSystem = (js, SharedObject) => {
  class Entry extends SharedObject {
    constructor(uri) {
      super();
      this._uri = uri;
    }
    get uri() {
      return this._uri;
    }
    get exists() {
      return false;
    }
    listAsRecords() {
      return js.newArray();
    }
    validatePath() {}
    create() {}
    write() {}
    rename() {}
    delete() {}
  }
  return {
    FileSystemFile: class extends Entry {},
    FileSystemDirectory: class extends Entry {},
    FileSystemUploadTask: SharedObject,
    FileSystemDownloadTask: SharedObject,
    documentDirectory: "file:///doc/",
    cacheDirectory: "file:///cache/",
  };
};

/** Gives the modules by name, through which a native event can be sent. */
export const installExpoModules = (phone) => {
  const { js, server, url, keychain, notifications, lenient } = phone;
  const expo = js.evaluate(`(${baseClasses})()`);
  const { SharedObject, NativeModule } = expo;

  const constants = {
    executionEnvironment: "bare",
    manifest: js.copy({
      scheme: "newhomes",
      extra: { serverUrl: server, hasMapsKey: { ios: true, android: true } },
    }),
  };

  const modules = {
    ExpoFetchModule: fetchModule(phone, SharedObject),
    FileSystem: fileSystem(js, SharedObject),
    ExpoSecureStore: {
      getValueWithKeyAsync: (key) => js.resolved(keychain.get(key) ?? null),
      setValueWithKeyAsync: (value, key) => js.resolved(Boolean(keychain.set(key, value))),
      deleteValueWithKeyAsync: (key) => js.resolved(keychain.delete(key)),
    },
    ExpoCrypto: {
      getRandomValues: (array) => {
        array.set(randomBytes(array.length));
        return array;
      },
    },
    ExpoCryptoAES: {
      EncryptionKey: class extends SharedObject {},
      SealedData: class extends SharedObject {},
    },
    ExpoFontLoader: { getLoadedFonts: () => js.copy(["Inter", "ionicons"]) },
    ExpoImage: { Image: SharedObject },
    ExpoVideo: {
      VideoThumbnail: SharedObject,
      VideoPlayer: class extends SharedObject {
        status = "readyToPlay";
        play() {}
        pause() {}
        replace() {}
        replaceAsync() {}
      },
    },
    ExpoLinking: { getLinkingURL: () => url },
    ExpoTaskManager: { EVENT_NAME: "TaskManager.executeTask" },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: () => js.resolved(GRANTED),
      requestPermissionsAsync: () => js.resolved(GRANTED),
    },
    ExpoNotificationPresenter: { getPresentedNotificationsAsync: () => js.resolved([]) },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: (id, content, trigger) => {
        notifications.push({ id, content, trigger });
        return js.resolved(id);
      },
    },
  };

  const made = { ExponentConstants: constants };
  const nothing = (method) => (/Async$/.test(method) ? js.resolved(null) : undefined);
  const moduleNamed = (name) =>
    typeof name !== "string" || ABSENT.test(name)
      ? undefined
      : (made[name] ??= lenient(name, Object.assign(new NativeModule(), modules[name]), nothing));

  js.global.expo = Object.assign(expo, {
    modules: new Proxy({}, { get: (_, name) => moduleNamed(name) }),
    uuidv4: () => randomUUID(),
    // React passes a view only the props that are listed here.
    getViewConfig: () =>
      js.copy({
        validAttributes: { source: true, contentFit: true, colors: true },
        directEventTypes: {
          topLoad: { registrationName: "onLoad" },
          topError: { registrationName: "onError" },
        },
      }),
  });
  return expo.modules;
};
