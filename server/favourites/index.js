import { z } from "zod";
import {
  favouriteSchema,
  mergeSchema,
  savedValuesSchema,
} from "../../domain/schemas/favourites.js";
import { id } from "../../domain/schemas/text.js";
import { requireUser } from "../accounts/guards.js";
import { notFound } from "../http/errors.js";
import * as queries from "./queries.js";

const params = z.object({ plotId: id() });
const headers = z.looseObject({
  "idempotency-key": id().optional().describe("A change sent again under one key is made once."),
});

const route = (schema) => ({ onRequest: requireUser, schema: { tags: ["Favourites"], ...schema } });

export default async function favourites(app) {
  const { db } = app;

  const change = (request, work) =>
    queries.changeOnce(db, request.user.id, request.headers["idempotency-key"], work);

  app.get("/favourites", route({ summary: "Your favourites, newest first" }), ({ user }) =>
    queries.listFavourites(db, user.id),
  );

  app.put(
    "/favourites/:plotId",
    route({ summary: "Save a plot", params, headers, body: favouriteSchema }),
    async (request, reply) => {
      const { user, params, body } = request;
      await change(request, (trx) => queries.saveFavourite(trx, user.id, { ...body, ...params }));
      // A repeated save finds nothing if the favourite has been removed since.
      return (await queries.findFavourite(db, user.id, params.plotId)) ?? reply.code(204).send();
    },
  );

  app.patch(
    "/favourites/:plotId",
    route({ summary: "Clear a favourite’s badge", params, headers, body: savedValuesSchema }),
    async (request) => {
      const { user, params, body } = request;
      await change(request, (trx) => queries.markSeen(trx, user.id, params.plotId, body));
      const favourite = await queries.findFavourite(db, user.id, params.plotId);
      if (!favourite) throw notFound("That favourite");
      return favourite;
    },
  );

  app.delete(
    "/favourites/:plotId",
    route({ summary: "Remove a favourite", params, headers }),
    async (request, reply) => {
      const { user, params } = request;
      await change(request, (trx) => queries.removeFavourite(trx, user.id, params.plotId));
      return reply.code(204).send();
    },
  );

  app.post(
    "/favourites/merge",
    route({ summary: "Add a guest’s favourites to the account", headers, body: mergeSchema }),
    async (request) => {
      const { user, body } = request;
      await change(request, (trx) => queries.mergeFavourites(trx, user.id, body.favourites));
      return queries.listFavourites(db, user.id);
    },
  );
}
