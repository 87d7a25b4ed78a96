import { findById } from "../db/queries.js";
import { ApiError, forbidden, unauthorised } from "../http/errors.js";
import { scopeOf } from "./users.js";

const sessionEnded = () => unauthorised("Your session has ended. Sign in again.");

/** An `onRequest` hook. Sets `request.user` from the database, so a change there acts at once. */
export const requireUser = async (request) => {
  if (!request.headers.authorization) throw unauthorised();
  const claims = await request.jwtVerify().catch(() => Promise.reject(sessionEnded()));
  const user = await findById(request.server.db, "users", claims.sub);
  if (!user) throw new ApiError(401, "account_deleted", "This account has been deleted.");
  if (user.tokenVersion !== claims.tokenVersion) throw sessionEnded();
  request.user = user;
};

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
