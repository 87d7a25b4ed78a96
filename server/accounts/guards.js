import { findById } from "../db/queries.js";
import { ApiError, forbidden, unauthorised } from "../http/errors.js";
import { wasDeleted } from "./deletion.js";
import { hasEnded, signInIdOf } from "./signIns.js";
import { scopeOf } from "./users.js";

const sessionEnded = () => unauthorised("Your session has ended. Sign in again.");

/** An `onRequest` hook. Sets `request.user` from the database, so a change there acts at once. */
export const requireUser = async (request) => {
  if (!request.headers.authorization) throw unauthorised();
  const claims = await request.jwtVerify().catch(() => Promise.reject(sessionEnded()));
  const { db } = request.server;
  const user = await findById(db, "users", claims.sub);
  if (!user && (await wasDeleted(db, claims.sub))) {
    throw new ApiError(401, "account_deleted", "This account has been deleted.");
  }
  if (!user || user.tokenVersion !== claims.tokenVersion) throw sessionEnded();
  const signInId = signInIdOf(claims);
  if (await hasEnded(db, signInId)) throw sessionEnded();
  request.user = { ...user, signInId };
};

/**
 * Runs `work(trx)` with the user's row locked, unless their password has changed since
 * `requireUser` looked. It is for writes that grant lasting access, which a new password must end.
 */
export const underSamePassword = (db, { id, tokenVersion }, work) =>
  db.transaction().execute(async (trx) => {
    const isSame = await trx
      .updateTable("users")
      .set({ tokenVersion })
      .where((eb) => eb.and({ id, tokenVersion }))
      .returning("id")
      .executeTakeFirst();
    if (!isSame) throw sessionEnded();
    return work(trx);
  });

/** For routes that guests may use too: `request.user` stays null without a token. */
export const optionalUser = async (request) => {
  if (request.headers.authorization) await requireUser(request);
};

/** As `requireUser`, and adds `editorDevelopmentIds`. */
export const requireEditor = async (request) => {
  await requireUser(request);
  if (request.user.role !== "editor") throw forbidden("Only editors can do this.");
  request.user.editorDevelopmentIds = await scopeOf(request.server.db, request.user.id);
};

export const assertInScope = (editor, developmentId) => {
  if (editor.hasAllDevelopments || editor.editorDevelopmentIds.includes(developmentId)) return;
  throw forbidden("This development is not one of yours.");
};

/** Narrows a query to an editor's developments: `query.$call(inScope(editor, "developmentId"))`. */
export const inScope = (editor, column) => (query) =>
  editor.hasAllDevelopments
    ? query
    : query.where(column, "in", (eb) =>
        eb.selectFrom("editorScopes").select("developmentId").where("userId", "=", editor.id),
      );
