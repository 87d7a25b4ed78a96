import client from "../api/client";
import { beginSession } from "./session";

const enterThrough = (path) => async (fields) => {
  const { data } = await client.post(path, fields, { signedInAs: null });
  await beginSession(data.token);
};

export const signIn = enterThrough("/auth/session");
export const register = enterThrough("/auth/register");
export const resetPassword = enterThrough("/auth/reset");

export const requestResetCode = ({ email }) =>
  client.post("/auth/reset-code", { email }, { signedInAs: null });
