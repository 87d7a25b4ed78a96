import { Directory, File, Paths } from "expo-file-system";

// Under documents, because the system may empty the cache folder, and expo-image's cache with it.
const folder = () => new Directory(Paths.document, "kept-pictures");

/** Pictures by name, each with the URI that shows it. */
const pictureFiles = {
  list: async () => {
    folder().create({ idempotent: true });
    return new Map(
      folder()
        .list()
        .map((file) => [file.name, file.uri]),
    );
  },
  write: async (name, response) => {
    const bytes = new Uint8Array(await response.arrayBuffer());
    // Renamed once whole, so that a crash cannot leave half a picture under the real name.
    const file = new File(folder(), `${name}.part`);
    file.write(bytes);
    file.rename(name);
    return new File(folder(), name).uri;
  },
  remove: async (name) => new File(folder(), name).delete(),
};

export default pictureFiles;
