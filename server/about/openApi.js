import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { requireEditor, requireUser } from "../accounts/guards.js";
import { VERSION } from "../version.js";

const isGuarded = (route) =>
  route.url.startsWith("/api/editor") ||
  [route.onRequest].flat().some((hook) => hook === requireUser || hook === requireEditor);

const transform = (document) => {
  const { schema, url } = jsonSchemaTransform(document);
  const security = isGuarded(document.route) ? [{ token: [] }] : [];
  return { url, schema: { security, hide: !url.startsWith("/api/"), ...schema } };
};

export const OPEN_API = {
  openapi: {
    openapi: "3.1.0",
    info: {
      title: "New Homes Browser",
      version: VERSION,
      description: 'Every failure is `{"error": {"code", "message", "fields"?}}`.',
    },
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer", bearerFormat: "JWT" } },
    },
  },
  transform,
};
