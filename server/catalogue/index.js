import developmentRoutes from "./editor/developmentRoutes.js";
import partRoutes from "./editor/partRoutes.js";
import { Catalogue } from "./live/Catalogue.js";

export { default as buyerRoutes } from "./read/routes.js";

/** Gives every feature `app.catalogue`, running for as long as the server does. */
export const attachCatalogue = (app) => {
  const catalogue = new Catalogue(app);
  app.decorate("catalogue", catalogue);
  app.addHook("onReady", () => catalogue.start());
  // A turn later the port has closed, so a phone that is quick to reconnect is not taken in again.
  app.addHook("preClose", async () => void setImmediate(() => catalogue.streams.close()));
  app.addHook("onClose", () => catalogue.stop());
};

export async function editorRoutes(app) {
  app.register(developmentRoutes, { prefix: "/editor" });
  app.register(partRoutes, { prefix: "/editor" });
}
