// The native halves of react-native-worklets and Reanimated. A value crosses between runtimes as a
// record, `{kind, ...}`, and each runtime holds only an opaque handle to it.
import { readPackageFile } from "../packages.js";
import { FRAME_MS } from "../runtime.js";

const REANIMATED_FLAGS = JSON.parse(
  readPackageFile("react-native-reanimated/src/featureFlags/staticFlags.json"),
);

const isPrimitive = (value) => Object(value) !== value;

export const createWorklets = ({ js, ui, fabric }) => {
  const records = new WeakMap();

  const asHandle = (object, record) => {
    Object.defineProperty(object, "__serializableRef", { value: true });
    records.set(object, record);
    return object;
  };
  const handleTo = (record, runtime = js) => asHandle(runtime.newObject(), record);
  const plain = (value) => handleTo({ kind: "plain", value });

  const recordOf = (handle) => {
    if (isPrimitive(handle)) return { kind: "plain", value: handle };
    if (!records.has(handle)) throw new Error(`Not serializable: ${Object.keys(handle)}`);
    return records.get(handle);
  };
  const fieldsOf = (object) => Object.entries(object).map(([key, each]) => [key, recordOf(each)]);

  /** Builds a record's value in a runtime. `record.js` and `record.ui` keep what must be unique. */
  const unpack = (record, runtime) => {
    if (record.kind === "plain") return record.value;
    if (record[runtime.name]) return record[runtime.name];
    const { global } = runtime;
    const inner = (each) => unpack(each, runtime);
    const keep = (value) => (record[runtime.name] = value);
    const filledObject = () => {
      const object = runtime.newObject();
      for (const [key, field] of record.fields) object[key] = inner(field);
      return object;
    };

    switch (record.kind) {
      case "object": {
        const object = filledObject();
        if (record.node) fabric.nodes.set(object, record.node);
        return record.isKept ? keep(object) : object;
      }
      case "array": {
        const array = global.Array.from(record.items, inner);
        return record.isKept ? keep(array) : array;
      }
      case "worklet":
      case "initializer":
        return keep(global.__valueUnpacker(filledObject()));
      case "map":
        return new global.Map(record.pairs.map((pair) => pair.map(inner)));
      case "set":
        return new global.Set(record.items.map(inner));
      case "regExp":
        return new global.RegExp(record.source, record.flags);
      case "function": {
        if (runtime === js) return record.callback;
        const remote = global.__remoteFunctionUnpacker(record.callback.name);
        records.set(remote, record);
        return remote;
      }
      case "synchronizable":
        return keep(global.__synchronizableUnpacker(handleTo(record, runtime)));
      case "shareable": {
        const host = global.__shareableHostUnpacker(inner(record.initial), inner(record.decorator));
        return (record.ui = asHandle(host, record));
      }
      default:
        throw new Error(`Unknown record: ${record.kind}`);
    }
  };

  const onUi = (task) =>
    ui.enter("UI runtime", () => {
      const result = task();
      ui.global.__callMicrotasks?.();
      return result;
    });
  const runWorklet = (record) => onUi(() => unpack(record, ui)());
  const toJs = (handle) => (handle === undefined ? handle : unpack(recordOf(handle), js));
  const runSync = (worklet) => toJs(runWorklet(recordOf(worklet)));
  const ownedByJs = (record) => (record.js = handleTo(record));

  const proxy = {
    // The bundle ships the unpackers as strings, in threes: code, location and source map.
    loadUnpackers: (...args) => {
      for (let index = 0; index < args.length; index += 3) {
        ui.evaluate(`(${args[index]}\n)`).call({ __closure: {} });
      }
    },
    createSerializableLEGACY: (value, source) =>
      isPrimitive(value)
        ? plain(value)
        : handleTo({
            kind: value.__workletHash ? "worklet" : "object",
            fields: fieldsOf(value),
            node: fabric.nodes.get(source),
          }),
    createSerializableString: plain,
    createSerializableNumber: plain,
    createSerializableBoolean: plain,
    createSerializableBigInt: plain,
    createSerializableHostObject: plain,
    createSerializableUndefined: () => plain(undefined),
    createSerializableNull: () => plain(null),
    createSerializableError: (_name, message) => plain(new Error(message)),
    createSerializableObject: (object, isKept, source) =>
      handleTo({
        kind: "object",
        fields: fieldsOf(object),
        isKept,
        node: fabric.nodes.get(source),
      }),
    createSerializableArray: (array, isKept) =>
      handleTo({ kind: "array", items: Array.from(array, recordOf), isKept }),
    createSerializableWorklet: (object) => handleTo({ kind: "worklet", fields: fieldsOf(object) }),
    createSerializableInitializer: (object) =>
      handleTo({ kind: "initializer", fields: fieldsOf(object) }),
    createSerializableMap: (keys, values) =>
      handleTo({
        kind: "map",
        pairs: Array.from(keys, (key, index) => [recordOf(key), recordOf(values[index])]),
      }),
    createSerializableSet: (items) => handleTo({ kind: "set", items: Array.from(items, recordOf) }),
    createSerializableRegExp: (source, flags) => handleTo({ kind: "regExp", source, flags }),
    createSerializableNonWorkletFunction: (callback) => handleTo({ kind: "function", callback }),
    createShareable: (_runtimeId, initial, _isSync, decorator) =>
      ownedByJs({ kind: "shareable", initial: recordOf(initial), decorator: recordOf(decorator) }),
    createSynchronizable: (value) => ownedByJs({ kind: "synchronizable", held: recordOf(value) }),
    synchronizableGetDirty: (handle) => unpack(recordOf(handle).held, js),
    synchronizableGetBlocking: (handle) => unpack(recordOf(handle).held, js),
    synchronizableSetBlocking: (handle, value) => void (recordOf(handle).held = recordOf(value)),
    synchronizableLock() {},
    synchronizableUnlock() {},
    scheduleOnUI: (batch) => void setImmediate(() => recordOf(batch).items.forEach(runWorklet)),
    scheduleOnRuntimeWithId: (_id, worklet) => void setImmediate(runWorklet, recordOf(worklet)),
    runOnUISync: runSync,
    runOnRuntimeSyncWithId: (_id, worklet) => runSync(worklet),
    scheduleOnRN: (remote, args) =>
      js.later("scheduleOnRN", () => recordOf(remote).callback(...(args ? toJs(args) : []))),
    handlePromise: (remote, value) =>
      js.later("handlePromise", () => recordOf(remote).callback(toJs(value))),
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag() {},
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
    registerCustomSerializable() {},
  };

  Object.assign(ui.global, {
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: "UI",
    _WORKLET: true,
    __DEV__: false,
    __workletsModuleProxy: proxy,
    _toString: String,
    _log: console.log,
    _createSerializable: (value) =>
      isPrimitive(value) ? plain(value) : handleTo({ kind: "object", fields: fieldsOf(value) }),
    _createSerializableSynchronizable: (handle) => handle,
    __nativeRequestAnimationFrame: (callback) =>
      void setTimeout(() => onUi(() => callback(performance.now())), FRAME_MS),
    _getAnimationTimestamp: () => performance.now(),
    _updateProps: (operations) => {
      for (const { shadowNodeWrapper, updates } of operations) {
        fabric.animate(shadowNodeWrapper, updates);
      }
    },
    _measure: () => null,
    _maybeFlushUIUpdatesQueue() {},
    _dispatchCommand() {},
    _setGestureState() {},
    _notifyAboutProgress() {},
    _notifyAboutEnd() {},
  });
  for (const type of "String Number Boolean Undefined Null HostObject Array Object Worklet".split(
    " ",
  )) {
    ui.global[`_createSerializable${type}`] = proxy[`createSerializable${type}`];
  }

  const listeners = new Map();
  let lastListenerId = 0;
  const reanimated = {
    registerEventHandler: (worklet, eventName, tag) => {
      listeners.set(++lastListenerId, { worklet: recordOf(worklet), eventName, tag });
      return lastListenerId;
    },
    unregisterEventHandler: (id) => listeners.delete(id),
    getStaticFeatureFlag: (name) => REANIMATED_FLAGS[name],
    setDynamicFeatureFlag() {},
    // These only matter to animations that a phone runs without JavaScript.
    configureLayoutAnimationBatch() {},
    setShouldAnimateExitingForTag() {},
    setViewStyle() {},
    markNodeAsRemovable() {},
    unmarkNodeAsRemovable() {},
    unregisterCSSAnimations() {},
    unregisterCSSTransition() {},
    getSettledUpdates: () => js.newArray(),
  };

  /** Delivers a view's event straight to the worklets that listen for it, as gestures are. */
  const emitOnUi = (tag, eventName, fields) => {
    for (const listener of listeners.values()) {
      if (listener.tag !== tag || listener.eventName !== eventName) continue;
      const event = ui.copy({ eventName: `${tag}${eventName}`, ...fields });
      onUi(() => unpack(listener.worklet, ui)(performance.now(), event));
    }
  };

  const installing = (globals) => ({
    installTurboModule: () => Boolean(Object.assign(js.global, globals)),
  });
  const turboModules = {
    WorkletsModule: { ...installing({ __workletsModuleProxy: proxy }), start: () => true },
    ReanimatedModule: installing({
      __reanimatedModuleProxy: reanimated,
      _REANIMATED_IS_REDUCED_MOTION: false,
    }),
  };

  return { turboModules, emitOnUi };
};
