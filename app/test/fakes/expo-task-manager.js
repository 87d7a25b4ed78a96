/** By name, for a test to run as the system would. */
export const definedTasks = new Map();

export const defineTask = (name, task) => void definedTasks.set(name, task);
