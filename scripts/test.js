// `npm test` runs every suite; `npm test -- server browser` runs those named.
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { exportBundles } from "../phone/host/bundles.js";
import { ensureBrowser } from "./setup/browser.js";
import { ensurePackages } from "./setup/packages.js";
import { fail, fromRoot, runNode } from "./setup/run.js";
import { ensureWebBuild } from "./setup/webBuild.js";

// Node 20's test runner takes no patterns.
const nodeTests = (folders, concurrency = availableParallelism()) => [
  "--test",
  "--test-reporter=spec",
  `--test-concurrency=${concurrency}`,
  ...folders.flatMap((folder) =>
    readdirSync(fromRoot(folder), { recursive: true })
      .filter((name) => name.endsWith(".test.js"))
      .map((name) => path.join(folder, name)),
  ),
];

const SUITES = {
  domain: () => runNode(nodeTests(["domain", "demo", "scripts"])),
  server: () => runNode(nodeTests(["server"])),
  postgres: () => runNode(["server/test/postgres.js", process.execPath, ...nodeTests(["server"])]),
  app: () => runNode([fromRoot("node_modules/jest/bin/jest.js")], { cwd: fromRoot("app") }),
  phone: async () => {
    await exportBundles();
    return runNode(nodeTests(["phone"]));
  },
  browser: async () => {
    await ensureBrowser();
    // Each file keeps a browser and a server busy.
    return runNode(nodeTests(["e2e"], Math.ceil(availableParallelism() / 2)));
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown)
  fail(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(", ")}.`);

await ensurePackages();
await ensureWebBuild();

const failed = [];
for (const name of names) {
  console.log(`\n── ${name} ──`);
  if (!(await SUITES[name]())) failed.push(name);
}
if (failed.length > 0) fail(`\nFailed: ${failed.join(", ")}`);
console.log(`\nPassed: ${names.join(", ")}`);
