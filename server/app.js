import Fastify, { LogController } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import accounts from "./accounts/index.js";
import { registerTokens } from "./accounts/tokens.js";
import alerts from "./alerts/index.js";
import favourites from "./favourites/index.js";
import { errorHandler } from "./http/errorHandler.js";
import { notFound } from "./http/errors.js";
import media from "./media/index.js";
import nearby from "./nearby/index.js";
import priceList from "./priceList/index.js";
import tours from "./tours/index.js";
import viewings from "./viewings/index.js";

/** The whole server, not yet listening. `plugins` go in first, which is how tests add faults. */
export const buildApp = async ({ db, settings, plugins = [] }) => {
  const app = Fastify({
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.decorate("db", db);
  app.decorate("settings", settings);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(errorHandler);
  app.setNotFoundHandler(async () => Promise.reject(notFound("That address")));
  for (const plugin of plugins) await app.register(plugin);
  await registerTokens(app);
  for (const feature of [accounts, favourites, alerts, viewings, nearby, priceList]) {
    app.register(feature, { prefix: "/api" });
  }
  for (const feature of [media, tours]) app.register(feature);
  return app;
};
