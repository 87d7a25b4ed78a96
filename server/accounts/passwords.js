import { randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in how they compose accents, and the same password must work from all of them.
const canonical = (password) => password.normalize("NFKC");

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password) => hash(canonical(password));

let decoyHash;

/** Does the same work when there is no such user, so the time taken gives nothing away. */
export const isPasswordOf = async (user, password) => {
  decoyHash ??= hashPassword(randomUUID());
  return verify(user?.passwordHash ?? (await decoyHash), canonical(password));
};
