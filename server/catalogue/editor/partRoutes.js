import { z } from "zod";
import * as inputs from "../../../domain/schemas/catalogue.js";
import { conflict } from "../../http/errors.js";
import { discardUpload } from "../../media/keeping/unusedUploads.js";
import {
  editorPlotShape,
  historyShape,
  houseTypeShape,
  mediaShape,
  offerShape,
  releaseShape,
} from "../shapes.js";
import * as writes from "../write/index.js";
import { mustFind } from "../write/records.js";
import { loadParts } from "../read/parts.js";
import { assertNotSavedSince, recordRoute } from "./checks.js";
import {
  readHouseType,
  readMedia,
  readOffer,
  readPlot,
  readPlotHistory,
  readRelease,
} from "./queries.js";
import { findRivalMove, readRepeat, repeatableHeaders, saveKeyOf } from "./repeats.js";

// The things that a development has many of are added, changed and deleted in the same way.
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
    shape: editorPlotShape,
    // Its number already rules out a second copy, and a deleted plot's id must never return.
    isRepeatable: false,
    read: readPlot,
    create: writes.createPlot,
    update: writes.updatePlot,
    remove: writes.deletePlot,
    findClashes: findRivalMove,
  },
  {
    name: "a release of coming-soon plots",
    path: "releases",
    table: "releases",
    schemas: { create: inputs.releaseSchema, update: inputs.releaseChangesSchema },
    shape: releaseShape,
    read: readRelease,
    create: writes.createRelease,
    repeat: writes.repeatRelease,
    update: writes.updateRelease,
    remove: writes.cancelRelease,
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
  const { read, create, update, remove, findClashes, afterRemoval } = actions;
  const { repeat = (change, earlier, body) => update(change, earlier.id, body) } = actions;
  const { catalogue } = app;

  const assertUnchanged = async (change, request, expected) => {
    const row = await mustFind(change.trx, table, request.params.id);
    await assertNotSavedSince(expected, row, async () => ({
      current: shape.parse(await read(change.trx, row.id)),
      fields: await findClashes?.(change, row, request),
    }));
  };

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
          ? repeat(change, earlier, body)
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
      headers: repeatableHeaders,
      response: { 200: shape },
    }),
    (request) =>
      catalogue.write(request.user.id, async (change) => {
        const { id } = request.params;
        const { expectedUpdatedAt, ...fields } = request.body;
        await assertUnchanged(change, request, { expectedUpdatedAt });
        await update(change, id, fields, { saveKey: saveKeyOf(request) });
        return read(change.trx, id);
      }),
  );

  app.delete(
    `/${path}/:id`,
    recordRoute(table, {
      summary: `Delete ${name}`,
      querystring: inputs.deletionSchema,
      response: { 204: z.null() },
    }),
    async (request, reply) => {
      const removed = await catalogue.write(request.user.id, async (change) => {
        await assertUnchanged(change, request, request.query);
        return remove(change, request.params.id);
      });
      await afterRemoval?.(app, removed);
      return reply.code(204).send();
    },
  );
};

export default async function partRoutes(app) {
  for (const part of PARTS) addRoutes(app, part);

  app.post(
    "/offers/:id/end",
    recordRoute("offers", { summary: "End a running offer now", response: { 200: offerShape } }),
    ({ user, params: { id } }) =>
      app.catalogue.write(user.id, async (change) => {
        await writes.endOffer(change, id);
        return readOffer(change.trx, id);
      }),
  );

  app.put(
    "/media/:id/place",
    recordRoute("media", {
      summary: "Put a picture, video or tour before another, or last",
      body: inputs.mediaPlaceSchema,
      response: { 200: z.array(mediaShape) },
    }),
    ({ user, params, body }) =>
      app.catalogue.write(user.id, async (change) => {
        const { developmentId } = await writes.placeMedia(change, params.id, body.beforeId);
        return (await loadParts(change.trx, [developmentId])).get(developmentId).media;
      }),
  );

  app.get(
    "/plots/:id/history",
    recordRoute("plots", {
      summary: "Who changed a plot's price or status and when, newest first",
      response: { 200: z.array(historyShape) },
    }),
    ({ params }) => readPlotHistory(app.db, params.id),
  );
}
