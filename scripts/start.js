import { ensurePackages } from "./setup/packages.js";
import { ensureWebBuild } from "./setup/webBuild.js";

await ensurePackages();
await ensureWebBuild();

// In this process, so that stopping `npm start` stops the server cleanly.
process.argv.splice(2, 0, "demo");
await import("../server/cli/main.js");
