import { hash } from "node:crypto";
import { findById, insertMissing } from "../db/queries.js";

/** What a token shares with its renewals. One from 1.0.1 has no `sid`, so its own claims name it. */
export const signInIdOf = ({ sid, sub, iat }) =>
  sid ?? hash("sha256", `${sub} ${iat}`, "base64url");

export const hasEnded = async (db, signInId) =>
  Boolean(await findById(db, "endedSignIns", signInId));

export const endSignIn = (db, signInId) =>
  insertMissing(db, "endedSignIns", [{ id: signInId, endedAt: new Date().toISOString() }]);
