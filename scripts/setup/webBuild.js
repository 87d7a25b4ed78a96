import { readdirSync, statSync } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { fingerprint } from "./fingerprint.js";
import { fromRoot, runExpo, runNode } from "./run.js";
import { step } from "./step.js";

const SOURCE_FOLDERS = ["app/src", "app/public", "app/assets", "app/config", "domain"];
const NOT_A_SOURCE = /\.test\.js$|backdrop\.json$/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg|ico)$/;

const filesIn = (folder, recursive = true) =>
  readdirSync(fromRoot(folder), { recursive })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(fromRoot(file)).isFile());

const sources = () =>
  [
    "package-lock.json",
    "scripts/mapBackdrop.js",
    "scripts/setup/webBuild.js",
    ...filesIn("app", false),
    ...SOURCE_FOLDERS.flatMap((folder) => filesIn(folder)),
  ].filter((file) => !NOT_A_SOURCE.test(file));

/** The server sends these copies as they are, so no visitor waits for compression. */
const precompress = async (file) => {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
};

/** Tells the service worker what to keep. Buyers never download the Editor tab. */
const listOfflineFiles = async () => {
  const worker = fromRoot("app/dist/service-worker.js");
  const urls = filesIn("app/dist")
    .map((file) => file.replaceAll(path.sep, "/").replace("app/dist", ""))
    .filter((url) => /\.(js|css|html|ttf|woff2)$/.test(url) && !/Editor|service-worker/.test(url));
  const source = await readFile(worker, "utf8");
  await writeFile(worker, source.replace("FILES = []", `FILES = ${JSON.stringify(urls)}`));
};

const compressBuild = async () => {
  await listOfflineFiles();
  const files = filesIn("app/dist").filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => precompress(fromRoot(file))));
  return true;
};

export const ensureWebBuild = async () => {
  const build = fingerprint("app/dist/.built", sources());
  if (build.isCurrent) return;
  await rm(fromRoot("app/dist"), { recursive: true, force: true });
  await step("Drawing the map", (quietly) => runNode(["scripts/mapBackdrop.js"], quietly));
  await step("Building the browser version", (quietly) =>
    runExpo(["export", "--platform", "web"], {}, quietly),
  );
  await step("Compressing it", compressBuild);
  build.save();
};
