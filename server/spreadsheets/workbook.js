import { formatMegabytes } from "../../domain/uploads.js";
import { runConfined } from "../confined/runConfined.js";
import { UnreadableFileError } from "./UnreadableFileError.js";

const READER = { url: new URL("./workbookCells.js", import.meta.url), name: "readCells" };

const tooLarge = (why) =>
  new UnreadableFileError(`The workbook ${why}. Save the list as CSV.`, { isTooLarge: true });

async function gather(blocks, maxBytes) {
  let bytes = Buffer.alloc(0);
  for await (const block of blocks) {
    bytes = Buffer.concat([bytes, block]);
    if (bytes.length > maxBytes) throw tooLarge(`is over ${formatMegabytes(maxBytes)}`);
  }
  return bytes;
}

/** The sheets of an XLSX workbook, with every cell as text. */
export async function workbookSheets(blocks, maxBytes) {
  const { result, isOverLimit, thrown } = await runConfined({
    ...READER,
    args: [await gather(blocks, maxBytes), maxBytes],
    // Cells can share one text, and so hold more than the file does.
    maxResultBytes: 3 * maxBytes,
  });
  if (isOverLimit) throw tooLarge("is too large to open");
  if (thrown) throw new UnreadableFileError(thrown.message, thrown);
  return result.map(({ name, rows }) => ({
    name,
    topRows: (count) => rows.slice(0, count),
    forEachRow: (visit) => rows.forEach((cells, index) => visit(cells, index)),
  }));
}
