import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { issueCode } from "../accounts/codes.js";
import { issueResetCode } from "../accounts/resetCodes.js";
import { saveAccount } from "../accounts/users.js";
import { saveEmailChoice } from "../alerts/email/subscriptions.js";
import { backUp } from "../backup/backUp.js";
import { deleteRequest } from "../viewings/deletions.js";
import { optIn } from "./builders/alerts.js";
import { createClient } from "./client.js";
import { temporaryFolder } from "./folders.js";
import { makePicture } from "./builders/pictures.js";
import { DARTMOOR, loadPlaces } from "./builders/places.js";
import { viewingRequest } from "./builders/viewings.js";

export const RELEASE_FIXTURES = fileURLToPath(new URL("./fixtures", import.meta.url));

// The fixtures of past releases hold these, so they cannot change.
export const PASSWORD = "correct horse battery";
export const BUYER = "buyer@example.com";
export const EDITOR = "editor@example.com";
export const PUSH_TOKEN = "the-buyers-only-phone";

export const signIn = async (server, email) => {
  const { body } = await server.guest.post("/auth/session", { email, password: PASSWORD });
  return createClient(server.apiUrl, body.token);
};

const succeed = async (request) => {
  const { status, body } = await request;
  assert.ok(status < 300, JSON.stringify(body));
  return body;
};

/** Uses every feature once, which leaves a row in every table. */
export const fillEveryTable = async (server) => {
  const { db, make, change } = server;
  const url = await makePicture(server);
  const development = await make.development({
    ...DARTMOOR,
    name: "Siân’s Meadow 🏡",
    heroMediaUrl: url,
    plots: [{ plotNumber: "007" }, { plotNumber: "12A", status: "sold" }, { plotNumber: "13" }],
    daysAgo: 2,
  });
  const [saved, , deleted] = development.plots;
  const developmentIds = [development.id];
  await saveAccount(db, { email: EDITOR, password: PASSWORD, role: "editor", developmentIds });
  const { id: buyerId } = await saveAccount(db, {
    email: BUYER,
    password: PASSWORD,
    role: "buyer",
  });
  await issueResetCode(db, buyerId);
  // As if its code had been mailed.
  await saveEmailChoice(db, buyerId, true);
  await issueCode(db, "mailCodes", buyerId);
  await db.updateTable("mailQueue").set({ dueAt: null }).execute();

  await succeed((await make.buyer()).delete("/account"));
  await succeed((await signIn(server, BUYER)).delete("/auth/session"));

  const buyer = await signIn(server, BUYER);
  const seen = { savedPriceGbp: saved.priceGbp, savedStatus: saved.status };
  const headers = { "idempotency-key": saved.id };
  await succeed(buyer.put(`/favourites/${saved.id}`, seen, { headers }));
  const phone = await optIn(server, { buyer, savedPlots: true, pushToken: PUSH_TOKEN });
  const viewing = await succeed(buyer.post("/viewing-requests", viewingRequest(development)));
  await deleteRequest(db, randomUUID());

  await change.plot(saved.id, { priceGbp: 440_000 });
  await change.deletePlot(deleted.id);
  const offer = await make.offer(development, { endsAt: "2999-01-01T00:00:00.000Z" });
  const media = await make.media(development, { url });
  const phase = await make.development({
    name: "Withy Meadows",
    status: "draft",
    plots: [{ status: "coming_soon" }],
  });
  await make.release(phase, { releaseAt: "2999-01-01T00:00:00.000Z" });
  await loadPlaces(server);
  await succeed(server.guest.get(`/developments/${development.id}/nearby`));
  return { development, buyer, phone, viewing, offer, media };
};

/** Every row of every table that the engine itself lists, in the same order on both engines. */
export const snapshot = async ({ db }) => {
  const contents = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
};

export const takeBackup = async (t, server) => {
  const folder = path.join(await temporaryFolder(t), "backup");
  await backUp(server, folder);
  return folder;
};
