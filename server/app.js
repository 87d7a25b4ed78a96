import compress from "@fastify/compress";
import swagger from "@fastify/swagger";
import Fastify, { LogController } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import accounts from "./accounts/index.js";
import { registerTokens } from "./accounts/tokens.js";
import alerts from "./alerts/index.js";
import { attachCatalogue, buyerRoutes, editorRoutes } from "./catalogue/index.js";
import { logSlowCommits } from "./db/slowCommits.js";
import favourites from "./favourites/index.js";
import housekeeping from "./housekeeping/index.js";
import { allowEmptyJsonBodies } from "./http/emptyBodies.js";
import { errorHandler } from "./http/errorHandler.js";
import { trustedProxies, warnOfUnnamedClients } from "./http/connections/proxies.js";
import { addSecurityHeaders } from "./http/securityHeaders.js";
import { closeConnectionsOnShutdown } from "./http/connections/shutdown.js";
import { cutOffSlowBodies, SILENCE_LIMIT_MS } from "./http/connections/slowClients.js";
import { readCertificate } from "./http/connections/tls.js";
import { attachMail } from "./mail/index.js";
import media from "./media/index.js";
import nearby from "./nearby/index.js";
import priceList from "./priceList/index.js";
import aboutRoutes from "./about/index.js";
import { OPEN_API } from "./about/openApi.js";
import tours from "./tours/index.js";
import viewings from "./viewings/index.js";
import appLinks from "./web/appLinks.js";
import webBuild, { tidyRefusedLinks } from "./web/index.js";

const API_FEATURES = [
  aboutRoutes,
  editorRoutes,
  accounts,
  favourites,
  alerts,
  viewings,
  nearby,
  priceList,
];

// The route's pattern is logged and not its address, so nothing personal reaches the log.
const logWrite = async ({ method, routeOptions, user, log }, { statusCode, elapsedTime }) => {
  if (method === "GET" || method === "HEAD") return;
  const ms = Math.round(elapsedTime);
  log.info({ method, route: routeOptions.url, userId: user?.id, statusCode, ms }, "request");
};

/** All but the catalogue's reads, which carry their own headers and are compressed ahead of time. */
const features = async (app) => {
  app.addHook("onRequest", addSecurityHeaders);
  app.addHook("onResponse", logWrite);
  warnOfUnnamedClients(app);
  app.register(
    async (api) => {
      await api.register(compress, { globalDecompression: false });
      // Names, phone numbers and drafts must not linger in a shared computer's cache.
      api.addHook("onRequest", async (_request, reply) => {
        reply.header("cache-control", "no-store");
      });
      for (const feature of API_FEATURES) api.register(feature);
    },
    { prefix: "/api" },
  );
  for (const feature of [media, tours, appLinks, webBuild]) app.register(feature);
};

/** The whole server, not yet listening. `plugins` go in first, which is how tests add faults. */
export const buildApp = async ({ db, settings, plugins = [] }) => {
  const app = Fastify({
    https: settings.tls && (await readCertificate(settings.tls)),
    trustProxy: trustedProxies(settings.trustProxy),
    connectionTimeout: SILENCE_LIMIT_MS,
    logger: { level: settings.logLevel, stream: process.stdout },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: tidyRefusedLinks,
    // Loading a large catalogue, or waiting for a busy database, is no reason not to start.
    pluginTimeout: 0,
  });
  app.decorate("db", db);
  app.decorate("settings", settings);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(errorHandler);
  allowEmptyJsonBodies(app);
  for (const plugin of plugins) await app.register(plugin);
  await app.register(swagger, OPEN_API);
  logSlowCommits(db, app.log);
  attachCatalogue(app);
  attachMail(app);
  await registerTokens(app);
  cutOffSlowBodies(app);
  closeConnectionsOnShutdown(app);
  app.register(buyerRoutes, { prefix: "/api" });
  app.register(features);
  app.register(housekeeping);
  return app;
};
