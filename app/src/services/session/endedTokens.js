import oneAtATime from "../../utils/oneAtATime";
import ApiError from "../api/ApiError";
import client from "../api/client";
import { reportError } from "../../utils/crashes/crashReports";
import createVault from "../storage/createVault";

// A token that was signed out is kept only to tell the server so, which may have to wait for signal.

const vault = createVault("ended-tokens.v1");

const readTokens = async () => JSON.parse(await vault.read()) ?? [];

const changeTokens = async (change) => {
  const tokens = change(await readTokens());
  await (tokens.length > 0 ? vault.write(JSON.stringify(tokens)) : vault.erase());
};

const endOnServer = (token) =>
  client
    .delete("/auth/session", { signedInAs: null, headers: { Authorization: `Bearer ${token}` } })
    // A token that the server refuses has ended already.
    .catch((error) => (error.status === 401 ? null : Promise.reject(error)));

/** Never rejects: whatever does not get through waits for the next call. */
export const sendEndedTokens = oneAtATime(async () => {
  try {
    for (const token of await readTokens()) {
      await endOnServer(token);
      await changeTokens((tokens) => tokens.filter((other) => other !== token));
    }
  } catch (error) {
    if (!(error instanceof ApiError)) reportError(error, "ending a sign-in");
  }
});

/** Resolves once the token is set aside, without waiting for the server. */
export const endToken = async (token) => {
  await changeTokens((tokens) => [...tokens, token]);
  sendEndedTokens();
};
