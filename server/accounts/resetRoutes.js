import { resetRequestSchema, resetSchema } from "../../domain/schemas/accounts.js";
import { conflict, invalid } from "../http/errors.js";
import { networkOf } from "../http/network.js";
import { throttle } from "../http/throttle.js";
import { isPastLimit, limitGuesses } from "./guessing.js";
import { CODE_LIFETIME_MINUTES, issueResetCode, redeemResetCode } from "./resetCodes.js";
import { sendResetCode } from "./resetMail.js";
import { signToken } from "./tokens.js";
import { findUserByEmail } from "./users.js";

const tags = ["Accounts"];
// As long as a code lasts, so whoever is refused another still has good ones in their inbox.
const windowMs = CODE_LIFETIME_MINUTES * 60_000;
const MAILS_TO_ONE_PERSON = { limit: 3, windowMs };
const REQUESTS_FROM_ONE_NETWORK = { limit: 200, windowMs };

export default async function resetRoutes(app) {
  const { db, settings } = app;
  const deliveries = new Set();
  app.addHook("onClose", async () => Promise.all(deliveries));

  const mailCode = async (email) => {
    const user = await findUserByEmail(db, email);
    if (user) await sendResetCode(settings, email, await issueResetCode(db, user.id));
  };

  // After the answer has gone, so that its timing does not show who has an account.
  const mailCodeLater = (email) => {
    const delivery = new Promise((resolve) => setImmediate(resolve))
      .then(() => mailCode(email))
      // Not the message: a mail server's reply quotes the address.
      .catch(({ code, command, responseCode }) =>
        app.log.error({ code, command, responseCode }, "a reset code could not be sent"),
      )
      .finally(() => deliveries.delete(delivery));
    deliveries.add(delivery);
  };

  app.post(
    "/auth/reset-code",
    { schema: { summary: "E-mail a password reset code", tags, body: resetRequestSchema } },
    async (request, reply) => {
      const { email } = request.body;
      if (!settings.smtpUrl) throw conflict("Passwords cannot be reset by e-mail here.");
      await throttle(db, `reset requests from ${networkOf(request)}`, REQUESTS_FROM_ONE_NETWORK);
      const hasEnough = await isPastLimit(db, `reset mail to ${email}`, MAILS_TO_ONE_PERSON);
      if (!hasEnough) mailCodeLater(email);
      return reply.code(202).send({});
    },
  );

  app.post(
    "/auth/reset",
    { schema: { summary: "Choose a new password with a code", tags, body: resetSchema } },
    async (request) => {
      const user = await limitGuesses(request, "code", () => redeemResetCode(db, request.body));
      if (!user) throw invalid({ code: "That code is wrong or has expired." });
      return { token: signToken(app, user) };
    },
  );
}
