const KEY = "session-token.v1";

// A browser has no keychain. Its storage is private to our origin, which runs only our scripts.
const tokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};

export default tokenVault;
