import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { DARTMOOR } from "../../test/builders/places.js";
import { startServer } from "../../test/server.js";

const CLI = fileURLToPath(new URL("../../cli/main.js", import.meta.url));

const listOf = (...names) =>
  ["category,name,lat,lng", ...names.map((name) => `shop,${name},50.571,-3.95`)].join("\n");

async function setUp(t) {
  const server = await startServer(t);
  const { id } = await server.make.development(DARTMOOR);
  const cwd = server.settings.dataDir;
  const get = () => server.guest.get(`/developments/${id}/nearby`);
  return {
    get,
    names: async () => (await get()).body.map((place) => place.name).sort(),
    async importFiles(files, ...options) {
      for (const [name, text] of Object.entries(files)) await writeFile(join(cwd, name), text);
      const args = [CLI, "import-amenities", ...Object.keys(files), ...options];
      return promisify(execFile)(process.execPath, args, { cwd, env: server.env });
    },
  };
}

test("an import reaches a running server, and replaces only its own list", async (t) => {
  const { importFiles, names, get } = await setUp(t);
  const files = { "north.csv": listOf("Baker", "Butcher", ""), "south.csv": listOf("Grocer") };
  const { stdout } = await importFiles(files);
  assert.match(stdout, /1 skipped: no name \(row 4\).*Imported 3 places/s);
  assert.deepEqual(await names(), ["Baker", "Butcher", "Grocer"]);

  await importFiles({ "north.csv": listOf("Baker", "Florist") });
  assert.deepEqual(await names(), ["Baker", "Florist", "Grocer"]);

  await importFiles({ "all.csv": listOf("Chemist") }, "--replace-all", "--credit", "Parish");
  assert.deepEqual(await names(), ["Chemist"]);
  assert.match((await get()).headers.get("x-credits"), /^Parish,/);
});

test("one bad file stops the whole import", async (t) => {
  const { importFiles, names } = await setUp(t);
  await assert.rejects(
    importFiles({ "a.csv": listOf("Baker"), "b.csv": "category,name\nshop,B" }),
    {
      code: 1,
      stderr: /b\.csv: The file has no coordinates.*Nothing was imported/s,
    },
  );
  assert.deepEqual(await names(), []);
});
