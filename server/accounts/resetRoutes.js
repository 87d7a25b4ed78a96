import { setTimeout as sleep } from "node:timers/promises";
import { resetRequestSchema, resetSchema } from "../../domain/schemas/accounts.js";
import { ApiError, conflict, invalid } from "../http/errors.js";
import { networkOf } from "../http/network.js";
import { clearThrottle, countAttempt, refundAttempt, throttle } from "../http/throttle.js";
import { safeToLog } from "../mail/smtp.js";
import { CODE_LIFETIME_MINUTES } from "./codes.js";
import { limitGuesses } from "./guessing.js";
import { issueResetCode, redeemResetCode } from "./resetCodes.js";
import { resetMail } from "./resetMail.js";
import { signToken } from "./tokens.js";
import { findUserByEmail } from "./users.js";

const tags = ["Accounts"];
// As long as a code lasts, so whoever is refused another still has good ones in their inbox.
const windowMs = CODE_LIFETIME_MINUTES * 60_000;
const CODES_FOR_ONE_PERSON = {
  limit: 3,
  windowMs,
  message:
    "Three codes have already been asked for. Use one of those, or ask again in half an hour.",
};
const REQUESTS_FROM_ONE_NETWORK = { limit: 200, windowMs };
// The app gives up after 15 s.
const WAIT_FOR_MAIL_SERVER_MS = 12_000;

// Requests are counted alike for every address, and decide the answer. Mails are counted apart, as
// one that fails is given back, and that must not show in any answer: only an account has mails.
const requestsFor = (email) => `reset requests for ${email}`;
const mailsTo = (email) => `reset mail to ${email}`;

const tooSlow = () =>
  sleep(WAIT_FOR_MAIL_SERVER_MS, null, { ref: false }).then(() =>
    Promise.reject({ code: "ETIMEDOUT" }),
  );

export default async function resetRoutes(app) {
  const { db, mailer, settings } = app;
  const deliveries = new Set();
  app.addHook("onClose", async () => Promise.all(deliveries));

  const logFailure = (failure) =>
    app.log.error(safeToLog(failure), "a reset code could not be sent");

  // For every address, with an account or without, so that neither answer shows who has one.
  const assertMailCanGo = () =>
    Promise.race([mailer.check(), tooSlow()]).catch((failure) => {
      logFailure(failure);
      const orAsk = settings.supportContact ? `, or contact ${settings.supportContact}` : "";
      const message = `We couldn’t send e-mail just now. Try again later${orAsk}.`;
      throw new ApiError(503, "unavailable", message);
    });

  const mailCode = async (email) => {
    const user = await findUserByEmail(db, email);
    if (!user) return;
    const { count } = await countAttempt(db, mailsTo(email), windowMs);
    if (count > CODES_FOR_ONE_PERSON.limit) return;
    await mailer.send(email, resetMail(await issueResetCode(db, user.id))).catch((failure) => {
      logFailure(failure);
      return refundAttempt(db, mailsTo(email));
    });
  };

  // After the answer has gone, so that its timing does not show who has an account.
  const mailCodeLater = (email) => {
    const delivery = new Promise((resolve) => setImmediate(resolve))
      .then(() => mailCode(email))
      .catch(logFailure)
      .finally(() => deliveries.delete(delivery));
    deliveries.add(delivery);
  };

  app.post(
    "/auth/reset-code",
    { schema: { summary: "E-mail a password reset code", tags, body: resetRequestSchema } },
    async (request, reply) => {
      const { email } = request.body;
      if (!mailer) throw conflict("Passwords cannot be reset by e-mail here.");
      await throttle(db, `reset requests from ${networkOf(request)}`, REQUESTS_FROM_ONE_NETWORK);
      await assertMailCanGo();
      // A request that is one too many still brings a code, if an earlier one never went.
      await throttle(db, requestsFor(email), CODES_FOR_ONE_PERSON).finally(() =>
        mailCodeLater(email),
      );
      return reply.code(202).send({});
    },
  );

  app.post(
    "/auth/reset",
    { schema: { summary: "Choose a new password with a code", tags, body: resetSchema } },
    async (request) => {
      const user = await limitGuesses(request, "code", () => redeemResetCode(db, request.body));
      if (!user) throw invalid({ code: "That code is wrong or has expired." });
      // The codes that were sent are all spent now.
      for (const key of [requestsFor, mailsTo]) await clearThrottle(db, key(request.body.email));
      return { token: signToken(app, user) };
    },
  );
}
