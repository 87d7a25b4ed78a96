import { randomUUID } from "node:crypto";
import { signToken } from "../../accounts/tokens.js";
import { insertAll } from "../../db/queries.js";
import { createClient } from "../client.js";

/**
 * Builders of signed-in people. Each is the user's row, a `token` and a client's methods.
 * `newToken()` is another sign-in of theirs.
 */
export const userBuilders = (server) => {
  const user = async (fields, developmentIds = []) => {
    const id = randomUUID();
    const row = await server.db
      .insertInto("users")
      .values({
        id,
        authSubject: `${id}@example.com`,
        createdAt: new Date().toISOString(),
        ...fields,
      })
      .returningAll()
      .executeTakeFirst();
    const scopes = developmentIds.map((developmentId) => ({ userId: id, developmentId }));
    await insertAll(server.db, "editorScopes", scopes);
    const newToken = () => signToken(server.app, row);
    const token = newToken();
    return { ...row, token, newToken, ...createClient(server.apiUrl, token) };
  };
  return {
    buyer: (fields) => user({ role: "buyer", ...fields }),
    /** Without `developmentIds`, an editor of every development. */
    editor: ({ developmentIds, ...fields } = {}) =>
      user(
        { role: "editor", hasAllDevelopments: developmentIds ? 0 : 1, ...fields },
        developmentIds,
      ),
  };
};
