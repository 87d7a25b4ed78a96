import assert from "node:assert/strict";
import { readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import sharp from "sharp";
import writeExcelFile from "write-excel-file/node";
import { blankPicture } from "../test/builders/pictures.js";
import { fileForm } from "../test/builders/uploads.js";
import { createClient } from "../test/client.js";
import { runCommand, spawnServer } from "../test/command.js";
import { watchMemory } from "../test/mishaps/memory.js";
import { startServer } from "../test/server.js";

const skip = process.platform !== "linux" && "memory is read from Linux's /proc";

/** A tiny file whose decoder holds all 120 megapixels at once, in 960 MB. */
const greedyPicture = async () => {
  const small = sharp({ create: { width: 8, height: 8, channels: 3, background: "white" } });
  const inks = small.toColourspace("cmyk");
  const bytes = await inks.jpeg({ progressive: true, chromaSubsampling: "4:4:4" }).toBuffer();
  const size = bytes.indexOf(Buffer.from([0xff, 0xc2])) + 5;
  bytes.writeUInt16BE(10_000, size);
  bytes.writeUInt16BE(12_000, size + 2);
  return bytes;
};

/** The reader fills a gap between rows with empty ones. */
const greedyWorkbook = async () => {
  const parts = unzipSync(await writeExcelFile([["Plot", "Price"]]).toBuffer());
  const sheet = "xl/worksheets/sheet1.xml";
  const xml = strFromU8(parts[sheet]).replace("</sheetData>", '<row r="99999999"/></sheetData>');
  return zipSync({ ...parts, [sheet]: strToU8(xml) });
};

test("files that would take gigabytes leave the server under 1 GB", { skip }, async (t) => {
  const setup = await startServer(t);
  const server = await spawnServer(setup.env);
  setup.closeFirst(server.stop);
  const { id } = await setup.make.development();
  const editor = createClient(server.apiUrl, (await setup.make.editor()).token);
  const upload = (content) => editor.post("/editor/media", fileForm(content));
  const [picture, workbook] = [await greedyPicture(), await greedyWorkbook()];

  const { result: answers, peakMb } = await watchMemory(server.pid, async () =>
    Promise.all([
      upload(picture),
      upload(picture),
      editor.post(`/editor/developments/${id}/price-list`, fileForm(workbook)),
      upload(await blankPicture()),
    ]),
  );

  t.diagnostic(`peak memory ${peakMb} MB`);
  assert.ok(peakMb < 1000);
  assert.equal(answers.pop().status, 201);
  for (const { status, body } of answers) {
    assert.deepEqual([status, /too large to open/.test(body.error.message)], [413, true]);
  }
  assert.equal((await readdir(setup.settings.mediaDir)).length, 1);
});

test("a list of places need not fit in the heap", async (t) => {
  const server = await startServer(t);
  const file = path.join(server.settings.dataDir, "places.csv");
  const row = `shop,${"St Mary’s Stores ".repeat(11)},51.06,-1.3\n`;
  await writeFile(file, `\ufeffcategory,name,lat,lng\n${row.repeat(80_000)}`);

  const env = { ...server.env, NODE_OPTIONS: "--max-old-space-size=64" };
  const { stdout } = await runCommand({ env }, ["import-amenities", file]);

  assert.match(stdout, /Imported 80,000 places/);
});
