import fs from "node:fs";
import { fingerprint } from "../../../scripts/setup/fingerprint.js";
import { SYSTEMS } from "../bundles.js";
import { packageFile } from "../packages.js";
import { readExpoModules } from "./expo.js";
import { readTurboModules } from "./turbo.js";

const KEPT = packageFile(".native-modules.json");
const READERS = ["expo", "turbo"].map((name) => `phone/host/declarations/${name}.js`);

// Reading takes seconds, which every test file would spend again.
const read = () => {
  const kept = fingerprint("node_modules/.native-modules", ["package-lock.json", ...READERS]);
  if (!kept.isCurrent) {
    const of = (os) => [os, { expo: readExpoModules(os), turbo: readTurboModules(os) }];
    fs.writeFileSync(`${KEPT}.${process.pid}`, JSON.stringify(Object.fromEntries(SYSTEMS.map(of))));
    fs.renameSync(`${KEPT}.${process.pid}`, KEPT);
    kept.save();
  }
  return JSON.parse(fs.readFileSync(KEPT, "utf8"));
};

let declarations;

/**
 * The native modules that the installed libraries have on `os`, as `{ expo, turbo }`, each by name.
 * One of a module's `members` is a class with members of its own, a property, or a method:
 * `{ isMethod, isAsync, needsStandIn, parameters: [{ kind, isOptional }] }`.
 */
export const declarationsFor = (os) => (declarations ??= read())[os];
