import { hash } from "node:crypto";
import { readCursor } from "../catalogue/cursor.js";
import { inBatches } from "../db/queries.js";
import { readPosition } from "./position.js";

const MOST_DEVICES_EACH = 100;

/** A token is all it takes to read someone's alerts, so the database holds only its hash. */
export const hashOf = (token) => hash("sha256", token, "base64url");

/** A new device starts from now. One that a restore has forgotten starts from that restore. */
const startingCursor = async (db, lastCursor) => {
  const { epoch, version } = await readPosition(db);
  if (!lastCursor || readCursor(lastCursor, { epoch, version }) !== null) return version;
  const { first } = await db
    .selectFrom("alerts")
    .select(({ fn }) => fn.min("version").as("first"))
    .where("epoch", "=", epoch)
    .executeTakeFirst();
  return first === null ? version : first - 1;
};

/** The token then belongs to this user. If it did already, the device keeps its place. */
export const registerDevice = async (db, userId, token, lastCursor) => {
  const device = {
    userId,
    cursor: await startingCursor(db, lastCursor),
    registeredAt: new Date().toISOString(),
  };
  await db
    .insertInto("alertDevices")
    .values({ tokenHash: hashOf(token), ...device })
    .onConflict((conflict) =>
      conflict.column("tokenHash").doUpdateSet(device).where("alertDevices.userId", "!=", userId),
    )
    .execute();
  const newest = db
    .selectFrom("alertDevices")
    .select("tokenHash")
    .where("userId", "=", userId)
    .orderBy("registeredAt", "desc")
    .limit(MOST_DEVICES_EACH);
  await db
    .deleteFrom("alertDevices")
    .where("userId", "=", userId)
    .where("tokenHash", "not in", newest)
    .execute();
};

export const removeDevice = (db, token) =>
  db.deleteFrom("alertDevices").where("tokenHash", "=", hashOf(token)).execute();

/** Adds what an inbox needs to a query of a "device" that has a `userId` and a `cursor`. */
export const withChoices = (devices) =>
  devices
    .leftJoin("alertPreferences as preferences", "preferences.userId", "device.userId")
    .selectAll("device")
    // No join: PostgreSQL takes this one row for hundreds, and compiles the query at great cost.
    .select((eb) =>
      ["epoch", "version"].map((name) => eb.selectFrom("catalogueState").select(name).as(name)),
    )
    .select(["developmentIds", "consentedAt", "savedPlotsConsentedAt", "listeningSince"])
    .select((eb) =>
      eb
        .selectFrom("savedPlotNews")
        .select(({ fn }) => fn.max("savedPlotNews.version").as("latest"))
        .whereRef("savedPlotNews.userId", "=", "device.userId")
        .as("latestSavedPlotNews"),
    );

const selectDevices = (db, hashes) =>
  withChoices(db.selectFrom("alertDevices as device"))
    .where("device.tokenHash", "in", hashes)
    .execute();

/** For each token, its device with its owner's preferences and the catalogue's position, if any. */
export const findDevices = async (db, tokens) => {
  const hashes = tokens.map(hashOf);
  const found = new Map();
  for (const batch of inBatches(hashes)) {
    for (const device of await selectDevices(db, batch)) found.set(device.tokenHash, device);
  }
  return hashes.map((tokenHash) => found.get(tokenHash));
};

/** Moves each `{tokenHash, version}` forward, and never back, in one commit. */
export const moveCursors = (db, moves) =>
  db.transaction().execute(async (trx) => {
    const byVersion = new Map();
    for (const { tokenHash, version } of moves) {
      if (!byVersion.has(version)) byVersion.set(version, []);
      byVersion.get(version).push(tokenHash);
    }
    for (const [version, hashes] of byVersion) {
      for (const batch of inBatches(hashes)) {
        await trx
          .updateTable("alertDevices")
          .set({ cursor: version })
          .where("tokenHash", "in", batch)
          .where("cursor", "<", version)
          .execute();
      }
    }
  });
