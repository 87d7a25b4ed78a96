import fs from "node:fs";
import { fromRoot } from "../../scripts/setup/run.js";

/** The path of a file in an installed package, whether or not the package exports it. */
export const packageFile = (file) => fromRoot("node_modules", file);
export const readPackageFile = (file) => fs.readFileSync(packageFile(file), "utf8");
