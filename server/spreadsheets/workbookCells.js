import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import { formatMegabytes } from "../../domain/uploads.js";
import { UnreadableFileError } from "./UnreadableFileError.js";

const MAX_CELLS = 5_000_000;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]{0,99}?\br=["']([A-Z]+)(\d+)["'][^<>]{0,99}(?<!\/)>/g;

const isSheet = (name) => /\bworksheets\/[^/]+\.xml$/.test(name);

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills the whole rectangle up to the furthest cell, however small the file is. */
function cellsSpanned(xml) {
  let [columns, rows] = [0, 0];
  for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
    columns = Math.max(columns, columnNumber(letters));
    rows = Math.max(rows, Number(row));
  }
  return columns * rows;
}

/** Packs the workbook's XML again, once it is known to be of a size that is safe to read. */
function repack(bytes, maxBytes) {
  let [unpackedBytes, cells] = [0, 0];
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes <= maxBytes) return true;
      throw new UnreadableFileError(
        `The workbook holds over ${formatMegabytes(maxBytes)} once unpacked. Save the list as CSV.`,
        { isTooLarge: true },
      );
    },
  });
  for (const name of Object.keys(parts).filter(isSheet)) {
    const xml = strFromU8(parts[name]);
    cells += cellsSpanned(xml);
    // The reader takes a broken formula's #REF! for an empty cell; as text, it gets reported.
    parts[name] = strToU8(xml.replaceAll(' t="e"', ' t="str"'));
  }
  if (cells > MAX_CELLS) {
    throw new UnreadableFileError(
      "The workbook has cells far outside the list. Delete them, or copy the list to a new file.",
      { isTooLarge: true },
    );
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** A spreadsheet turns a typed "March 2027" into the first of that month. */
const dateAsText = (date) =>
  date.toLocaleDateString("en-GB", {
    day: date.getUTCDate() === 1 ? undefined : "numeric",
    month: "long",
    year: "numeric",
    timeZone: "UTC",
  });

function cellAsText(cell) {
  if (cell instanceof Date) return dateAsText(cell);
  // A spreadsheet shows 15 digits, so a formula's 449999.99999999994 is 450000 to its author.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  return String(cell ?? "");
}

/** Each sheet's `name` and `rows`. A small file can still fill the memory, so this is run confined. */
export async function readCells(bytes, maxBytes) {
  try {
    const sheets = await readExcelFile(repack(bytes, maxBytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(cellAsText)),
    }));
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError(
      "The file could not be opened as an Excel workbook. Save it again as XLSX or CSV.",
    );
  }
}
