import { latestLaunch } from "../createDevice";
import { upload } from "./upload";

export { UploadType } from "./upload";

const { files } = latestLaunch().device;

// An empty folder does not outlast its launch, so the app can never count on finding one.
const madeFolders = new Set(["file:///documents"]);
const urisIn = (folder) => [...files.keys()].filter((uri) => uri.startsWith(`${folder}/`));
const hasFolder = (folder) => madeFolders.has(folder) || urisIn(folder).length > 0;

const demand = (isSo, complaint) => {
  if (!isSo) throw new Error(complaint);
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }

  get name() {
    return this.uri.split("/").pop();
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }

  open() {
    demand(this.exists, `${this.uri} does not exist`);
    const bytes = files.get(this.uri);
    return {
      size: bytes.length,
      readBytes: (count) => Uint8Array.from(bytes.subarray(0, count)),
      close: () => {},
    };
  }

  write(bytes) {
    demand(hasFolder(this.uri.replace(/\/[^/]+$/, "")), `${this.uri} has no folder`);
    files.set(this.uri, bytes);
  }

  upload(url, options) {
    return upload({ name: this.name, content: files.get(this.uri) }, url, options);
  }

  rename(name) {
    const content = files.get(this.uri);
    const uri = this.uri.replace(/[^/]+$/, name);
    demand(!files.has(uri), `${uri} already exists`);
    this.delete();
    this.uri = uri;
    files.set(this.uri, content);
  }

  delete() {
    demand(files.delete(this.uri), `${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    demand(idempotent || !hasFolder(this.uri), `${this.uri} already exists`);
    madeFolders.add(this.uri);
  }

  list() {
    demand(hasFolder(this.uri), `${this.uri} does not exist`);
    return urisIn(this.uri).map((uri) => new File(uri));
  }
}

export const FileMode = { ReadOnly: "r" };

export const Paths = { document: new Directory("file:///documents") };
