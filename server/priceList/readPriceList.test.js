import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import writeExcelFile from "write-excel-file/node";
import { formatPrice } from "../../domain/formats/money.js";
import { PLOT_STATUS_LABELS, PLOT_STATUSES } from "../../domain/plots/plotStatus.js";
import { UnreadableFileError } from "../spreadsheets/UnreadableFileError.js";
import { readPriceList } from "./readPriceList.js";

const SEEDED = { seed: 7, numRuns: 60 };

const rowsOf = async (content) => (await readPriceList(Buffer.from(content))).rows;
const workbook = (sheets) => writeExcelFile(sheets).toBuffer();

async function editedWorkbook(rows, editSheet) {
  const parts = unzipSync(await workbook(rows));
  const sheet = "xl/worksheets/sheet1.xml";
  return zipSync({ ...parts, [sheet]: strToU8(editSheet(strFromU8(parts[sheet]))) });
}

const asCsv = (encode) => (table, separator, lineEnd) =>
  encode(table.map((cells) => cells.map((cell) => `"${cell}"`).join(separator)).join(lineEnd));

const WAYS_TO_SAVE = [
  asCsv((text) => Buffer.from(text)),
  asCsv((text) => Buffer.from(`\ufeff${text}`)),
  asCsv((text) => Buffer.from(`\ufeff${text}`, "utf16le")),
  asCsv((text) => Buffer.from(text, "latin1")),
  (table) => workbook(table),
];

test("a list reads the same however it was typed and saved", async () => {
  const plot = fc.record({
    priceGbp: fc.integer({ min: 100_000, max: 2_000_000 }),
    status: fc.constantFrom(...PLOT_STATUSES),
    houseTypeName: fc.constantFrom("The Alder", "The Brontë", "Type A, handed"),
  });
  const style = fc.record({
    save: fc.constantFrom(...WAYS_TO_SAVE),
    separator: fc.constantFrom(",", ";", "\t"),
    lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
    price: fc.constantFrom(Number, formatPrice, (gbp) => ` ${formatPrice(gbp)}.00 `),
    above: fc.constantFrom([], [["Plot prices, spring"], [""]]),
    order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  });
  const property = fc.asyncProperty(fc.array(plot, { minLength: 1 }), style, async (plots, as) => {
    const table = [
      ["Plot No.", "HOUSE TYPE", "Price (£)", "Availability"],
      ...plots.map(({ houseTypeName, priceGbp, status }, at) => {
        return [at + 1, houseTypeName, as.price(priceGbp), PLOT_STATUS_LABELS[status]];
      }),
    ].map((cells) => as.order.map((column) => cells[column]));
    assert.deepEqual(
      await rowsOf(await as.save([...as.above, ...table], as.separator, as.lineEnd)),
      plots.map((values, at) => {
        const row = as.above.length + at + 2;
        return { row, plotNumber: String(at + 1), ...values };
      }),
    );
  });
  await fc.assert(property, SEEDED);
});

test("any bytes give rows or a message, never a crash", async () => {
  const start = fc.constantFrom("", "PK\x03\x04", "Plot,Price\n", 'Plot;Status\n"');
  const property = fc.asyncProperty(start, fc.uint8Array(), (head, rest) =>
    rowsOf(Buffer.concat([Buffer.from(head), rest])).then(
      (rows) => rows.length > 0,
      (error) => error instanceof UnreadableFileError,
    ),
  );
  await fc.assert(property, SEEDED);
});

test("phases, repeated headings, totals and footnotes are passed over", async () => {
  const rows = await rowsOf(
    [
      "Plot,Type,Price,Notes",
      "Phase 1,,,selling well",
      "1,Alder,450000",
      "Plot,Type,Price,Notes",
      "Phase 2,From the spring",
      "Total,,450000",
      "Prices may change at any time, so ask us, or call",
    ].join("\n"),
  );
  assert.deepEqual(
    rows.map((row) => row.plotNumber),
    ["1"],
  );
});

test("any number of empty rows may follow the list, but not stand within it", async () => {
  const emptyRows = ",\r\n".repeat(20_000);
  assert.equal((await rowsOf(`Plot,Price\n1,450000\n${emptyRows}`)).length, 1);
  await assert.rejects(rowsOf(`Plot,Price\n${emptyRows}1,450000`), /must end by row 15,000/);
});

test("a cell that could be misread is an error on its row", async () => {
  const causes = {
    "1,available,450,000": /more cells than the heading/,
    "1,available,450.000": /price "450.000" cannot be read/,
    "1,available,$450000": /price "\$450000" cannot be read/,
    "1,available,450": /price "450" is too low/,
    "1,under offer,450000": /status "under offer" is not one of/,
    "1,available,Sold": /price says "Sold" but the status says "available"/,
    "#REF!,available,450000": /plot number is the spreadsheet error "#REF!"/,
    ",available,450000": /plot number is missing/,
  };
  for (const [line, cause] of Object.entries(causes)) {
    const [{ row, error }] = await rowsOf(`Plot,Status,Price\n\n${line}`);
    assert.equal(row, 3);
    assert.match(error, cause);
  }
});

test("a file that could be misread is refused with the cause", async () => {
  const causes = {
    "Name,Cost\nA,1": /needs a "Plot" column/,
    "Plot,Price\n": /no plots under its heading/,
    "Plot,Price (May),Price (June)\n1,2,3": /"Price \(May\)" and "Price \(June\)" mean the same/,
    "Plot,Status,Was price\n1,sold,3": /not clear whether "Was price"/,
    "Plot,Price (£000s)\n1,450": /whole pounds/,
    'Plot,Price\n1,450000\n2,"450000\n3,450000': /Row 3 has a quotation mark/,
    [`Plot,Price\n1${",".repeat(1_000_000)}1`]: /Row 2 .* far too long/,
  };
  for (const [content, cause] of Object.entries(causes))
    await assert.rejects(rowsOf(content), cause);
});

test("a list with two prices for a plot is refused, naming the columns", async () => {
  const causes = {
    "List price,Reduced price": /Row 3 .* £470,000 under "List price" and £430,000 under "Reduced/,
    "Current price,New price": /"Current price" and £430,000 under "New price"/,
    "price,revised_price": /under "revised_price"/,
    "Price,March price": /under "March price"/,
    "Price,Now (£)": /under "Now \(£\)"/,
    "Price,Reduced to": /under "Reduced to"/,
    "Price (was),Now": /not clear whether "Price \(was\)"/,
    "Price (40% share),Full value": /not clear whether "Price \(40% share\)"/,
  };
  for (const [titles, cause] of Object.entries(causes))
    await assert.rejects(rowsOf(`Plot,${titles}\n1,450000,\n2,470000,430000`), cause, titles);
});

test("a column that cannot be today's price is ignored", async () => {
  for (const [title, cell] of [
    ["Was price", "470000"],
    ["Price (old)", "470000"],
    ["PreviousPrice", "470000"],
    ["Agreed price", "425000"],
    ["75% share price", "322500"],
    ["Valuation", "440000"],
    ["Price per sq ft", "412"],
    ["Price reduction", "40000"],
    ["Reduced", "Yes"],
    ["New price", ""],
    ["New price", "430k"],
  ]) {
    const list = await readPriceList(Buffer.from(`Plot,${title},Price (£)\n1,${cell},430000`));
    assert.deepEqual([list.rows[0].priceGbp, list.ignoredColumns], [430_000, [title]]);
  }
});

test("a workbook's formulas and dates read as their author sees them", async () => {
  const march = { value: new Date("2027-03-01T00:00Z"), format: "mmm-yy" };
  const table = [
    ["Plot", "Price", "Completion"],
    [1, 449999.99999999994, march],
    [2, 123],
  ];
  const breakFormula = (xml) =>
    xml.replace(/<c r="B3".*?<\/c>/, '<c r="B3" t="e"><v>#REF!</v></c>');
  const [first, second] = await rowsOf(await editedWorkbook(table, breakFormula));
  assert.deepEqual([first.priceGbp, first.completionNote], [450_000, "March 2027"]);
  assert.match(second.error, /"#REF!" cannot be read/);
});

test("the list may be on any sheet, but only on one", async () => {
  const list = (sheet) => ({
    sheet,
    data: [
      ["Plot", "Price"],
      [1, 450_000],
    ],
  });
  const cover = { sheet: "Cover", data: [["Larkfield Rise"]] };
  assert.equal((await rowsOf(await workbook([cover, list("May")])))[0].priceGbp, 450_000);
  await assert.rejects(rowsOf(await workbook([list("April"), list("May")])), /"April", "May"/);
});

test("a small workbook that would fill the memory is refused", async () => {
  const table = [
    ["Plot", "Price"],
    [1, 450_000],
  ];
  const farCell = '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row></sheetData>';
  const padded = await editedWorkbook(table, (xml) => xml + " ".repeat(6_000_000));
  const sparse = await editedWorkbook(table, (xml) => xml.replace("</sheetData>", farCell));
  await assert.rejects(rowsOf(padded), /over 5 MB once unpacked/);
  await assert.rejects(rowsOf(sparse), /cells far outside the list/);
});
