import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";

const stepThatExitsWith = (code) => {
  const command = `console.log("#".repeat(500_000)); console.error("a warning"); process.exitCode = ${code}`;
  const script = `
    import { runNode } from "./run.js";
    import { step } from "./step.js";
    await step("Building", (quietly) => runNode(["-e", ${JSON.stringify(command)}], quietly));`;
  return spawnSync(process.execPath, ["--input-type=module", "-e", script], {
    cwd: import.meta.dirname,
    encoding: "utf8",
  });
};

test("a step that succeeds shows its progress, and nothing that its command printed", () => {
  const { status, stdout, stderr } = stepThatExitsWith(0);
  assert.match(stdout, /^Building…\n(Building… \d+ s\n)*Building… done after \d+ s\n$/);
  assert.deepEqual({ status, stderr }, { status: 0, stderr: "" });
});

test("a step that fails shows all that its command printed, and stops", () => {
  const { status, stderr } = stepThatExitsWith(3);
  assert.equal(stderr.match(/#/g).length, 500_000);
  assert.match(stderr, /a warning\n[^]*Building failed\.\n$/);
  assert.equal(status, 1);
});
