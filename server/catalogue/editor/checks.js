import { assertInScope, requireEditor } from "../../accounts/guards.js";
import { conflict } from "../../http/errors.js";
import { idParams } from "../../http/params.js";
import { mustFind } from "../write/records.js";

export const editorRoute = (schema) => ({
  onRequest: requireEditor,
  schema: { tags: ["Editor"], ...schema },
});

/** For a route whose `:id` is a row of `table`, which must be in the editor's scope. */
export const recordRoute = (table, schema) => ({
  ...editorRoute({ params: idParams, ...schema }),
  // Scope is judged before the body, so an outsider always gets 403.
  attachValidation: true,
  preHandler: async ({ server, user, params, validationError }) => {
    if (validationError?.validationContext === "params") throw validationError;
    const row = await mustFind(server.db, table, params.id);
    assertInScope(user, row.developmentId ?? row.id);
    if (validationError) throw validationError;
  },
});

/**
 * Refuses to overwrite or delete a colleague's save. `readDetails()` gives the refusal's `current`,
 * which is their version, so that both can be shown.
 */
export const assertNotSavedSince = async (
  { expectedUpdatedAt, expectedVersion },
  row,
  readDetails,
) => {
  const holds = (expected, stored) => expected === undefined || expected === stored;
  if (holds(expectedUpdatedAt, row.updatedAt) && holds(expectedVersion, row.version)) return;
  throw conflict("Someone else has saved this since you opened it.", await readDetails());
};
