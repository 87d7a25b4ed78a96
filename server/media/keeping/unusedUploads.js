// An upload is a folder under the media folder, whose name is its id.
import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { deleteById, insertMissing, upsert } from "../../db/queries.js";
import { addressesInUse } from "./addressesInUse.js";
import { isMediaHeld } from "./holds.js";

/** A colleague's open form may still name a file, and an editor may want it back. */
const KEPT_UNUSED_MS = 7 * 24 * 60 * 60 * 1000;
const LONG_AGO = new Date(0).toISOString();

/** Also finds ours within a full address, which an editor may have pasted. */
const uploadIdOf = (url) => /\/media\/([\da-f-]{36})\//.exec(url)?.[1];

const idsInUse = async (db) => new Set((await addressesInUse(db)).map(uploadIdOf));

const listUnused = (db) => db.selectFrom("unusedUploads").selectAll().execute();

/** An upload that a record names again, however briefly, starts its seven days afresh. */
export async function noteUploadsInUse(db) {
  const unused = await listUnused(db);
  if (unused.length === 0) return;
  const inUse = await idsInUse(db);
  for (const { id } of unused) if (inUse.has(id)) await deleteById(db, "unusedUploads", id);
}

async function noteUnused(db, mediaDir) {
  const [inUse, since] = [await idsInUse(db), new Date().toISOString()];
  const ids = (await readdir(mediaDir)).filter((name) => uploadIdOf(`/media/${name}/`));
  const rows = ids.filter((id) => !inUse.has(id)).map((id) => ({ id, since }));
  await insertMissing(db, "unusedUploads", rows);
}

async function deleteOverdue(db, mediaDir) {
  const cutOff = new Date(Date.now() - KEPT_UNUSED_MS).toISOString();
  for (const { id } of (await listUnused(db)).filter(({ since }) => since <= cutOff)) {
    if (await isMediaHeld(mediaDir)) return;
    // The row has gone if a save has named the upload meanwhile, or another instance has it in hand.
    const [{ numDeletedRows }] = await deleteById(db, "unusedUploads", id);
    // Looked at last, since a row can be added at any moment for an upload that is still in use.
    if (numDeletedRows === 0n || (await idsInUse(db)).has(id)) continue;
    await rm(join(mediaDir, id), { recursive: true, force: true });
  }
}

/** Deletes each upload that no record has named for seven days. */
export async function pruneUploads({ db, settings }) {
  // A forgotten DATABASE_URL opens an empty database, to which every upload would look unused.
  if (!(await db.selectFrom("users").select("id").limit(1).executeTakeFirst())) return;
  await noteUploadsInUse(db);
  await noteUnused(db, settings.mediaDir);
  await deleteOverdue(db, settings.mediaDir);
}

/** One that an editor deletes on purpose does not wait seven days, unless a record still names it. */
export async function discardUpload({ db, settings }, url) {
  const id = uploadIdOf(url);
  if (!id) return;
  await upsert(db, "unusedUploads", { id }, { since: LONG_AGO });
  await deleteOverdue(db, settings.mediaDir);
}
