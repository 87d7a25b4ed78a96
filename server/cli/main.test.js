import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { runCommand } from "../test/command.js";

test("every command has its own help, and is in the manual", async () => {
  const manual = await readFile(new URL("../../docs/running.md", import.meta.url), "utf8");
  const { stdout: overview } = await runCommand({ env: {} }, ["--help"]);
  const names = overview.match(/(?<=^ {2})(?!help\b)[a-z][a-z-]+/gm);
  assert.ok(names.includes("restore"));
  for (const name of names) {
    // Help must not need settings that work.
    const { code, stdout } = await runCommand({ env: { PORT: "eighty" } }, [name, "--help"]);
    assert.equal(code, 0);
    assert.match(stdout, new RegExp(`^Usage: new-homes ${name} [^]+DATA_DIR`));
    assert.ok(manual.includes(`\`${name}`), name);
  }
});
