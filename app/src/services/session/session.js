import { jwtDecode } from "jwt-decode";
import {
  ownerRestored,
  roleChanged,
  selectOwnerId,
  selectUserId,
  signedIn,
  signedOut,
} from "../../redux/slices/sessionSlice";
import store, { confirmStored, storeRestored, wasLost } from "../../redux/store";
import createSignal from "../../utils/createSignal";
import oneAtATime from "../../utils/oneAtATime";
import client from "../api/client";
import { reportError } from "../../utils/crashes/crashReports";
import createVault from "../storage/createVault";
import { endToken } from "./endedTokens";
import { announceLeaving, onLeftElsewhere } from "./otherTabs";

const RENEW_AFTER_MS = 12 * 60 * 60 * 1000;
const RENEWAL_GAP_MS = 60 * 1000;
const SIGNED_OUT_MEANWHILE = "You were signed out before this went through.";
const TOKEN_UNREADABLE = "This device couldn’t read your sign-in. Try again, or sign out and in.";

const tokenVault = createVault("session-token.v1");
const losses = createSignal();
/** `{token, user, issuedAt}`, or null without a token. */
let current = null;
/** Set while the keychain refuses to be read, as before a restarted phone is first unlocked. */
let readFailure = null;
let starting;

export const signedInId = () => selectUserId(store.getState());

/** Whose data the device holds. It outlasts an expired session. */
export const ownerId = () => selectOwnerId(store.getState());

/** Calls `listener(reason)` when the server ends the session. */
export const onSessionLost = losses.subscribe;

const readToken = (token) => {
  const { sub: id, email, role, iat } = jwtDecode(token);
  return { token, user: { id, email, role }, issuedAt: iat * 1000 };
};

// Where storage fails, the session still works until the app is closed.
const reportStorageError = (error) => reportError(error, "storing the session");

const storeToken = oneAtATime(() =>
  (current ? tokenVault.write(current.token) : tokenVault.erase()).catch(reportStorageError),
);

export const beginSession = async (token) => {
  await tokenVault.write(token).catch(reportStorageError);
  [current, readFailure] = [readToken(token), null];
  store.dispatch(signedIn(current.user));
};

const dropSession = (reason) => {
  current = null;
  store.dispatch(signedOut({ reason }));
};

/** A token that cannot be set aside stays where it is, for the next launch to find. */
const retireToken = (token) => endToken(token).then(storeToken, reportStorageError);

/** Needs no signal. `reason` is "chosen", "deleted" or "expired". */
export const endSession = async (reason) => {
  const [leaving, token] = [{ userId: ownerId(), reason }, current?.token];
  dropSession(reason);
  if (reason !== "expired") {
    // Before the token goes: a crash in between would pass for an expiry, which keeps everything.
    await confirmStored("session").catch(reportStorageError);
    announceLeaving(leaving);
  }
  if (token && reason === "chosen") await retireToken(token);
  else if (!readFailure) await storeToken();
};

export const signOut = () => endSession("chosen");

/** As `endSession`, where it was not this device's doing. */
export const loseSession = async (reason) => {
  await endSession(reason);
  losses.emit(reason);
};

/** Takes up the stored token if it is the signed-in user's. Otherwise neither is any good. */
const resumeSession = async (token) => {
  const stored = token && readToken(token);
  if (stored && wasLost("session")) store.dispatch(signedIn(stored.user));
  if (!stored) await endSession("expired");
  else if (stored.user.id === signedInId()) current = stored;
  else {
    // iOS keeps the keychain through a reinstall, and a crash can cut a sign-out short.
    dropSession("expired");
    await retireToken(token);
  }
};

/** Unreadable is not absent: nothing changes, and the next request tries again. */
const restoreToken = oneAtATime(async () => {
  let token;
  try {
    token = await tokenVault.read();
  } catch (error) {
    if (!readFailure) reportError(error, "reading the token");
    if (!current) readFailure = error;
    return;
  }
  readFailure = null;
  if (current) return;
  await resumeSession(token).catch((error) => {
    reportError(error, "a damaged token");
    return endSession("expired");
  });
});

/** Without the session's own word, the tags on the other slices say whose they are. */
const findOwner = (state) =>
  state.session.ownerId === undefined
    ? (Object.values(state).find((slice) => slice.ownerId)?.ownerId ?? null)
    : state.session.ownerId;

/** Await it before any request that needs the token. It runs once, and never waits for the network. */
export const startSession = () =>
  (starting ??= storeRestored.then(() => {
    store.dispatch(ownerRestored(findOwner(store.getState())));
    // On a shared computer, signing out in one tab must not leave another signed in.
    tokenVault.onErasedElsewhere(() => signedInId() && dropSession("expired"));
    onLeftElsewhere(({ userId, reason }) => userId === ownerId() && dropSession(reason));
    return restoreToken();
  }));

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
    await storeToken();
  } catch (error) {
    // The old token is good for weeks yet, so a lost connection only means trying again later.
    if (!error.isUnreachable && error.status !== 401) reportError(error, "token renewal");
  }
};

// A request made for one person (`signedInAs: id`) must never go out with another's token.
// `signedInAs: null` always goes as a guest.
client.interceptors.request.use(async (config) => {
  if (readFailure) await restoreToken();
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
    if (readFailure && signedInId() && error.status === 401) error.message = TOKEN_UNREADABLE;
    // A late answer to an earlier session's request says nothing about this one.
    if (current && sentWith === `Bearer ${current.token}`) {
      if (error.status === 401) {
        await loseSession(error.code === "account_deleted" ? "deleted" : "expired");
      }
      // The editor role may have been withdrawn, and a new token says so.
      if (error.status === 403) renew();
    }
    throw error;
  },
);
