// Holds a stand-in to what its library declares. The app can reach nothing else.

// Libraries read constants that only one system has. Anything else that is asked for is a method.
const isMethodName = (key) =>
  typeof key === "string" && /^[a-z]/.test(key) && key !== "forceTouchAvailable";

const faultInArguments = (parameters, args) => {
  if (args.length > parameters.length) return `takes ${parameters.length} arguments at most`;
  const isWrong = ({ kind, isOptional }, index) =>
    args[index] == null ? !isOptional : Boolean(kind) && typeof args[index] !== kind;
  const index = parameters.findIndex(isWrong);
  return index < 0 ? null : `cannot take ${JSON.stringify(args[index])} as argument ${index + 1}`;
};

export const createBridge = ({ os, js, device, calls, report }) => {
  /** Reported here, since the app might catch the error and carry on. */
  const refuse = (message) => {
    report("native call", message);
    throw new Error(message);
  };

  const methodOf = (module, method, { isAsync, needsStandIn, parameters }, standInOf) => {
    const name = `${module}.${method}`;
    const call = (standIn, args) => {
      calls.push({ module, method, args });
      const fault = parameters && faultInArguments(parameters, args);
      if (fault) refuse(`On ${os}, ${name} ${fault}.`);
      if (device.failing.has(name)) throw new Error(`${name} failed.`);
      if (!standIn[method] && needsStandIn) refuse(`${name} has no stand-in in phone/host/native.`);
      return standIn[method]?.(...args);
    };
    return function (...args) {
      const standIn = standInOf(this);
      if (isAsync) return js.adopt(new Promise((resolve) => resolve(call(standIn, args))));
      return js.own(call(standIn, args));
    };
  };

  /** `makeStandIn(instance, ...args)` gives the members of one instance. */
  const classOf = (name, { members }, makeStandIn = () => ({})) => {
    const standIns = new WeakMap();
    class Shared extends js.global.expo.SharedObject {
      constructor(...args) {
        super();
        standIns.set(this, makeStandIn(this, ...args));
      }
    }
    define(Shared.prototype, name, members, (instance) => standIns.get(instance));
    return Shared;
  };

  const descriptorOf = (module, key, member, standInOf) => {
    if (member.members) return { writable: true, value: classOf(key, member, standInOf()[key]) };
    if (member.isMethod) return { writable: true, value: methodOf(module, key, member, standInOf) };
    return {
      get() {
        return js.own(standInOf(this)[key]);
      },
      set(value) {
        standInOf(this)[key] = value;
      },
    };
  };

  const define = (target, module, members, standInOf) => {
    for (const [key, member] of Object.entries(members)) {
      const descriptor = descriptorOf(module, key, member, standInOf);
      Object.defineProperty(target, key, { ...descriptor, enumerable: true, configurable: true });
    }
  };

  /** Gives `target` the declared `members`. Asking it for any other method fails the run. */
  const bind = (target, module, { members }, standIn = {}) => {
    define(target, module, members, () => standIn);
    return new Proxy(target, {
      get: (_, key) => {
        if (!(key in target) && isMethodName(key)) {
          report("native call", `On ${os}, ${module} has no ${key}.`);
        }
        return target[key];
      },
    });
  };

  /** What the app finds modules on. `make(name)` runs once for each that is declared. */
  const registryOf = (declared, make) => {
    const made = {};
    const get = (_, name) =>
      Object.hasOwn(declared, name) ? (made[name] ??= make(name, declared[name])) : undefined;
    return new Proxy({}, { get });
  };

  return { bind, registryOf };
};
