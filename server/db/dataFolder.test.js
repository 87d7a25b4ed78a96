import assert from "node:assert/strict";
import { chmod, cp, readdir, stat } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { spawnServer } from "../test/command.js";
import { temporaryFolder } from "../test/folders.js";
import { RELEASE_FIXTURES } from "../test/installation.js";

const openToOthers = async (dataDir) => {
  const server = await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: "" });
  try {
    const names = await readdir(dataDir);
    assert.ok(names.includes("media") && names.includes("new-homes.sqlite-wal"));
    const stats = await Promise.all(names.map((name) => stat(path.join(dataDir, name))));
    return names.filter((_name, index) => stats[index].mode & 0o077);
  } finally {
    await server.stop();
  }
};

test("only its owner can read what a new installation keeps", async (t) => {
  assert.deepEqual(await openToOthers(await temporaryFolder(t)), []);
});

test("the data that 1.0.1 left open to all is closed at the next start", async (t) => {
  const dataDir = await temporaryFolder(t);
  for (const name of ["new-homes.sqlite", "media"]) {
    const entry = path.join(dataDir, name);
    await cp(path.join(RELEASE_FIXTURES, "1.0.1", name), entry, { recursive: true });
    await chmod(entry, 0o755);
  }
  assert.deepEqual(await openToOthers(dataDir), []);
});
