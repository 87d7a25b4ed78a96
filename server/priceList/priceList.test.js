import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { MAX_PRICE_LIST_BYTES, MAX_PRICE_LIST_ROWS } from "../../domain/uploads.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";
import { fileForm } from "../test/builders/uploads.js";

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const houseTypes = ["The Alder", "The Rowan", "The Hazel"].map((name) => ({ name }));

const CLEAN_PLOTS = {
  1: ["available", 450_000],
  2: ["reserved", 455_000],
  12: ["available", 575_000],
  "12A": ["available", 329_995],
  14: ["coming_soon", null],
  15: ["sold", null],
};

async function setUp(t, plots = []) {
  const server = await startServer(t);
  const development = await server.make.development({ houseTypes, plots });
  const editor = await server.make.editor({ developmentIds: [development.id] });
  const path = `/editor/developments/${development.id}`;
  const send = (content, query, as = editor) =>
    as.post(`${path}/price-list${query}`, fileForm(content));
  return {
    server,
    development,
    send,
    preview: async (content) => (await send(content, "")).body,
    apply: (content, cursor) => send(content, `?apply=true${cursor ? `&cursor=${cursor}` : ""}`),
    async stored() {
      const { body } = await editor.get(path);
      return Object.fromEntries(body.plots.map((p) => [p.plotNumber, [p.status, p.priceGbp]]));
    },
  };
}

const byRow = (items, field) => Object.fromEntries(items.map((item) => [item.row, item[field]]));

test("a preview changes nothing, and applying it creates the plots", async (t) => {
  const { preview, apply, stored } = await setUp(t);
  const { changes, cursor, applied, ignoredColumns } = await preview(fixture("clean.csv"));
  assert.deepEqual([changes.length, applied, ignoredColumns], [6, false, ["Bedrooms"]]);
  assert.deepEqual(await stored(), {});

  assert.equal((await apply(fixture("clean.csv"), cursor)).body.applied, true);
  assert.deepEqual(await stored(), CLEAN_PLOTS);
});

test("the same list as Excel saves it changes nothing", async (t) => {
  const { apply, stored } = await setUp(t);
  await apply(fixture("clean.csv"));
  const { changes, warnings, errors, unchangedCount } = (await apply(fixture("from-excel.csv")))
    .body;
  assert.deepEqual([changes, warnings, errors, unchangedCount], [[], [], [], 6]);
  assert.deepEqual(await stored(), CLEAN_PLOTS);
});

test("a list with mistakes names each, and none of it is applied", async (t) => {
  const { apply, stored } = await setUp(t);
  await apply(fixture("clean.csv"));
  const { status, body } = await apply(fixture("with-mistakes.csv"));
  assert.deepEqual([status, body.applied], [400, false]);
  assert.deepEqual(byRow(body.warnings, "message"), {
    2: "Plot 1 drops 90%, from £450,000 to £45,000.",
  });
  assert.deepEqual(byRow(body.errors, "message"), {
    3: 'This development has no house type "The Aldr".',
    5: "Plot 12 is already on row 4.",
    6: 'The price "call us" cannot be read. Write whole pounds, as in £450,000.',
    7: "Plot 15 is sold, and cannot become available.",
  });
  assert.deepEqual(await stored(), CLEAN_PLOTS);
});

test("rows may skip forward, empty cells keep their values, and buyers hear at once", async (t) => {
  const { server, apply, stored } = await setUp(t, [{}, {}, { plotNumber: "003" }, {}]);
  const stream = await openStream(server);
  await apply("Plot,Price,Status\n1,,Sold\nPlot 2,445k,\n3,-,Reserved");
  assert.deepEqual(await stored(), {
    1: ["sold", 450_000],
    2: ["available", 445_000],
    "003": ["reserved", 450_000],
    4: ["available", 450_000],
  });
  assert.equal((await stream.next("plots")).plots.length, 3);
});

test("the preview sets apart what an editor may not have meant", async (t) => {
  const plots = [{ status: "reserved" }, {}, {}, {}, { status: "coming_soon", priceGbp: null }];
  const { preview } = await setUp(t, plots);
  const { warnings } = await preview(
    "Plot,Price,Status\n1,450000,Available\n2,540000,\n3,540001,\n4,TBC,\n5,400000,",
  );
  assert.deepEqual(byRow(warnings, "kind"), {
    2: "frees_reserved",
    4: "big_price_change",
    5: "price_kept",
    6: "status_kept",
  });
});

test("the preview doubts a first price far from its house type's, and a reserved plot's new one", async (t) => {
  const { preview } = await setUp(t, [{ status: "reserved" }, { priceGbp: null }]);
  const rows = ["1,,451000", "2,,45000", "3,Alder,4500000", "4,Alder,460000"];
  const ofNewType = ["5,Rowan,600000", "6,Rowan,61000", "7,Rowan,620000"];
  const { warnings } = await preview(["Plot,Type,Price", ...rows, ...ofNewType].join("\n"));
  assert.deepEqual(byRow(warnings, "kind"), {
    2: "reserved_price_change",
    3: "unusual_first_price",
    4: "unusual_first_price",
    7: "unusual_first_price",
  });
});

test("a row must fit its plot, and a new plot must name a house type of this development", async (t) => {
  const { server, preview } = await setUp(t, [{}, { plotNumber: "07" }, { plotNumber: "007" }]);
  await server.make.development({ houseTypes: [{ name: "The Oak" }] });
  const rows = ["1,Rowan", "2,", "3,The Oak", "7,", `${"9".repeat(21)},Alder`, "007,alder"];
  const { errors } = await preview(`Plot,Type,Price\n${rows.join(",450000\n")},450000`);
  const causes = [
    /is The Alder, not Rowan/,
    /needs a house type/,
    /no house type/,
    /could be/,
    /at most 20/,
  ];
  assert.equal(errors.length, causes.length);
  errors.forEach(({ message }, at) => assert.match(message, causes[at]));
});

test("a morning's preview cannot undo a noon reservation", async (t) => {
  const { server, development, preview, apply, stored } = await setUp(t, [{}, {}, {}]);
  const list = "Plot,Price,Status\n1,450000,Available\n2,440000,Available";
  const morning = await preview(list);
  await server.change.plot(development.plots[0].id, { status: "reserved" });

  const { status, body } = await apply(list, morning.cursor);
  assert.equal(status, 409);
  assert.equal(body.error.current.warnings[0].kind, "frees_reserved");
  assert.deepEqual((await stored())[2], ["available", 450_000]);

  // A plot that the list leaves out is no conflict.
  await server.change.plot(development.plots[2].id, { status: "reserved" });
  assert.equal((await apply(list, body.error.current.cursor)).status, 200);
});

test("a preview does not cover another file, or a plot deleted since", async (t) => {
  const { server, development, preview, apply } = await setUp(t, [{}]);
  const list = "Plot,Type,Price\n1,Alder,440000";
  const { cursor } = await preview(list);
  assert.equal((await apply(list.replace("440", "430"), cursor)).status, 409);
  await server.change.deletePlot(development.plots[0].id);
  assert.equal((await apply(list, cursor)).status, 409);
});

test("a list at the row limit is read, and a file past a limit or of another type is refused", async (t) => {
  const { send, preview } = await setUp(t);
  const listOf = (length) =>
    ["Plot,Type,Price", ...Array.from({ length }, (_, at) => `${at + 1},Alder,450000`)].join("\n");
  assert.equal((await preview(listOf(MAX_PRICE_LIST_ROWS))).changes.length, MAX_PRICE_LIST_ROWS);
  const refusals = [
    [listOf(MAX_PRICE_LIST_ROWS + 1), 413, /5,000 rows/],
    [Buffer.alloc(MAX_PRICE_LIST_BYTES + 1, "x"), 413, /5 MB/],
    ["%PDF-1.7\n", 415, /Save the list as CSV or XLSX/],
    ["Dear all,\nplease find attached", 400, /No heading row/],
  ];
  for (const [content, status, reason] of refusals) {
    const answer = await send(content, "");
    assert.match(answer.body.error.message, reason);
    assert.equal(answer.status, status);
  }
});

test("guests, buyers and another development's editor can neither preview nor apply", async (t) => {
  const { server, send, stored } = await setUp(t);
  const other = await server.make.development();
  const outsiders = [
    [server.guest, 401],
    [await server.make.buyer(), 403],
    [await server.make.editor({ developmentIds: [other.id] }), 403],
  ];
  for (const [person, status] of outsiders) {
    for (const query of ["", "?apply=true"]) {
      assert.equal((await send(fixture("clean.csv"), query, person)).status, status);
    }
  }
  assert.deepEqual(await stored(), {});
});
