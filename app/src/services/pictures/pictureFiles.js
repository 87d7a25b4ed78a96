import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Image } from "expo-image";

// Under documents, because the system may empty the cache folder, and expo-image's cache with it.
const folder = () => new Directory(Paths.document, "kept-pictures");

const HEADER_BYTES = 8;

/** The server stores every picture as a WebP, which starts "RIFF", then how many bytes follow. */
const isCutShort = (name, start, size) =>
  name.endsWith(".webp") &&
  (size < HEADER_BYTES ||
    size < HEADER_BYTES + new DataView(start.buffer, start.byteOffset).getUint32(4, true));

const isWhole = (file) => {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return !isCutShort(file.name, handle.readBytes(HEADER_BYTES), handle.size);
  } finally {
    handle.close();
  }
};

/** Pictures by name, each with the URI that shows it. Version 1.0.0's half pictures have none. */
const pictureFiles = {
  list: async () => {
    folder().create({ idempotent: true });
    return new Map(
      folder()
        .list()
        .map((file) => [file.name, isWhole(file) ? file.uri : undefined]),
    );
  },
  write: async (name, response) => {
    const bytes = new Uint8Array(await response.arrayBuffer());
    // On Android, expo/fetch answers a broken connection with the bytes so far, and no error.
    if (isCutShort(name, bytes, bytes.length)) throw new Error("The download was cut short");
    const target = new File(folder(), name);
    if (target.exists) {
      // expo-image caches by URI, and may hold what it drew of the half picture.
      await Image.clearDiskCache();
      target.delete();
    }
    // Renamed once whole, so that a crash cannot leave half a picture under the real name.
    const file = new File(folder(), `${name}.part`);
    file.write(bytes);
    file.rename(name);
    return target.uri;
  },
  remove: async (name) => new File(folder(), name).delete(),
};

export default pictureFiles;
