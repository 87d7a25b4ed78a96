// A browser has no keychain. Its storage is private to our origin, which runs only our scripts.
const createVault = (key) => ({
  read: async () => localStorage.getItem(key),
  write: async (secret) => localStorage.setItem(key, secret),
  erase: async () => localStorage.removeItem(key),
});

export default createVault;
