import { idParams } from "../http/params.js";
import { deleteAccount, wasDeleted } from "./deletion.js";
import { inScope, requireUser } from "./guards.js";

const tags = ["Accounts"];

/** What nobody could edit, or read the viewing requests of, if this editor left. */
const dependenceOn = async (db, editor) => {
  const others = db.selectFrom("users").where("role", "=", "editor").where("id", "!=", editor.id);
  const colleagues = await others.select("hasAllDevelopments").distinct().execute();
  if (colleagues.some((colleague) => colleague.hasAllDevelopments)) return {};
  const developments = await db
    .selectFrom("developments")
    .select("name")
    .$call(inScope(editor, "id"))
    .where("id", "not in", (eb) =>
      eb
        .selectFrom("editorScopes")
        .select("developmentId")
        .where("userId", "in", others.select("id")),
    )
    .orderBy("name")
    .execute();
  return {
    isLastEditor: colleagues.length === 0,
    soleEditorOf: developments.map(({ name }) => name),
  };
};

export default async function accountRoutes(app) {
  const { db } = app;

  app.get(
    "/account",
    { onRequest: requireUser, schema: { summary: "See what depends on your account", tags } },
    async ({ user }) => ({
      isLastEditor: false,
      soleEditorOf: [],
      ...(user.role === "editor" && (await dependenceOn(db, user))),
    }),
  );

  app.delete(
    "/account",
    { onRequest: requireUser, schema: { summary: "Delete your account", tags } },
    async (request, reply) => {
      await deleteAccount(db, request.user.id);
      return reply.code(204).send();
    },
  );

  // It takes no token, because a device whose session has expired has none to ask with.
  app.get(
    "/accounts/:id/deletion",
    { schema: { summary: "Learn whether an account was deleted", tags, params: idParams } },
    async ({ params }) => ({ isDeleted: await wasDeleted(db, params.id) }),
  );
}
