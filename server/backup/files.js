import { createHash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { mkdir, open, readdir } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

/** For `.catch`: gives `fallback` where a file or folder is not there. */
export const ifMissing = (fallback) => (error) =>
  error.code === "ENOENT" ? fallback : Promise.reject(error);

/** The path of each file under `folder`, from there and with forward slashes. */
export async function* filesUnder(folder) {
  for (const entry of await readdir(folder, { withFileTypes: true }).catch(ifMissing([]))) {
    if (entry.isFile()) yield entry.name;
    if (!entry.isDirectory()) continue;
    for await (const file of filesUnder(path.join(folder, entry.name)))
      yield `${entry.name}/${file}`;
  }
}

export const checksumOf = async (file) => {
  const hash = createHash("sha256");
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest("hex");
};

/** Resolves once the copy is on the disk. It does not take on a read-only source's permissions. */
export const copyToDisk = async (from, to) => {
  await mkdir(path.dirname(to), { recursive: true });
  const source = await open(from);
  await pipeline(source.createReadStream(), createWriteStream(to, { flush: true }));
};
