import assert from "node:assert/strict";
import { test } from "node:test";
import { findUserByEmail, saveAccount } from "../../server/accounts/users.js";
import { startMailbox } from "../../server/test/mailbox.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { untilStored } from "../support/network.js";
import { press, see } from "../support/see.js";
import { fillCredentials, signIn } from "../support/signIn.js";

const SAM = { email: "sam@example.com", password: "correct horse battery" };

const seeGuest = (page) => see(page, "Guest");

test("a buyer registers, stays signed in, signs out and in, and deletes the account", async (t) => {
  const server = await startServer(t);
  const page = await openApp(server, "/account");
  await seeGuest(page);
  await assertAccessible(page);

  await press(page, "Create an account");
  await fillCredentials(page, { ...SAM, password: "short" });
  await press(page, "Create account");
  await see(page, "Use at least 8 characters.");
  await assertAccessible(page);
  await fillCredentials(page, SAM);
  await press(page, "Create account");
  await see(page, SAM.email);
  await page.waitForURL("**/account");

  await untilStored(page, SAM.email);
  await page.reload();
  await see(page, SAM.email);
  await assertAccessible(page);
  await press(page, "Sign out");
  await seeGuest(page);

  await signIn(page, SAM);
  await press(page, "Delete account");
  await see(page, /Viewing requests stay with the sales suite/);
  await press(page, "Delete my account");
  await seeGuest(page);
  assert.equal(await findUserByEmail(server.db, SAM.email), undefined);
});

test("a forgotten password is replaced with an e-mailed code", async (t) => {
  const mailbox = await startMailbox(t);
  const server = await startServer(t, { env: { SMTP_URL: mailbox.smtpUrl } });
  await saveAccount(server.db, SAM);
  const page = await openApp(server, "/account");
  const changed = { ...SAM, password: "a different sentence" };

  await press(page, "Sign in");
  await fillCredentials(page, changed);
  await page.keyboard.press("Enter");
  await see(page, "That e-mail address and password do not match.");
  await assertAccessible(page);

  await press(page, "Forgotten your password?");
  await press(page, "Send me a code");
  await page.getByRole("textbox", { name: "Code" }).fill((await mailbox.next()).code);
  await page.getByRole("textbox", { name: "New password" }).fill(changed.password);
  await assertAccessible(page);
  await press(page, "Change password");

  await see(page, SAM.email);
  await page.waitForURL("**/account");
  assert.equal((await server.guest.post("/auth/session", changed)).status, 200);
});

test("without a mail server, the app says whom to contact, as the privacy notice does", async (t) => {
  const server = await startServer(t, { env: { SUPPORT_CONTACT: "help@example.com" } });
  const page = await openApp(server, "/forgot-password");
  await see(page, "Contact help@example.com and ask for a new password.");

  await page.goto("/privacy");
  await see(page, /what we hold about you, contact help@example.com/);
  await assertAccessible(page);
});

test("signing out in one tab signs out the others", async (t) => {
  const server = await startServer(t);
  await saveAccount(server.db, SAM);
  const first = await openApp(server, "/account");
  await signIn(first, SAM);
  await untilStored(first, SAM.email);
  const second = await first.context().newPage();
  await second.goto("/account");

  await press(second, "Sign out");

  await see(first, "You’ve been signed out");
});
