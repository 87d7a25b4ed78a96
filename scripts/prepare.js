// npm runs this after every install, and before packing, so the package holds the browser build.
import { installedPackages } from "./setup/packages.js";
import { ensureWebBuild } from "./setup/webBuild.js";

installedPackages().save();
await ensureWebBuild();
