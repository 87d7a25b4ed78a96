import { latestLaunch } from "../createDevice";

const { files } = latestLaunch().device;

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }

  get name() {
    return this.uri.split("/").pop();
  }
}

export class File extends Entry {
  write(bytes) {
    files.set(this.uri, bytes);
  }

  rename(name) {
    const content = files.get(this.uri);
    this.delete();
    this.uri = this.uri.replace(/[^/]+$/, name);
    files.set(this.uri, content);
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  create() {}

  list() {
    return [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}

export const Paths = { document: new Directory("file:///documents") };
