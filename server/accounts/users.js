import { randomUUID } from "node:crypto";
import { insertAll, updateById } from "../db/queries.js";
import { hashPassword, isPasswordOf } from "./passwords.js";

// Every `email` here has been through `emailAddress` in domain/schemas/accounts.js.

export const findUserByEmail = (db, email) =>
  db.selectFrom("users").selectAll().where("authSubject", "=", email).executeTakeFirst();

/** Resolves to undefined if the address is taken. */
export const createBuyer = async (db, { email, password }) =>
  db
    .insertInto("users")
    .values({
      id: randomUUID(),
      authSubject: email,
      passwordHash: await hashPassword(password),
      role: "buyer",
      createdAt: new Date().toISOString(),
    })
    .onConflict((onConflict) => onConflict.column("authSubject").doNothing())
    .returningAll()
    .executeTakeFirst();

/** Also ends the user's tokens, reset codes and alert devices. Call it inside a transaction. */
export const storePasswordHash = async (trx, userId, passwordHash) => {
  const user = await updateById(trx, "users", userId, (eb) => ({
    passwordHash,
    tokenVersion: eb("tokenVersion", "+", 1),
  }));
  for (const table of ["resetCodes", "alertDevices"]) {
    await trx.deleteFrom(table).where("userId", "=", userId).execute();
  }
  return user;
};

export const changePassword = async (db, userId, password) => {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute((trx) => storePasswordHash(trx, userId, passwordHash));
};

export const scopeOf = async (db, userId) => {
  const scopes = await db
    .selectFrom("editorScopes")
    .select("developmentId")
    .where("userId", "=", userId)
    .execute();
  return scopes.map((scope) => scope.developmentId);
};

/** Replaces a user's role and scope. */
export const setRole = (db, userId, { role, developmentIds = [], allDevelopments = false }) =>
  db.transaction().execute(async (trx) => {
    const hasAllDevelopments = Number(allDevelopments);
    const user = await updateById(trx, "users", userId, { role, hasAllDevelopments });
    await trx.deleteFrom("editorScopes").where("userId", "=", userId).execute();
    const scopes = [...new Set(developmentIds)].map((developmentId) => ({ userId, developmentId }));
    await insertAll(trx, "editorScopes", scopes);
    return user;
  });

/** Creates an account or brings it into line. An unchanged or absent password signs nobody out. */
export const saveAccount = async (db, { email, password, role = "buyer", ...scope }) => {
  const created = password && (await createBuyer(db, { email, password }));
  const user = created || (await findUserByEmail(db, email));
  if (password && !created && !(await isPasswordOf(user, password))) {
    await changePassword(db, user.id, password);
  }
  return setRole(db, user.id, { role, ...scope });
};
