// A browser has no keychain. Its storage is private to our origin, which runs only our scripts.
const createVault = (key) => ({
  read: async () => localStorage.getItem(key),
  write: async (secret) => localStorage.setItem(key, secret),
  erase: async () => localStorage.removeItem(key),
  onErasedElsewhere: (listener) =>
    window.addEventListener(
      "storage",
      (event) => event.key === key && !event.newValue && listener(),
    ),
});

export default createVault;
