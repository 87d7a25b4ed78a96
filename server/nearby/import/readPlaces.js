import { formatNumber } from "../../../domain/formats/money.js";
import { readTable, wordKey } from "../../spreadsheets/readTable.js";
import { UnreadableFileError } from "../../spreadsheets/UnreadableFileError.js";
import { FORMATS } from "./formats.js";
import { readPosition } from "./position.js";

export const MAX_PLACES_BYTES = 300 * 2 ** 20;
/** A workbook is read whole, at many times its unpacked size. A CSV file is not. */
const MAX_WORKBOOK_BYTES = 25 * 2 ** 20;
const LONGEST_NAME = 200;
const LAST_ROW = 2_000_000;
const PROGRESS_EVERY_ROWS = 25_000;

const POSITION_TITLES = {
  lat: ["lat", "latitude", "lat_wgs"],
  lng: ["lng", "lon", "long", "longitude", "long_wgs"],
  easting: ["easting", "bng_e"],
  northing: ["northing", "bng_n"],
};

function readHeading(titles) {
  const keys = titles.map(wordKey);
  const known = new Map();
  const indexOf = (title) =>
    known.get(title) ?? known.set(title, keys.indexOf(wordKey(title))).get(title);

  const format = FORMATS.find(({ needs }) => needs.every((title) => indexOf(title) >= 0));
  if (!format) return null;

  const titleOf = (field) => POSITION_TITLES[field].find((title) => indexOf(title) >= 0);
  const position = Object.keys(POSITION_TITLES).map((field) => [field, titleOf(field)]);
  if (!(titleOf("lat") && titleOf("lng")) && !(titleOf("easting") && titleOf("northing"))) {
    const hint = format.positionHint ?? "Add lat and lng columns, or Easting and Northing.";
    throw new UnreadableFileError(`The file has no coordinates. ${hint}`);
  }
  return { format, indexOf, position };
}

function readPlace(cell, { format, position }) {
  const { leftOut, category, kind = null, name } = format.read(cell);
  if (leftOut) return { leftOut };
  if (!name) return { fault: "no name" };
  if (name.length > LONGEST_NAME) return { fault: `a name of over ${LONGEST_NAME} characters` };
  const texts = position.map(([field, title]) => [field, title ? cell(title) : ""]);
  return { category, kind, name, ...readPosition(Object.fromEntries(texts)) };
}

/** "4 not open (rows 7, 9, 12, …)", one line for each reason. */
export const describeSkipped = (skipped) =>
  [...skipped].map(([reason, rows]) => {
    const examples = rows.slice(0, 3).join(", ") + (rows.length > 3 ? ", …" : "");
    return `${formatNumber(rows.length)} skipped: ${reason} (${rows.length === 1 ? "row" : "rows"} ${examples})`;
  });

/**
 * Reads a file of places in any known format, and calls `keep({id, credit}, place)` for each with
 * its list. Resolves to the format's name, the `placeCount`, and the `skipped` row numbers by reason.
 */
export async function readPlaces(source, { fileName, credit = null, keep, onProgress }) {
  const table = await readTable(source, {
    readHeading,
    maxUnpackedBytes: MAX_WORKBOOK_BYTES,
    lastRow: LAST_ROW,
  });
  if (!table) {
    throw new UnreadableFileError(
      "No heading row was found. Expected the columns category, name, lat and lng, or a download " +
        "from Get Information About Schools, NaPTAN or Geolytix Retail Points.",
    );
  }

  const { format, indexOf } = table.heading;
  const skipped = new Map();
  let [placeCount, faultCount] = [0, 0];
  const takeRow = ({ row, cells, overflows }) => {
    if (row % PROGRESS_EVERY_ROWS === 0) onProgress?.(row);
    const cell = (title) => cells[indexOf(title)] ?? "";
    const place = overflows
      ? { fault: "more cells than headings" }
      : readPlace(cell, table.heading);
    const reason = place.fault ?? place.leftOut;
    if (reason) {
      if (place.fault) faultCount += 1;
      if (!skipped.has(reason)) skipped.set(reason, []);
      skipped.get(reason).push(row);
      return;
    }
    placeCount += 1;
    keep(format.source(cell, { fileName, credit }), place);
  };
  await table.forEachRow(takeRow);

  // A garbled file must not replace a good list with the few rows that survived.
  if (placeCount === 0 || faultCount > placeCount) {
    const verdict = placeCount ? "Most rows cannot be read." : "The file holds no usable places.";
    throw new UnreadableFileError([verdict, ...describeSkipped(skipped)].join("\n  "));
  }
  return { formatName: format.name, placeCount, skipped };
}
