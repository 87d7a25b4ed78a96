import { announceOnStream, announceUpcoming } from "./announce.js";
import alertsByEmail from "./email/index.js";
import { recordAlerts } from "./record.js";
import routes from "./routes.js";

export default async function alerts(app) {
  app.catalogue.onWrite(recordAlerts);
  app.catalogue.onAdvance(await announceOnStream(app));
  app.catalogue.onAdvance(await announceUpcoming(app));
  app.register(routes);
  app.register(alertsByEmail);
}
