import { mkdir, mkdtemp, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import { openDatabase } from "../db/index.js";
import { readTogether } from "../db/queries.js";
import { addressesInUse } from "../media/keeping/addressesInUse.js";
import { holdingMedia, isHold } from "../media/keeping/holds.js";
import { OperatorError } from "../OperatorError.js";
import { copyToDisk, filesUnder, ifMissing } from "./files.js";
import { writeManifest } from "./manifest.js";
import { findMissingMedia } from "./missingMedia.js";
import { copyTables, holdsData, listTables } from "./tables.js";

const assertUsable = async (folder, { mediaDir }) => {
  if (`${folder}${path.sep}`.startsWith(`${mediaDir}${path.sep}`)) {
    throw new OperatorError("Anyone can read the media folder. Keep backups somewhere else.");
  }
  const present = await stat(folder).catch(ifMissing(null));
  const isTaken = present && (!present.isDirectory() || (await readdir(folder)).length > 0);
  if (isTaken) throw new OperatorError(`${folder} already exists. Give a new name.`);
};

/** Resolves to the media addresses that the copy names. */
const copyDatabase = async (db, folder) => {
  const copy = await openDatabase({ dataDir: folder });
  try {
    const tables = await listTables(copy);
    // A forgotten setting opens a new, empty database, whose backup would look like a success.
    if (!(await holdsData(db, tables))) {
      throw new OperatorError("There is nothing to back up. Check DATA_DIR and DATABASE_URL.");
    }
    await readTogether(db, (from) =>
      copy.transaction().execute((to) => copyTables(tables, { from, to })),
    );
    return await addressesInUse(copy);
  } finally {
    await copy.destroy();
  }
};

// After the database: a file is whole before any record can name it, and is never changed.
const copyMedia = async (mediaDir, folder) => {
  for await (const file of filesUnder(mediaDir)) {
    if (isHold(file)) continue;
    // An upload that fails takes its files away again.
    await copyToDisk(path.join(mediaDir, file), path.join(folder, "media", file)).catch(
      ifMissing(),
    );
  }
};

/**
 * Copies the database, as SQLite, and the media to `folder`, which appears only when whole. Resolves
 * to its `manifest`, and the files that records name but which were `missing`.
 */
export const backUp = async ({ db, settings }, folder) => {
  await assertUsable(folder, settings);
  await mkdir(path.dirname(folder), { recursive: true });
  const unfinished = await mkdtemp(`${folder}.unfinished-`);
  try {
    const takenAt = new Date().toISOString();
    const addresses = await holdingMedia(settings.mediaDir, async () => {
      const named = await copyDatabase(db, unfinished);
      await copyMedia(settings.mediaDir, unfinished);
      return named;
    });
    const manifest = await writeManifest(unfinished, takenAt);
    await rename(unfinished, folder);
    return { manifest, missing: findMissingMedia(addresses, manifest) };
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
};
