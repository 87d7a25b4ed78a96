import { PRICE_LIST_FACTS } from "../../domain/catalogue/listingFacts.js";
import { formatNumber, formatPrice, parsePrice } from "../../domain/formats/money.js";
import { mapValues } from "../../domain/mapValues.js";
import { barePlotNumber } from "../../domain/plots/plots.js";
import { PLOT_STATUS_LABELS } from "../../domain/plots/plotStatus.js";
import { LOWEST_PRICE_GBP } from "../../domain/plots/prices.js";
import { MAX_PRICE_LIST_BYTES, MAX_PRICE_LIST_ROWS } from "../../domain/uploads.js";
import { readTable, wordKey } from "../spreadsheets/readTable.js";
import { UnreadableFileError } from "../spreadsheets/UnreadableFileError.js";
import { readHeading } from "./columns.js";

const STATUS_WORDS = new Map([
  ...Object.entries(PLOT_STATUS_LABELS).map(([status, label]) => [wordKey(label), status]),
  ["forsale", "available"],
  ["notreleased", "coming_soon"],
  ["notyetreleased", "coming_soon"],
  ["unreleased", "coming_soon"],
]);

const EMPTY = /^([-–—]*|n\/a)$/i;
const NO_PRICE_YET = /^(tbc|tba|poa)$/;
const PHASE_OR_SENTENCE = /^phase \w+$|^(?!plot|\d)(\S+ ){3}/i;
const SPREADSHEET_ERROR = /^#(N\/A|\S+[!?])$/;
const TOTAL = /^(sub|grand)?totals?$|^average$/;

const shown = (cell) => `"${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}"`;

/** A price column often holds a status in place of the price. */
function readPriceCell(cell) {
  if (!cell) return {};
  const priceGbp = parsePrice(cell);
  if (priceGbp >= LOWEST_PRICE_GBP) return { priceGbp };
  if (priceGbp !== null) {
    return { error: `The price ${shown(cell)} is too low for a home. Write it in full.` };
  }
  if (STATUS_WORDS.has(wordKey(cell))) return { status: STATUS_WORDS.get(wordKey(cell)) };
  if (NO_PRICE_YET.test(wordKey(cell))) return { isPriceWithheld: true };
  return { error: `The price ${shown(cell)} cannot be read. Write whole pounds, as in £450,000.` };
}

function readValues({ price, status: statusCell }) {
  const fromPrice = readPriceCell(price);
  if (!statusCell || fromPrice.error) return fromPrice;
  const status = STATUS_WORDS.get(wordKey(statusCell));
  if (!status) {
    const known = Object.values(PLOT_STATUS_LABELS).join(", ");
    return { error: `The status ${shown(statusCell)} is not one of: ${known}.` };
  }
  if (fromPrice.status && fromPrice.status !== status) {
    return { error: `The price says ${shown(price)} but the status says ${shown(statusCell)}.` };
  }
  return { ...fromPrice, status };
}

/** A cell that is no value of its fact's kind stays as it is, for the plot's schema to refuse. */
export function readFact({ kind, options }, cell) {
  if (kind === "text") return cell;
  if (kind !== "choice") return parsePrice(cell) ?? cell;
  return Object.keys(options).find((value) => wordKey(options[value]) === wordKey(cell)) ?? cell;
}

const readFacts = (line) =>
  Object.fromEntries(
    Object.entries(PRICE_LIST_FACTS)
      .filter(([field]) => line[field])
      .map(([field, fact]) => [field, readFact(fact, line[field])]),
  );

const isValue = (cell) => parsePrice(cell) !== null || STATUS_WORDS.has(wordKey(cell));

/** Totals, phase headings and footnotes. An unquoted footnote spreads over cells at its commas. */
function isRemark(cells, line) {
  const { plotNumber, price, status } = line;
  if (!/\d/.test(plotNumber) && cells.some((cell) => TOTAL.test(wordKey(cell)))) return true;
  if (isValue(price) || isValue(status)) return false;
  return Object.values(line).filter(Boolean).length <= 1 || PHASE_OR_SENTENCE.test(plotNumber);
}

function readRow({ cells, overflows }, columns) {
  const line = mapValues(columns, (at) => (cells[at] ?? "").replace(EMPTY, ""));
  if (isRemark(cells, line)) return null;

  if (SPREADSHEET_ERROR.test(line.plotNumber)) {
    return { error: `The plot number is the spreadsheet error ${shown(line.plotNumber)}.` };
  }
  const plotNumber = barePlotNumber(line.plotNumber);
  if (!plotNumber) return { error: "The plot number is missing." };
  if (overflows) {
    return {
      plotNumber,
      error:
        "The row has more cells than the heading. Give each column a title, and put a price with a comma in quotation marks.",
    };
  }
  return {
    plotNumber,
    houseTypeName: line.houseType || undefined,
    ...readFacts(line),
    ...readValues(line),
  };
}

/** A figure under half the price is something else, such as a saving or a rate for each square foot. */
function checkForSecondPrice({ row, cells }, priceGbp, { titles, columns, rivalsOfPrice }) {
  for (const at of rivalsOfPrice) {
    const otherGbp = parsePrice(cells[at] ?? "");
    if (otherGbp === null || otherGbp === priceGbp || otherGbp < priceGbp / 2) continue;
    throw new UnreadableFileError(
      `Row ${row} has two prices: ${formatPrice(priceGbp)} under ${shown(titles[columns.price])} ` +
        `and ${formatPrice(otherGbp)} under ${shown(titles[at])}. ` +
        'Put the prices that buyers should see in one column, titled "Price", and delete the other.',
    );
  }
}

/**
 * Reads a CSV or XLSX price list into `rows`. Each has its `row` number and `plotNumber`, and then
 * an `error` or whichever of `houseTypeName`, `priceGbp`, `status` and the facts it gives.
 */
export async function readPriceList(bytes) {
  const table = await readTable(bytes, {
    readHeading,
    maxUnpackedBytes: MAX_PRICE_LIST_BYTES,
    lastRow: 3 * MAX_PRICE_LIST_ROWS,
  });
  if (!table) {
    throw new UnreadableFileError(
      'No heading row was found. The list needs a "Plot" column, and a "Price" or "Status" column.',
    );
  }

  const rows = [];
  await table.forEachRow((line) => {
    const values = readRow(line, table.heading.columns);
    if (values?.priceGbp) checkForSecondPrice(line, values.priceGbp, table.heading);
    if (values) rows.push({ row: line.row, ...values });
    if (rows.length > MAX_PRICE_LIST_ROWS) {
      const limit = formatNumber(MAX_PRICE_LIST_ROWS);
      throw new UnreadableFileError(`A price list can have up to ${limit} rows.`, {
        isTooLarge: true,
      });
    }
  });
  if (rows.length === 0) throw new UnreadableFileError("The list has no plots under its heading.");
  return { rows, ignoredColumns: table.heading.ignoredTitles };
}
