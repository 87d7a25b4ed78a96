// AsyncStorage, the keychain and the disk.
const MEGABYTE = 1024 * 1024;
// Android keeps the rows in a capped SQLite file, and reads them through a window of fixed size.
const STORAGE_LIMITS = {
  ios: { row: Infinity, total: Infinity },
  android: { row: 2 * MEGABYTE, total: 6 * MEGABYTE },
};

const bytesIn = (texts) => texts.reduce((sum, text) => sum + Buffer.byteLength(text), 0);

export const asyncStorage = ({ js, os, device: { storage } }) => {
  const limits = STORAGE_LIMITS[os];
  const answering =
    (work) =>
    (...args) => {
      const done = args.pop();
      setImmediate(() => {
        let answer;
        try {
          answer = js.copy([null, work(...args)]);
        } catch ({ message }) {
          answer = js.copy([os === "ios" ? [{ message }] : { message }]);
        }
        js.enter("storage", () => done(...answer));
      });
    };

  const read = (key) => {
    const text = storage.get(key) ?? null;
    if (bytesIn([text ?? ""]) > limits.row) throw new Error("Row too big to fit into CursorWindow");
    return [key, text];
  };
  const write = (pairs) => {
    const after = new Map([...storage, ...pairs]);
    if (bytesIn([...after.values()]) > limits.total) throw new Error("database or disk is full");
    for (const [key, text] of pairs) storage.set(key, text);
  };

  return {
    multiGet: answering((keys) => keys.map(read)),
    multiSet: answering(write),
    multiRemove: answering((keys) => keys.forEach((key) => storage.delete(key))),
    getAllKeys: answering(() => [...storage.keys()]),
  };
};

export const secureStore = ({ device: { keychain } }) => ({
  getValueWithKeyAsync: (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: (value, key) => Boolean(keychain.set(key, value)),
  deleteValueWithKeyAsync: (key) => void keychain.delete(key),
});

const DOCUMENTS = "file:///documents/";
const CACHE = "file:///cache/";

const folderOf = (uri) => uri.replace(/[^/]+\/?$/, "");

export const fileSystem = ({ js, device: { files } }) => {
  for (const folder of [DOCUMENTS, CACHE]) files.set(folder, null);
  const mustExist = (uri) => {
    if (!files.has(uri)) throw new Error(`${uri} does not exist`);
  };
  const mustBeNew = (uri) => {
    if (files.has(uri)) throw new Error(`${uri} already exists`);
  };
  const entryAt = (uri, methodsOf) => {
    const entry = {
      uri,
      get exists() {
        return files.has(entry.uri);
      },
      validatePath() {},
    };
    return Object.assign(entry, methodsOf(entry));
  };

  const FileSystemFile = (_file, uri) =>
    entryAt(uri, (file) => ({
      write: (content) => {
        mustExist(folderOf(file.uri));
        files.set(file.uri, Buffer.from(content));
      },
      open: () => {
        mustExist(file.uri);
        return new js.global.expo.modules.FileSystem.FileSystemFileHandle(files.get(file.uri));
      },
      rename: (name) => {
        const target = folderOf(file.uri) + name;
        mustBeNew(target);
        const bytes = files.get(file.uri);
        file.delete();
        files.set((file.uri = target), bytes);
      },
      delete: () => {
        mustExist(file.uri);
        files.delete(file.uri);
      },
    }));

  const FileSystemFileHandle = (_handle, bytes) => {
    let offset = 0;
    return {
      size: bytes.length,
      readBytes: (count) => js.bytesOf(bytes.subarray(offset, (offset += count))),
      close() {},
    };
  };

  const FileSystemDirectory = (_directory, uri) =>
    entryAt(uri.replace(/\/?$/, "/"), (folder) => ({
      create: ({ idempotent, intermediates } = {}) => {
        if (!idempotent) mustBeNew(folder.uri);
        if (!intermediates) mustExist(folderOf(folder.uri));
        files.set(folder.uri, null);
      },
      listAsRecords: () => {
        mustExist(folder.uri);
        return [...files]
          .filter(([inner]) => folderOf(inner) === folder.uri)
          .map(([inner, bytes]) => ({ uri: inner, isDirectory: bytes === null }));
      },
    }));

  return {
    ...{ FileSystemFile, FileSystemFileHandle, FileSystemDirectory },
    documentDirectory: DOCUMENTS,
    cacheDirectory: CACHE,
  };
};
