import { z } from "zod";
import { notFound } from "../../http/errors.js";
import { detailShape, summaryShape, syncShape } from "../shapes.js";

// These answers are compressed ahead of time. Their response schemas only document them.
const route = (schema) => ({ compress: false, schema: { tags: ["Catalogue"], ...schema } });

export default async function buyerRoutes(app) {
  const { catalogue } = app;

  app.get(
    "/developments",
    route({ summary: "The developments on show", response: { 200: z.array(summaryShape) } }),
    async (request, reply) => (await catalogue.current()).listAnswer().bodyFor(request, reply),
  );

  app.get(
    "/developments/:id",
    route({
      summary: "One development, with its plots, house types, media and offers",
      params: z.object({ id: z.string().toLowerCase() }),
      response: { 200: detailShape },
    }),
    async (request, reply) => {
      const answer = (await catalogue.current()).detailAnswer(request.params.id);
      if (!answer) throw notFound("That development");
      return answer.bodyFor(request, reply);
    },
  );

  app.get(
    "/plots",
    route({
      summary: "Every plot, or all that has changed since a cursor",
      querystring: z.object({ since: z.string("Give one cursor.").optional() }),
      response: { 200: syncShape },
    }),
    async (request, reply) => {
      const answer = await (await catalogue.current()).syncAnswer(request.query.since);
      return answer.bodyFor(request, reply);
    },
  );

  app.get(
    "/events",
    {
      ...route({
        summary: "Server-sent events: hello, plots, catalogue, alerts, upcoming and ping",
      }),
      exposeHeadRoute: false,
    },
    async (_request, reply) => {
      const { position } = await catalogue.current();
      catalogue.streams.open(reply, "hello", position);
    },
  );
}
