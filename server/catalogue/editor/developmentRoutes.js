import { z } from "zod";
import {
  deletionSchema,
  developmentChangesSchema,
  developmentSchema,
  salesSuiteSchema,
} from "../../../domain/schemas/catalogue.js";
import { assertInScope } from "../../accounts/guards.js";
import { insertAll, readTogether } from "../../db/queries.js";
import { detailShape, editorDetailShape, editorSummaryShape, salesSuiteShape } from "../shapes.js";
import { findSalesSuite } from "../write/developments.js";
import {
  createDevelopment,
  deleteDevelopment,
  saveSalesSuite,
  updateDevelopment,
} from "../write/index.js";
import { mustFind } from "../write/records.js";
import { assertNotSavedSince, editorRoute, recordRoute } from "./checks.js";
import { listDevelopments, readDevelopment, readPreview } from "./queries.js";
import { readRepeat, repeatableHeaders } from "./repeats.js";

const draftDeletionSchema = deletionSchema.extend({
  expectedVersion: z.coerce.number("expectedVersion must be a number.").optional(),
});

const assertUnchanged = async ({ trx }, id, expected) =>
  assertNotSavedSince(expected, await mustFind(trx, "developments", id), async () => ({
    current: editorDetailShape.parse(await readDevelopment(trx, id)),
  }));

export default async function developmentRoutes(app) {
  const { catalogue, db } = app;
  const read = (id) => readTogether(db, (trx) => readDevelopment(trx, id));

  app.get(
    "/developments",
    editorRoute({
      summary: "The editor's developments",
      response: { 200: z.array(editorSummaryShape) },
    }),
    ({ user }) => listDevelopments(db, user),
  );

  app.post(
    "/developments",
    editorRoute({
      summary: "Start a draft, in its creator's scope",
      body: developmentSchema,
      headers: repeatableHeaders,
      response: { 201: editorDetailShape },
    }),
    async (request, reply) => {
      const { user, body } = request;
      const developmentId = await catalogue.write(user.id, async (change) => {
        const { earlier, fields } = await readRepeat(change, "developments", request);
        if (earlier) {
          assertInScope(user, earlier.id);
          return (await updateDevelopment(change, earlier.id, body)).id;
        }
        const { id } = await createDevelopment(change, fields);
        await insertAll(change.trx, "editorScopes", [{ userId: user.id, developmentId: id }]);
        return id;
      });
      reply.code(201);
      return read(developmentId);
    },
  );

  app.get(
    "/developments/:id",
    recordRoute("developments", {
      summary: "A development with all its parts",
      response: { 200: editorDetailShape },
    }),
    ({ params }) => read(params.id),
  );

  app.get(
    "/developments/:id/preview",
    recordRoute("developments", {
      summary: "A development as buyers would get it, even while it is a draft",
      response: { 200: detailShape },
    }),
    ({ params }) => readTogether(db, (trx) => readPreview(trx, params.id)),
  );

  app.patch(
    "/developments/:id",
    recordRoute("developments", {
      summary: "Change, publish, schedule or archive a development",
      body: developmentChangesSchema,
      response: { 200: editorDetailShape },
    }),
    async ({ user, params: { id }, body: { expectedUpdatedAt, ...fields } }) => {
      await catalogue.write(user.id, async (change) => {
        await assertUnchanged(change, id, { expectedUpdatedAt });
        await updateDevelopment(change, id, fields);
      });
      return read(id);
    },
  );

  app.delete(
    "/developments/:id",
    recordRoute("developments", {
      summary: "Delete a development that was never released, with all its parts",
      querystring: draftDeletionSchema,
      response: { 204: z.null() },
    }),
    async ({ user, params: { id }, query }, reply) => {
      await catalogue.write(user.id, async (change) => {
        await assertUnchanged(change, id, query);
        await deleteDevelopment(change, id);
      });
      return reply.code(204).send();
    },
  );

  app.put(
    "/developments/:id/sales-suite",
    recordRoute("developments", {
      summary: "Set the sales suite",
      body: salesSuiteSchema,
      response: { 200: salesSuiteShape },
    }),
    ({ user, params: { id }, body: { expectedUpdatedAt, ...fields } }) =>
      catalogue.write(user.id, async (change) => {
        const row = await findSalesSuite(change.trx, id);
        if (row) await assertNotSavedSince({ expectedUpdatedAt }, row, () => ({ current: row }));
        return saveSalesSuite(change, id, fields);
      }),
  );
}
