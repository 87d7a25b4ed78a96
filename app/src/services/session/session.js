import { jwtDecode } from "jwt-decode";
import {
  deletionAsked,
  roleChanged,
  selectHasAskedToDelete,
  selectUser,
  signedIn,
  signedOut,
} from "../../redux/slices/sessionSlice";
import { showToast } from "../../utils/toast";
import client from "../api/client";
import { reportError } from "../crashReports";
import createVault from "../storage/createVault";
import { announceLeaving, onLeftElsewhere } from "./otherTabs";

const RENEW_AFTER_MS = 12 * 60 * 60 * 1000;
const RENEWAL_GAP_MS = 60 * 1000;
const SIGNED_OUT_MEANWHILE = "You were signed out before this went through.";

const tokenVault = createVault("session-token.v1");
let store;
/** `{token, user, issuedAt}`, or null for a guest. */
let current = null;

const readToken = (token) => {
  const { sub: id, email, role, iat } = jwtDecode(token);
  return { token, user: { id, email, role }, issuedAt: iat * 1000 };
};

// Where the keychain fails, the session still works until the app is closed.
const reportVaultError = (error) => reportError(error, "token storage");

export const beginSession = async (token) => {
  await tokenVault.write(token).catch(reportVaultError);
  current = readToken(token);
  store.dispatch(signedIn(current.user));
};

export const endSession = async (reason, user = selectUser(store.getState())) => {
  current = null;
  if (user) store.dispatch(signedOut({ userId: user.id, reason }));
  if (user && reason !== "expired") announceLeaving({ userId: user.id, reason });
  await tokenVault.erase().catch(reportVaultError);
};

/** The lost token ends every tab's session. This also clears the account's data, where it is held. */
const followLeaving = ({ userId, reason }) => {
  if (userId !== store.getState().favourites.ownerId) return;
  current = null;
  store.dispatch(signedOut({ userId, reason }));
};

/** Losing the record of who was signed in is not signing out, which would drop unsent changes. */
const recoverUser = () => {
  const { ownerId } = store.getState().favourites;
  if (current) store.dispatch(signedIn(current.user));
  else if (ownerId) store.dispatch(signedOut({ userId: ownerId, reason: "expired" }));
};

/** Call once the store is restored, and before any request that needs the token. */
export const startSession = async (appStore, { wasUserLost } = {}) => {
  store = appStore;
  // On a shared computer, signing out in one tab must not leave another signed in.
  tokenVault.onErasedElsewhere(() => endSession("expired"));
  onLeftElsewhere(followLeaving);
  current = await tokenVault
    .read()
    .then((token) => token && readToken(token))
    .catch(reportVaultError);
  if (wasUserLost) recoverUser();
  // iOS keeps the keychain through a reinstall, so a token alone signs nobody in.
  if (current?.user.id !== selectUser(store.getState())?.id) await endSession("expired");
};

/** Needs no signal: the features that hold an account's data tidy up after `signedOut`. */
export const signOut = () => endSession("chosen");

export const deleteAccount = async () => {
  // Read first: another request's 401 can end the session before this answer arrives.
  const user = selectUser(store.getState());
  store.dispatch(deletionAsked());
  await client.delete("/account").catch((error) => {
    if (error.code !== "account_deleted") throw error;
  });
  await endSession("deleted", user);
};

const renew = async () => {
  const session = current;
  // Without a gap, a phone whose clock runs ahead would renew without end.
  if (Date.now() - session.renewalTriedAt < RENEWAL_GAP_MS) return;
  session.renewalTriedAt = Date.now();
  try {
    const { data } = await client.post("/auth/renew", {});
    if (current !== session) return;
    current = { ...session, ...readToken(data.token) };
    store.dispatch(roleChanged(current.user.role));
    await tokenVault.write(data.token);
  } catch (error) {
    // The old token is good for weeks yet, so a lost connection only means trying again later.
    if (!error.isUnreachable && error.status !== 401) reportError(error, "token renewal");
  }
};

/** A refused token keeps local data, unless it shows that a deletion asked for here went through. */
const endRefusedSession = async ({ code }) => {
  const isDeleted = code === "account_deleted" && selectHasAskedToDelete(store.getState());
  await endSession(isDeleted ? "deleted" : "expired");
  showToast(
    isDeleted
      ? "Your account has been deleted"
      : "You’ve been signed out. Sign in again from Account.",
  );
};

// A request made for one person (`signedInAs: id`) must never go out with another's token.
// `signedInAs: null` always goes as a guest.
client.interceptors.request.use((config) => {
  const { signedInAs = current?.user.id } = config;
  if (current && signedInAs === current.user.id) {
    config.headers.Authorization = `Bearer ${current.token}`;
  }
  return config;
});

// Any answer shows that the app is in use and the server in reach, so renewal needs no timer.
client.interceptors.response.use(
  (response) => {
    if (current && Date.now() - current.issuedAt > RENEW_AFTER_MS) renew();
    return response;
  },
  async (error) => {
    const sentWith = error.config?.headers.Authorization;
    // The server says to sign in, but a form that was kept shows this once that is done.
    if (sentWith && error.status === 401) error.message = SIGNED_OUT_MEANWHILE;
    // A late answer to an earlier session's request says nothing about this one.
    if (current && sentWith === `Bearer ${current.token}`) {
      if (error.status === 401) await endRefusedSession(error);
      // The editor role may have been withdrawn, and a new token says so.
      if (error.status === 403) renew();
    }
    throw error;
  },
);
