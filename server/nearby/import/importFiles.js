import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import { formatNumber } from "../../../domain/formats/money.js";
import { formatMegabytes } from "../../../domain/uploads.js";
import { countOf } from "../../../domain/formats/words.js";
import { OperatorError } from "../../OperatorError.js";
import { UnreadableFileError } from "../../tables/UnreadableFileError.js";
import { replaceLists } from "../placeStore.js";
import { describeSkipped, MAX_PLACES_BYTES, readPlaces } from "./readPlaces.js";

async function readLists(path, { credit, report }) {
  report(`Reading ${path}`);
  try {
    if ((await stat(path)).size > MAX_PLACES_BYTES) {
      throw new UnreadableFileError(`The file is over ${formatMegabytes(MAX_PLACES_BYTES)}.`);
    }
    const { formatName, lists, placeCount, skipped } = await readPlaces(await readFile(path), {
      fileName: basename(path),
      credit,
      onProgress: (rows) => report(`  ${formatNumber(rows)} rows…`),
    });
    report(`  ${formatName}: ${countOf(placeCount, "place")}`);
    for (const line of describeSkipped(skipped)) report(`  ${line}`);
    return lists;
  } catch (error) {
    if (!(error instanceof UnreadableFileError || error.syscall)) throw error;
    const cause = error.code === "ENOENT" ? "There is no such file." : error.message;
    throw new OperatorError(`${path}: ${cause}\nNothing was imported.`);
  }
}

/** Reads every file before it stores any. Files that hold parts of one list make it up together. */
export async function importFiles(db, paths, { credit, replaceAll, report }) {
  const listsById = new Map();
  for (const path of new Set(paths)) {
    for (const list of await readLists(path, { credit, report })) {
      const earlierPlaces = listsById.get(list.id)?.places ?? [];
      listsById.set(list.id, { ...list, places: earlierPlaces.concat(list.places) });
    }
  }
  const lists = [...listsById.values()];
  report("Storing…");
  await replaceLists(db, lists, { removeOthers: replaceAll });
  report(`Imported ${countOf(lists.flatMap((list) => list.places).length, "place")}.`);
}
