import { storePasswordHash } from "../../accounts/users.js";
import { insertAll, updateById } from "../../db/queries.js";
import { byKey } from "./stock.js";

/** Each account that both have, as `[then, now]`. */
const pairUsers = ({ present, backup }) => {
  const users = byKey(present.users);
  return backup.users.filter(({ id }) => users.has(id)).map((then) => [then, users.get(then.id)]);
};

export async function carryPasswords(trx, stocks) {
  const changed = pairUsers(stocks).filter(([then, now]) => now.tokenVersion > then.tokenVersion);
  for (const [, { id, passwordHash, tokenVersion }] of changed) {
    await storePasswordHash(trx, id, passwordHash);
    await updateById(trx, "users", id, { tokenVersion });
  }
  return changed.length;
}

const mayEdit = ({ editorScopes }, user, developmentId) =>
  user.role === "editor" &&
  (user.hasAllDevelopments ||
    editorScopes.some(
      (scope) => scope.userId === user.id && scope.developmentId === developmentId,
    ));

/** An editor keeps only the rights that they had both then and now. */
export async function carryRoles(trx, { present, backup }) {
  const stillThere = byKey(present.developments);
  let count = 0;
  for (const [then, now] of pairUsers({ present, backup })) {
    if (then.role !== "editor") continue;
    const had = backup.developments.map(({ id }) => id).filter((id) => mayEdit(backup, then, id));
    // A draft that was deleted took its editors' rights with it, which nobody withdrew.
    const wasOwn = (id) => !stillThere.has(id) && !then.hasAllDevelopments && now.role === "editor";
    const kept = had.filter((id) => mayEdit(present, now, id) || wasOwn(id));
    const hasAllDevelopments = Math.min(then.hasAllDevelopments, now.hasAllDevelopments);
    const isSame = now.role === "editor" && hasAllDevelopments === then.hasAllDevelopments;
    if (isSame && kept.length === had.length) continue;

    const userId = then.id;
    await updateById(trx, "users", userId, { role: now.role, hasAllDevelopments });
    await trx.deleteFrom("editorScopes").where("userId", "=", userId).execute();
    await insertAll(
      trx,
      "editorScopes",
      kept.map((developmentId) => ({ userId, developmentId })),
    );
    count += 1;
  }
  return count;
}
