// Exports an Expo app's release bundles, and keeps them until one of its sources changes.
import { createHash } from "node:crypto";
import fs from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { fromRoot, runNode } from "../../scripts/setup/run.js";

export const SYSTEMS = ["ios", "android"];

const SOURCES = [".", "../domain", "../package-lock.json"];
const NOT_A_SOURCE = /^(\..*|node_modules|dist|ios|android|test|backdrop\.json|.*\.test\.js)$/;

const filesUnder = (file) =>
  fs.statSync(file).isDirectory()
    ? fs
        .readdirSync(file)
        .filter((name) => !NOT_A_SOURCE.test(name))
        .sort()
        .flatMap((name) => filesUnder(path.join(file, name)))
    : [file];

const digestOf = (parts) =>
  parts.reduce((hash, part) => hash.update(part), createHash("sha256")).digest("hex");

const digestOfSources = (project) =>
  digestOf(
    SOURCES.map((source) => path.join(project, source))
      .filter((source) => fs.existsSync(source))
      .flatMap(filesUnder)
      .flatMap((file) => [file, fs.readFileSync(file)]),
  );

const runExport = async (project, systems, output) => {
  const expo = createRequire(path.join(project, "package.json")).resolve("expo/bin/cli");
  const isBuilt = await runNode(
    [
      ...[expo, "export", "--output-dir", output, ...systems.flatMap((os) => ["--platform", os])],
      // Node cannot run Hermes bytecode. Names and maps make stacks and profiles readable.
      ...["--no-bytecode", "--no-minify", "--source-maps"],
    ],
    {
      cwd: project,
      // A release build insists on https. `boot` supplies the address that is really used.
      env: { API_URL: "https://example.com/api", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  if (!isBuilt) throw new Error("Bundling for phones failed; the reason is above.");
  return JSON.parse(fs.readFileSync(path.join(output, "metadata.json"), "utf8")).fileMetadata;
};

/**
 * Gives each system's bundle file, such as `{ ios, android }`, with its source map beside it as
 * `<file>.map`. `project` is the folder of any Expo app: the one that holds its package.json.
 */
export const exportBundles = async ({ project = fromRoot("app"), systems = SYSTEMS } = {}) => {
  const cache = path.join(tmpdir(), "new-homes-bundles", digestOf([project]).slice(0, 16));
  const version = digestOfSources(project).slice(0, 16);
  const fileOf = (os) => path.join(cache, version, `${os}.js`);

  const missing = systems.filter((os) => !fs.existsSync(fileOf(os)));
  if (missing.length > 0) {
    fs.mkdirSync(path.join(cache, version), { recursive: true });
    for (const older of fs.readdirSync(cache).filter((name) => name !== version)) {
      fs.rmSync(path.join(cache, older), { recursive: true, force: true });
    }
    // Test files may export side by side, so a bundle takes its place only once it is whole.
    const output = fs.mkdtempSync(path.join(cache, version, "export-"));
    for (const [os, { bundle }] of Object.entries(await runExport(project, missing, output))) {
      fs.renameSync(path.join(output, `${bundle}.map`), `${fileOf(os)}.map`);
      fs.renameSync(path.join(output, bundle), fileOf(os));
    }
    fs.rmSync(output, { recursive: true });
  }
  return Object.fromEntries(systems.map((os) => [os, fileOf(os)]));
};
