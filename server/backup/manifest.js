import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { SQLITE_FILE } from "../db/sqlite.js";
import { OperatorError } from "../OperatorError.js";
import { VERSION } from "../version.js";
import { checksumOf, filesUnder, ifMissing } from "./files.js";

const MANIFEST = "backup.json";
const FORMAT = 1;

const isInMedia = (file) => file.startsWith("media/") && !file.split(/[/\\]/).includes("..");

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  takenAt: z.iso.datetime(),
  database: z.string(),
  media: z.record(z.string().refine(isInMedia), z.string()),
});

/** Lists the files of a finished backup, each with its SHA-256. */
export const writeManifest = async (folder, takenAt) => {
  const media = {};
  for await (const file of filesUnder(path.join(folder, "media"))) {
    media[`media/${file}`] = await checksumOf(path.join(folder, "media", file));
  }
  const database = await checksumOf(path.join(folder, SQLITE_FILE));
  const manifest = { format: FORMAT, version: VERSION, takenAt, database, media };
  await writeFile(path.join(folder, MANIFEST), JSON.stringify(manifest, null, 2), { flush: true });
  return manifest;
};

/** The manifest of a backup whose every file is as it was written. */
export const checkBackup = async (folder) => {
  const damaged = (what) => new OperatorError(`This backup is damaged: ${what}.`);
  const found = await readFile(path.join(folder, MANIFEST), "utf8")
    .then(JSON.parse)
    .catch((error) => {
      if (error instanceof SyntaxError) throw damaged(`${MANIFEST} cannot be read`);
      if (!["ENOENT", "ENOTDIR"].includes(error.code)) throw error;
      throw new OperatorError(`${folder} is not a backup: it has no ${MANIFEST}.`);
    });
  if (found?.format > FORMAT) {
    throw new OperatorError("This backup was written by a newer version. Upgrade to restore it.");
  }
  const { data: manifest } = manifestSchema.safeParse(found);
  if (!manifest) throw damaged(`${MANIFEST} cannot be read`);

  const checksums = { [SQLITE_FILE]: manifest.database, ...manifest.media };
  for (const [file, expected] of Object.entries(checksums)) {
    const actual = await checksumOf(path.join(folder, file)).catch(ifMissing(null));
    if (actual !== expected) throw damaged(`${file} ${actual ? "has changed" : "is missing"}`);
  }
  return manifest;
};
