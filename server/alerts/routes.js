import { z } from "zod";
import {
  alertCursorSchema,
  alertPreferencesSchema,
  pushTokenSchema,
} from "../../domain/schemas/alerts.js";
import { requireUser, underSamePassword } from "../accounts/guards.js";
import { readCursor } from "../catalogue/cursor.js";
import { recordRoute } from "../catalogue/editor/checks.js";
import { ApiError } from "../http/errors.js";
import { findDevices, moveCursors, registerDevice, removeDevice } from "./devices.js";
import { allowCode, readEmailChoice } from "./email/subscriptions.js";
import { gather } from "./gather.js";
import { createInbox } from "./inbox.js";
import { readOutcome } from "./outcome.js";
import { readAlertPreferences, saveAlertPreferences } from "./preferences.js";
import { readReach } from "./reach.js";

// Node accepts one connection in each turn of its loop, so gathering takes longer than a turn.
const LOOK_UP_WAIT_MS = 10;
const ACKNOWLEDGEMENT_WAIT_MS = 100;
const tags = ["Alerts"];

const unknownDevice = () =>
  new ApiError(401, "unknown_device", "Send a registered push token in X-Push-Token.");

const tokenOf = (request) => request.headers["x-push-token"] ?? "";

export default async function alertRoutes(app) {
  const { db } = app;
  const readInbox = createInbox(app);
  const findDevice = gather(LOOK_UP_WAIT_MS, (tokens) => findDevices(db, tokens));
  const moveCursor = gather(ACKNOWLEDGEMENT_WAIT_MS, (moves) => moveCursors(db, moves));
  const deviceOf = async (request) =>
    (await findDevice(tokenOf(request))) ?? Promise.reject(unknownDevice());

  app.get("/alert-preferences", {
    onRequest: requireUser,
    schema: { summary: "Read the buyer's alert choices", tags },
    handler: ({ user }) => readAlertPreferences(db, user.id),
  });

  app.put("/alert-preferences", {
    onRequest: requireUser,
    schema: { summary: "Save them, and add a device", tags, body: alertPreferencesSchema },
    handler: async ({ user, body }) => {
      const before = body.byEmail && (await readEmailChoice(db, user.id));
      if (before && !before.byEmail && !before.isEmailConfirmed) await allowCode(app, user);
      return underSamePassword(db, user, (trx) => saveAlertPreferences(trx, user.id, body));
    },
  });

  app.get("/alerts", {
    schema: { summary: "List what the device in X-Push-Token has not acknowledged", tags },
    handler: async (request) => readInbox(await deviceOf(request)),
  });

  app.get("/alerts/:id/outcome", {
    schema: {
      summary: "Say what became of a timed release, for the device in X-Push-Token",
      tags,
      params: z.object({ id: z.string().regex(/^[\w-]+$/, "Send the id of a reminder.") }),
    },
    handler: async (request) => {
      await deviceOf(request);
      return readOutcome(app, request.params.id);
    },
  });

  app.get("/editor/developments/:id/reach", {
    ...recordRoute("developments", {
      summary: "How many people its release, or a release of its plots, would alert",
      response: { 200: z.object({ newDevelopment: z.int(), plotsReleased: z.int() }) },
    }),
    handler: ({ params }) => readReach(db, params.id),
  });

  app.post("/alerts/ack", {
    // Thousands of devices acknowledge each release, and the log would gain a line for every one.
    logLevel: "warn",
    schema: {
      summary: "Acknowledge the alerts up to a cursor, for the device in X-Push-Token",
      tags,
      body: z.object({ cursor: alertCursorSchema }),
    },
    handler: async (request, reply) => {
      const device = await deviceOf(request);
      const version = readCursor(request.body.cursor, device);
      // A cursor from before a restore may lie ahead of alerts that the device has never seen.
      if (version !== null) {
        await moveCursor({ tokenHash: device.tokenHash, version });
      }
      return reply.code(204).send();
    },
  });

  app.put("/alerts/device", {
    onRequest: requireUser,
    schema: {
      summary: "Add a device without changing the buyer's choices",
      tags,
      body: z.object({ pushToken: pushTokenSchema, lastCursor: alertCursorSchema.nullish() }),
    },
    handler: async ({ user, body }, reply) => {
      await underSamePassword(db, user, (trx) =>
        registerDevice(trx, user.id, body.pushToken, body.lastCursor),
      );
      return reply.code(204).send();
    },
  });

  app.delete("/alerts/device", {
    schema: { summary: "Forget the device in X-Push-Token", tags },
    handler: async (request, reply) => {
      await removeDevice(db, tokenOf(request));
      return reply.code(204).send();
    },
  });
}
