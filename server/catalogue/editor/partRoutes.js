import { z } from "zod";
import * as inputs from "../../../domain/schemas/catalogue.js";
import { conflict } from "../../http/errors.js";
import { discardUpload } from "../../media/discardUpload.js";
import { historyShape, houseTypeShape, mediaShape, offerShape, plotShape } from "../shapes.js";
import * as writes from "../write/index.js";
import { mustFind } from "../write/records.js";
import { assertNotSavedSince, recordRoute } from "./checks.js";
import { readHouseType, readMedia, readOffer, readPlot, readPlotHistory } from "./queries.js";
import { readRepeat, repeatableHeaders } from "./repeats.js";

// The four things that a development has many of are added, changed and deleted in the same way.
const PARTS = [
  {
    name: "a house type",
    path: "house-types",
    table: "houseTypes",
    schemas: { create: inputs.houseTypeSchema, update: inputs.houseTypeChangesSchema },
    shape: houseTypeShape,
    read: readHouseType,
    create: writes.createHouseType,
    update: writes.updateHouseType,
    remove: writes.deleteHouseType,
  },
  {
    name: "a plot",
    path: "plots",
    table: "plots",
    schemas: { create: inputs.plotSchema, update: inputs.plotChangesSchema },
    shape: plotShape,
    // Its number already rules out a second copy, and a deleted plot's id must never return.
    isRepeatable: false,
    read: readPlot,
    create: writes.createPlot,
    update: writes.updatePlot,
    remove: writes.deletePlot,
  },
  {
    name: "an offer",
    path: "offers",
    table: "offers",
    schemas: { create: inputs.offerSchema, update: inputs.offerChangesSchema },
    shape: offerShape,
    read: readOffer,
    create: writes.createOffer,
    update: writes.updateOffer,
    remove: writes.deleteOffer,
  },
  {
    name: "a picture, video or tour",
    path: "media",
    table: "media",
    schemas: { create: inputs.mediaSchema, update: inputs.mediaChangesSchema },
    shape: mediaShape,
    read: readMedia,
    create: writes.createMedia,
    update: writes.updateMedia,
    remove: writes.deleteMedia,
    afterRemoval: (app, { url }) => discardUpload(app, url),
  },
];

const addRoutes = (app, { name, path, table, schemas, shape, isRepeatable = true, ...actions }) => {
  const { read, create, update, remove, afterRemoval } = actions;
  const { catalogue } = app;

  app.post(
    `/developments/:id/${path}`,
    recordRoute("developments", {
      summary: `Add ${name}`,
      body: schemas.create,
      ...(isRepeatable && { headers: repeatableHeaders }),
      response: { 201: shape },
    }),
    (request, reply) =>
      catalogue.write(request.user.id, async (change) => {
        const { params, body } = request;
        const { earlier, fields = body } = isRepeatable
          ? await readRepeat(change, table, request)
          : {};
        if (earlier && earlier.developmentId !== params.id) throw conflict("That key is in use.");
        const { id } = await (earlier
          ? update(change, earlier.id, body)
          : create(change, params.id, fields));
        reply.code(201);
        return read(change.trx, id);
      }),
  );

  app.patch(
    `/${path}/:id`,
    recordRoute(table, {
      summary: `Change ${name}`,
      body: schemas.update,
      response: { 200: shape },
    }),
    ({ user, params: { id }, body: { expectedUpdatedAt, ...fields } }) =>
      catalogue.write(user.id, async (change) => {
        const row = await mustFind(change.trx, table, id);
        await assertNotSavedSince(expectedUpdatedAt, row, async () =>
          shape.parse(await read(change.trx, id)),
        );
        await update(change, id, fields);
        return read(change.trx, id);
      }),
  );

  app.delete(
    `/${path}/:id`,
    recordRoute(table, { summary: `Delete ${name}`, response: { 204: z.null() } }),
    async ({ user, params }, reply) => {
      const removed = await catalogue.write(user.id, (change) => remove(change, params.id));
      await afterRemoval?.(app, removed);
      return reply.code(204).send();
    },
  );
};

export default async function partRoutes(app) {
  for (const part of PARTS) addRoutes(app, part);

  app.get(
    "/plots/:id/history",
    recordRoute("plots", {
      summary: "Who changed a plot's price or status and when, newest first",
      response: { 200: z.array(historyShape) },
    }),
    ({ params }) => readPlotHistory(app.db, params.id),
  );
}
