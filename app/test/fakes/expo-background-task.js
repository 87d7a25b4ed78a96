import { definedTasks } from "./expo-task-manager";

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

/** Each registered task's options, by name. */
export const registeredTasks = new Map();

export const registerTaskAsync = async (name, options) => {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  // The library leaves a registered task as it is, with its first options.
  if (!registeredTasks.has(name)) registeredTasks.set(name, options);
};

export const unregisterTaskAsync = async (name) => void registeredTasks.delete(name);

/** Wakes the app as the system does, and resolves to each task's result. */
export const runRegisteredTasks = () =>
  Promise.all([...registeredTasks.keys()].map((name) => definedTasks.get(name)()));
