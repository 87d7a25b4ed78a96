import { registerSchema, signInSchema } from "../../domain/schemas/accounts.js";
import { conflict, unauthorised } from "../http/errors.js";
import { networkOf } from "../http/network.js";
import { throttle } from "../http/throttle.js";
import { requireUser } from "./guards.js";
import { limitGuesses } from "./guessing.js";
import { isPasswordOf } from "./passwords.js";
import { endSignIn } from "./signIns.js";
import { signToken } from "./tokens.js";
import { createBuyer } from "./users.js";

const tags = ["Accounts"];
// Room for a launch day's visitors behind one mobile network address.
const REGISTRATIONS_FROM_ONE_NETWORK = { limit: 200, windowMs: 15 * 60 * 1000 };
const ALREADY_REGISTERED = "There is already an account for this address. Sign in instead.";

export default async function sessionRoutes(app) {
  const { db } = app;

  app.post(
    "/auth/register",
    { schema: { summary: "Create a buyer's account", tags, body: registerSchema } },
    async (request, reply) => {
      await throttle(
        db,
        `registrations from ${networkOf(request)}`,
        REGISTRATIONS_FROM_ONE_NETWORK,
      );
      const user = await createBuyer(db, request.body);
      if (!user) throw conflict(ALREADY_REGISTERED, { fields: { email: ALREADY_REGISTERED } });
      return reply.code(201).send({ token: signToken(app, user) });
    },
  );

  app.post(
    "/auth/session",
    { schema: { summary: "Sign in", tags, body: signInSchema } },
    async (request) => {
      const user = await limitGuesses(
        request,
        "password",
        async (named) => (await isPasswordOf(named, request.body.password)) && named,
      );
      if (!user) throw unauthorised("That e-mail address and password do not match.");
      return { token: signToken(app, user) };
    },
  );

  app.post(
    "/auth/renew",
    { onRequest: requireUser, schema: { summary: "Swap a good token for a fresh one", tags } },
    async (request) => ({ token: signToken(app, request.user) }),
  );

  app.delete(
    "/auth/session",
    { onRequest: requireUser, schema: { summary: "End this sign-in, and its renewals", tags } },
    async (request, reply) => {
      await endSignIn(db, request.user.signInId);
      return reply.code(204).send();
    },
  );
}
