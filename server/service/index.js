import { z } from "zod";
import { ApiError } from "../http/errors.js";

const route = (summary, shape) => ({
  schema: { tags: ["Service"], summary, ...(shape && { response: { 200: z.object(shape) } }) },
});

export default async function serviceRoutes(app) {
  const { isSample, smtpUrl, supportContact } = app.settings;

  app.get("/health", route("200 while the server can answer", { status: z.literal("ok") }), () =>
    app.catalogue.current().then(
      () => ({ status: "ok" }),
      () => Promise.reject(new ApiError(503, "unavailable", "The database cannot be reached.")),
    ),
  );

  app.get(
    "/about",
    route("What the app should say about this server", {
      isSample: z.boolean(),
      canResetByEmail: z.boolean(),
      supportContact: z.string().nullable(),
    }),
    async () => ({ isSample, canResetByEmail: Boolean(smtpUrl), supportContact }),
  );

  app.get("/openapi.json", route("This API, as OpenAPI"), async () => app.swagger());
}
