import { createReadStream } from "node:fs";
import { mkdtemp, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { formatNumber } from "../../../domain/formats/money.js";
import { formatMegabytes } from "../../../domain/uploads.js";
import { countOf } from "../../../domain/formats/words.js";
import { OperatorError } from "../../OperatorError.js";
import { UnreadableFileError } from "../../spreadsheets/UnreadableFileError.js";
import { replaceLists } from "../placeStore.js";
import { PlaceSpool } from "./PlaceSpool.js";
import { describeSkipped, MAX_PLACES_BYTES, readPlaces } from "./readPlaces.js";

const IN_LARGE_BLOCKS = { highWaterMark: 8 * 2 ** 20 };

async function readList(path, { credit, report, keep }) {
  report(`Reading ${path}`);
  try {
    if ((await stat(path)).size > MAX_PLACES_BYTES) {
      throw new UnreadableFileError(`The file is over ${formatMegabytes(MAX_PLACES_BYTES)}.`);
    }
    const source = createReadStream(path, IN_LARGE_BLOCKS);
    const { formatName, placeCount, skipped } = await readPlaces(source, {
      fileName: basename(path),
      credit,
      keep,
      onProgress: (rows) => report(`  ${formatNumber(rows)} rows…`),
    });
    report(`  ${formatName}: ${countOf(placeCount, "place")}`);
    for (const line of describeSkipped(skipped)) report(`  ${line}`);
  } catch (error) {
    if (!(error instanceof UnreadableFileError || error.syscall)) throw error;
    const cause = error.code === "ENOENT" ? "There is no such file." : error.message;
    throw new OperatorError(`${path}: ${cause}\nNothing was imported.`);
  }
}

/** Reads every file before it stores any. Files that hold parts of one list make it up together. */
export async function importFiles(db, paths, { credit, replaceAll, report }) {
  const scratch = await mkdtemp(join(tmpdir(), "new-homes-import-"));
  try {
    const spool = new PlaceSpool(join(scratch, "places"));
    for (const path of new Set(paths)) await readList(path, { credit, report, keep: spool.keep });
    report("Storing…");
    await replaceLists(db, spool.lists, spool.batches(), { removeOthers: replaceAll });
    report(`Imported ${countOf(spool.count, "place")}.`);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
