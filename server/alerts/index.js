import { announceOnStream } from "./announce.js";
import routes from "./routes.js";

export default async function alerts(app) {
  app.catalogue.onAdvance(await announceOnStream(app));
  app.register(routes);
}
