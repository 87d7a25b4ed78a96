import { assertNoPlainPublicHttp } from "../../http/connections/tls.js";
import { readSettings } from "../../settings.js";
import { withDatabase } from "../withDatabase.js";

const serve = async (context) => {
  const { runServer } = await import("../runServer.js");
  await runServer(context, (address) => console.log(`New Homes Browser is running at ${address}`));
};

export default function serveCommand(program) {
  program
    .command("serve")
    .description("run the API, the media and the browser version")
    .action(async () => {
      const settings = readSettings();
      await assertNoPlainPublicHttp(settings);
      await withDatabase(serve, settings);
    });
}
