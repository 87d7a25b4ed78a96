// npm runs this after every install, and before packing, so the package holds the browser build.
import { installedPackages } from "./setup/packages.js";
import { ensureWebBuild } from "./setup/webBuild.js";

installedPackages().save();
// `npm start` and the like go on to build it themselves, where the steps can be seen.
if (!process.env.NEW_HOMES_INSTALL_ONLY) await ensureWebBuild();
