import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { reportError } from "../../utils/crashes/crashReports";

// Under documents, because the system may empty the cache folder, and expo-image's cache with it.
const folder = () => new Directory(Paths.document, "kept-pictures");

const HEADER_BYTES = 8;
const MIGRATED_KEY = "pictures:1:areWhole";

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

/** A migration, for the half pictures that version 1.0.0 could store. */
const dropHalfPicturesOnce = async () => {
  if (await AsyncStorage.getItem(MIGRATED_KEY)) return;
  for (const file of folder().list()) {
    if (isWhole(file)) continue;
    file.delete();
    // expo-image caches by URI, and may hold what it drew of the half picture.
    await Image.clearDiskCache();
  }
  await AsyncStorage.setItem(MIGRATED_KEY, "true");
};

/** Pictures by name, each with the URI that shows it. */
const pictureFiles = {
  list: async () => {
    folder().create({ idempotent: true });
    await dropHalfPicturesOnce().catch((error) => reportError(error, "dropping half pictures"));
    return new Map(
      folder()
        .list()
        .map((file) => [file.name, file.uri]),
    );
  },
  write: async (name, response) => {
    const bytes = new Uint8Array(await response.arrayBuffer());
    // On Android, expo/fetch answers a broken connection with the bytes so far, and no error.
    if (isCutShort(name, bytes, bytes.length)) throw new Error("The download was cut short");
    // Renamed once whole, so that a crash cannot leave half a picture under the real name.
    const file = new File(folder(), `${name}.part`);
    file.write(bytes);
    file.rename(name);
    return new File(folder(), name).uri;
  },
  remove: async (name) => new File(folder(), name).delete(),
};

export default pictureFiles;
