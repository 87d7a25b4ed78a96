/** A list of listeners. `subscribe` returns the function that removes one. */
const createSignal = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...values) => [...listeners].forEach((listener) => listener(...values)),
  };
};

export default createSignal;
