import { z } from "zod";
import { id } from "../../domain/schemas/text.js";
import { viewingState } from "../../domain/schemas/viewings.js";
import { assertInScope, requireEditor } from "../accounts/guards.js";
import { updateById } from "../db/queries.js";
import { notFound } from "../http/errors.js";
import { idParams } from "../http/params.js";
import { deleteRequest } from "./deletions.js";
import { countNew, cursorOf, findInboxRow, readInbox } from "./inbox.js";

const tags = ["Viewings"];
const LIMIT_RULE = "The limit must be a whole number from 1 to 500.";

const querystring = z.object({
  state: viewingState.optional(),
  developmentId: id().optional(),
  before: z
    .string()
    .regex(/^[\d:.TZ-]{24}_[\da-f-]{36}$/, "Use the X-Next-Cursor of the page before.")
    .optional(),
  limit: z.coerce
    .number(LIMIT_RULE)
    .int(LIMIT_RULE)
    .min(1, LIMIT_RULE)
    .max(500, LIMIT_RULE)
    .default(100),
});

export default async function inboxRoutes(app) {
  const { db } = app;
  app.addHook("onRequest", requireEditor);

  const findInScope = async ({ params, user }) => {
    const row = await findInboxRow(db, params.id);
    if (!row) throw notFound("That viewing request");
    assertInScope(user, row.developmentId);
    return row;
  };

  app.get(
    "",
    { schema: { summary: "Your developments' requests, newest first", tags, querystring } },
    async ({ query, user }, reply) => {
      if (query.developmentId) assertInScope(user, query.developmentId);
      const rows = await readInbox(db, user, { ...query, limit: query.limit + 1 });
      const page = rows.slice(0, query.limit);
      if (rows.length > page.length) reply.header("x-next-cursor", cursorOf(page.at(-1)));
      return page;
    },
  );

  app.get("/count", { schema: { summary: "How many requests are new", tags } }, ({ user }) =>
    countNew(db, user),
  );

  const body = z.object({ state: viewingState });
  app.patch(
    "/:id",
    {
      schema: { summary: "Mark a request new, contacted or closed", tags, params: idParams, body },
    },
    async (request) => {
      const row = await findInScope(request);
      await updateById(db, "viewingRequests", row.id, request.body);
      return { ...row, ...request.body };
    },
  );

  app.delete(
    "/:id",
    { schema: { summary: "Delete a request", tags, params: idParams } },
    async (request, reply) => {
      await deleteRequest(db, (await findInScope(request)).id);
      return reply.code(204).send();
    },
  );
}
