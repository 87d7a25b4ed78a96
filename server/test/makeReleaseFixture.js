// Run once for each release. What it writes is committed, and never changed afterwards.
import path from "node:path";
import { backUp } from "../backup/backUp.js";
import { VERSION } from "../version.js";
import { fillEveryTable, RELEASE_FIXTURES } from "./installation.js";
import { startServer } from "./server.js";

const server = await startServer();
try {
  await fillEveryTable(server);
  await backUp(server, path.join(RELEASE_FIXTURES, VERSION));
} finally {
  await server.close();
}
