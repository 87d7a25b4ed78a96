import fs from "node:fs";
import path from "node:path";
import { fromRoot } from "../../scripts/setup/run.js";

/** The path of a file in an installed package, whether or not the package exports it. */
export const packageFile = (...parts) => fromRoot("node_modules", ...parts);
export const readPackageFile = (...parts) => fs.readFileSync(packageFile(...parts), "utf8");

const namesIn = (folder) => (fs.existsSync(folder) ? fs.readdirSync(folder) : []);

/** The installed packages that hold `file`, each with that file's JSON. */
export const packagesWith = (file) =>
  namesIn(packageFile())
    .flatMap((name) =>
      name.startsWith("@") ? namesIn(packageFile(name)).map((inner) => `${name}/${inner}`) : [name],
    )
    .filter((name) => fs.existsSync(packageFile(name, file)))
    .map((name) => [name, JSON.parse(readPackageFile(name, file))]);

/** The path and text of each file under a folder whose name fits `pattern`. */
export const sourcesIn = (folder, pattern) =>
  (fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : [])
    .filter((name) => pattern.test(path.basename(name)))
    .map((name) => path.join(folder, name))
    .map((file) => ({ file, text: fs.readFileSync(file, "utf8") }));
