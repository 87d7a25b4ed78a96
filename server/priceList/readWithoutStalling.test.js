import assert from "node:assert/strict";
import { createHook } from "node:async_hooks";
import { hash } from "node:crypto";
import { test } from "node:test";
import writeExcelFile from "write-excel-file/node";
import { UnreadableFileError } from "../spreadsheets/UnreadableFileError.js";
import { readPriceList } from "./readPriceList.js";
import { readWithoutStalling } from "./readWithoutStalling.js";

const plots = Array.from({ length: 2000 }, (_, at) => [at + 1, 450_000, hash("sha512", `${at}`)]);
const table = [["Plot", "Price", "Notes"], ...plots];
const asCsv = (rows) => Buffer.from(rows.join("\n"));

test("a large list is read by another process, with the same result", async (t) => {
  const expected = await readPriceList(asCsv(table));
  let started = 0;
  const hook = createHook({ init: (_id, type) => type === "PROCESSWRAP" && started++ }).enable();
  t.after(() => hook.disable());

  for (const bytes of [asCsv(table), await writeExcelFile(table).toBuffer()]) {
    assert.deepEqual(await readWithoutStalling(bytes), expected);
  }
  assert.equal(started, 2);
});

test("a large list that cannot be used is refused with the cause", async () => {
  await assert.rejects(
    readWithoutStalling(asCsv(plots)),
    (error) => error instanceof UnreadableFileError && /No heading row/.test(error.message),
  );
});
