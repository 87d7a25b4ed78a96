import { confirmEmailSchema } from "../../../domain/schemas/alerts.js";
import { requireUser, underSamePassword } from "../../accounts/guards.js";
import { conflict, invalid } from "../../http/errors.js";
import { throttle } from "../../http/throttle.js";
import { readAlertPreferences } from "../preferences.js";
import { codeLetters, createAlertLetters } from "./letters.js";
import { queueNewAlerts } from "./queueAlerts.js";
import { allowCode, confirmAddress, queueCode, readEmailChoice } from "./subscriptions.js";
import unsubscribeRoutes from "./unsubscribe.js";

const tags = ["Alerts"];
const GUESSES = {
  limit: 10,
  windowMs: 15 * 60_000,
  message: "Too many attempts. Try again in 15 minutes.",
};

export default async function alertsByEmail(app) {
  const { db, outbox } = app;
  outbox?.fillWith(() => queueNewAlerts(db));
  outbox?.compose("alert", createAlertLetters(app));
  outbox?.compose("code", (ids) => codeLetters(db, ids));
  app.register(unsubscribeRoutes);

  app.post("/alert-preferences/code", {
    onRequest: requireUser,
    schema: { summary: "E-mail another code that confirms the buyer's address", tags },
    handler: async ({ user }, reply) => {
      const { byEmail, isEmailConfirmed } = await readEmailChoice(db, user.id);
      if (!byEmail || isEmailConfirmed) throw conflict("No address is waiting for a code.");
      await allowCode(app, user);
      await underSamePassword(db, user, (trx) => queueCode(trx, user.id));
      return reply.code(202).send({});
    },
  });

  app.post("/alert-preferences/confirm", {
    onRequest: requireUser,
    schema: { summary: "Confirm the address with its code", tags, body: confirmEmailSchema },
    handler: async ({ user, body }) => {
      await throttle(db, `alert code guesses by ${user.id}`, GUESSES);
      const confirm = (trx) => confirmAddress(trx, user.id, body.code);
      if (await underSamePassword(db, user, confirm)) return readAlertPreferences(db, user.id);
      throw invalid({ code: "That code is wrong or has expired." });
    },
  });
}
