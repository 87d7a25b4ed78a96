import { randomUUID } from "node:crypto";
import jwt from "@fastify/jwt";

export const TOKEN_LIFETIME_DAYS = 30;

export const registerTokens = async (app) => {
  let secret;
  const readSecret = async () => {
    ({ value: secret } = await app.db
      .selectFrom("secrets")
      .select("value")
      .where("name", "=", "tokenSigning")
      .executeTakeFirstOrThrow());
  };
  await readSecret();
  // A restore may bring another installation's secret, which its phones' tokens were signed with.
  app.catalogue.onAdvance(readSecret);
  app.decorate("signingSecret", () => secret);
  await app.register(jwt, {
    secret: async () => secret,
    sign: { expiresIn: `${TOKEN_LIFETIME_DAYS}d` },
    verify: { algorithms: ["HS256"] },
  });
};

/**
 * Raising a user's `tokenVersion` ends every token signed before. A renewal keeps the `signInId`
 * that `requireUser` found, so that signing out ends them all.
 */
export const signToken = (app, { id, authSubject, role, tokenVersion, signInId = randomUUID() }) =>
  app.jwt.sign(
    { sub: id, email: authSubject, role, tokenVersion, sid: signInId },
    { key: app.signingSecret() },
  );
