import { Readable } from "node:stream";
import { fileTypeFromBuffer } from "file-type";
import { formatNumber } from "../../domain/formats/money.js";
import { csvSheets } from "./csv.js";
import { peek } from "./peek.js";
import { UnreadableFileError } from "./UnreadableFileError.js";
import { workbookSheets } from "./workbook.js";

/** Room for a letterhead above the heading. */
const ROWS_SEARCHED = 50;

/** Letters and digits only, so that "Plot No." and "plot_no" are the same word. */
export const wordKey = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

/** Drops the invisible characters and odd spaces that come with pasted text. */
const tidy = (cell) =>
  cell
    .replace(/[\u200b\ufeff\0]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize();

async function sheetsOf(source, maxUnpackedBytes) {
  const { first, all: blocks } = await peek(Readable.from(source));
  // Text has no signature, but UTF-16's byte-order mark passes for that of an MPEG audio frame.
  const { ext } = (await fileTypeFromBuffer(first)) ?? {};
  if (ext === undefined || ext === "mp1") return csvSheets(blocks);
  if (["xlsx", "xlsm", "zip"].includes(ext)) return workbookSheets(blocks, maxUnpackedBytes);
  const what = ext === "cfb" ? "an old or password-protected Office file" : `a .${ext} file`;
  throw new UnreadableFileError(`This is ${what}. Save the list as CSV or XLSX.`, {
    isWrongType: true,
  });
}

function findHeading(sheet, readHeading) {
  for (const [index, row] of sheet.topRows(ROWS_SEARCHED).entries()) {
    const titles = row.map(tidy);
    const heading = readHeading(titles);
    if (heading) return [{ sheet, index, titles, heading }];
  }
  return [];
}

/**
 * Finds the table in a CSV file or a workbook, given as bytes or a stream: under the first row for
 * which `readHeading(titles)` returns something. Resolves to null if there is none.
 *
 * `forEachRow(visit)`, called once, visits each row that holds anything, bar repeats of the
 * heading. `row` is the number that a spreadsheet shows, and `overflows` marks a row with cells
 * beyond the heading's last.
 */
export async function readTable(source, { readHeading, maxUnpackedBytes, lastRow }) {
  const sheets = await sheetsOf(source, maxUnpackedBytes);
  const found = sheets.flatMap((sheet) => findHeading(sheet, readHeading));
  if (found.length === 0) return null;

  const [{ sheet, index: headingIndex, titles, heading }] = found;
  if (found.length > 1 && sheet.name) {
    const names = found.map((table) => `"${table.sheet.name}"`).join(", ");
    throw new UnreadableFileError(
      `More than one sheet holds a list: ${names}. Save the right one as a file of its own.`,
    );
  }

  const forEachRow = async (visit) =>
    sheet.forEachRow((rawCells, index) => {
      if (index >= lastRow) {
        const message = `The list must end by row ${formatNumber(lastRow)}, counting empty rows.`;
        throw new UnreadableFileError(message, { isTooLarge: true });
      }
      if (index <= headingIndex || !rawCells.some(Boolean)) return;
      const cells = rawCells.map(tidy);
      if (!cells.some(Boolean) || titles.every((title, at) => title === (cells[at] ?? ""))) return;
      visit({ row: index + 1, cells, overflows: cells.slice(titles.length).some(Boolean) });
    });
  return { heading, forEachRow };
}
