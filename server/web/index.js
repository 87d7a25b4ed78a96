import { existsSync } from "node:fs";
import path from "node:path";
import staticFiles from "@fastify/static";
import { tidyLink } from "../../domain/links.js";
import { errorHandler } from "../http/errorHandler.js";
import { ApiError, notFound } from "../http/errors.js";

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;
// Anything but the server's own paths and files is a link into the app, which routes it itself.
const APP_LINK = /^\/(?!(api|media|tours|assets|_expo)\b|[^/?]*\.\w)/;

const isPage = ({ method, url }) => ["GET", "HEAD"].includes(method) && APP_LINK.test(url);

/** Handles errors, but sends on a link that was refused for what is run into it, such as a "%". */
export const tidyRefusedLinks = (error, request, reply) =>
  error.statusCode < 500 && isPage(request) && tidyLink(request.url) !== request.url
    ? reply.redirect(tidyLink(request.url))
    : errorHandler(error, request, reply);

/** Serves the browser version of the app. */
export default async function webBuild(app) {
  const { webDir } = app.settings;
  app.setErrorHandler(tidyRefusedLinks);

  await app.register(staticFiles, {
    root: webDir,
    // The build writes a .br and a .gz beside each file.
    preCompressed: true,
    index: false,
    dotfiles: "ignore",
    cacheControl: false,
    setHeaders: (response, file) => {
      const isImmutable = HASHED_NAME.test(path.basename(file));
      response.setHeader(
        "cache-control",
        isImmutable ? "public, max-age=31536000, immutable" : "no-cache",
      );
      response.setHeader("vary", "accept-encoding");
    },
  });

  const sendApp = (_request, reply) => {
    if (existsSync(path.join(webDir, "index.html"))) return reply.sendFile("index.html");
    throw new ApiError(404, "not_found", "The browser version is not built. Run: npm run build");
  };

  app.get("/", { schema: { hide: true } }, sendApp);
  app.setNotFoundHandler((request, reply) => {
    if (!isPage(request)) throw notFound("That address");
    return sendApp(request, reply);
  });
}
