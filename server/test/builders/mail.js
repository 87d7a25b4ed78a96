import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import PostalMime from "postal-mime";
import { queueNewAlerts } from "../../alerts/email/queueAlerts.js";
import { readPosition } from "../../alerts/position.js";
import { insertAll } from "../../db/queries.js";
import { startMailbox } from "../mailbox.js";
import { startServer } from "../server.js";
import { until } from "../until.js";
import { optIn } from "./alerts.js";

export const PUBLIC_URL = "https://homes.example.com";

export const unsentMail = (db) =>
  db.selectFrom("mailQueue").selectAll().where("dueAt", "is not", null).execute();

/** Waits until every alert so far has been mailed or dropped. */
export const untilMailed = async (db) => {
  await queueNewAlerts(db);
  await until(async () => (await unsentMail(db)).length === 0);
};

/** A server that mails alerts. `delivered()` is what has come since last asked, as it would be read. */
export const startMailing = async (t) => {
  const mailbox = await startMailbox(t);
  const env = { SMTP_URL: mailbox.smtpUrl, PUBLIC_URL, LOG_LEVEL: "silent" };
  const server = await startServer(t, { env });
  let read = 0;
  const delivered = async () => {
    await untilMailed(server.db);
    const unread = mailbox.sources.slice(read);
    read += unread.length;
    return Promise.all(unread.map((source) => PostalMime.parse(source)));
  };
  const subjects = async () => (await delivered()).map(({ subject }) => subject);
  /** As `optIn`, with e-mail on and confirmed. */
  const subscribe = async (choices) => {
    const phone = await optIn(server, { ...choices, byEmail: true });
    await delivered();
    const { code } = mailbox.mails.at(-1);
    assert.equal((await phone.buyer.post("/alert-preferences/confirm", { code })).status, 200);
    return phone;
  };
  return { server, mailbox, env, delivered, subjects, subscribe };
};

/** That many buyers with e-mail confirmed, for all developments. Gives their addresses. */
export const addSubscribers = (db, count) =>
  db.transaction().execute(async (trx) => {
    const { version: since } = await readPosition(trx);
    const now = new Date().toISOString();
    const ids = Array.from({ length: count }, () => randomUUID());
    const addressOf = (id) => `${id}@example.com`;
    const insert = (table, toRow) => insertAll(trx, table, ids.map(toRow));
    await insert("users", (id) => ({
      id,
      authSubject: addressOf(id),
      role: "buyer",
      createdAt: now,
    }));
    const listeningSince = JSON.stringify({ all: since });
    await insert("alertPreferences", (userId) => ({
      userId,
      developmentIds: "[]",
      consentedAt: now,
      listeningSince,
    }));
    await insert("mailSubscriptions", (userId) => ({
      userId,
      since,
      consentedAt: now,
      confirmedAt: now,
      unsubscribeToken: randomUUID(),
    }));
    return ids.map(addressOf);
  });
