import { z } from "zod";
import { watchWritability } from "../db/writability.js";
import { ApiError } from "../http/errors.js";

const route = (summary, shape) => ({
  schema: { tags: ["Service"], summary, ...(shape && { response: { 200: z.object(shape) } }) },
});

export default async function aboutRoutes(app) {
  const { isSample, supportContact } = app.settings;
  const findRefusal = watchWritability(app.db);

  app.get(
    "/health",
    route("200 while the database answers and takes writes", { status: z.literal("ok") }),
    async () => {
      await app.catalogue
        .current()
        .catch(() =>
          Promise.reject(new ApiError(503, "unavailable", "The database cannot be reached.")),
        );
      const refusal = await findRefusal();
      if (refusal) throw refusal;
      return { status: "ok" };
    },
  );

  app.get(
    "/about",
    route("What the app should say about this server", {
      isSample: z.boolean(),
      canResetByEmail: z.boolean(),
      canAlertByEmail: z.boolean(),
      printsMail: z.boolean(),
      supportContact: z.string().nullable(),
    }),
    async () => ({
      isSample,
      canResetByEmail: Boolean(app.mailer),
      canAlertByEmail: Boolean(app.outbox),
      printsMail: Boolean(app.mailer?.isPrinting),
      supportContact,
    }),
  );

  app.get("/openapi.json", route("This API, as OpenAPI"), async () => app.swagger());
}
