import { latestLaunch } from "../createDevice";
import { upload } from "./upload";

export { UploadType } from "./upload";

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
  get exists() {
    return files.has(this.uri);
  }

  open() {
    const bytes = files.get(this.uri);
    return {
      size: bytes.length,
      readBytes: (count) => Uint8Array.from(bytes.subarray(0, count)),
      close: () => {},
    };
  }

  write(bytes) {
    files.set(this.uri, bytes);
  }

  upload(url, options) {
    return upload({ name: this.name, content: files.get(this.uri) }, url, options);
  }

  rename(name) {
    const content = files.get(this.uri);
    const uri = this.uri.replace(/[^/]+$/, name);
    if (files.has(uri)) throw new Error(`${uri} already exists`);
    this.delete();
    this.uri = uri;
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

export const FileMode = { ReadOnly: "r" };

export const Paths = { document: new Directory("file:///documents") };
