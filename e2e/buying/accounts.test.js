import assert from "node:assert/strict";
import { test } from "node:test";
import { findUserByEmail, saveAccount } from "../../server/accounts/users.js";
import { dayFromToday } from "../../server/test/builders/viewings.js";
import { startMailbox } from "../../server/test/mailbox.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { fill } from "../support/editor.js";
import { untilStored } from "../support/network.js";
import { openTab, press, see, seeNo } from "../support/see.js";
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
  const mend = mailbox.refuseAt("onConnect");
  await press(page, "Send me a code");
  await see(page, "We couldn’t send e-mail just now. Try again later.");
  mend();
  await press(page, "Send me a code");
  await see(page, /a code is on its way/);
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

/** Sam's Favourites, with one saved plot, and a second tab on Account. */
const openTwoTabs = async (t, options) => {
  const server = await startServer(t);
  const { id } = await server.make.development();
  await saveAccount(server.db, SAM);
  const first = await openApp(server, "/account", options);
  await signIn(first, SAM);
  await openTab(first, "Search");
  await press(first, "Save plot 1 to favourites");
  await openTab(first, "Favourites");
  await see(first, "1 saved plot");
  await untilStored(first, SAM.email);
  const second = await first.context().newPage();
  await second.goto("/account");
  return { server, id, first, second };
};

for (const buttons of [["Sign out"], ["Delete account", "Delete my account"]]) {
  test(`“${buttons[0]}” in one tab takes the account and its favourites from the others`, async (t) => {
    const { first, second } = await openTwoTabs(t);

    for (const button of buttons) await press(second, button);

    await seeNo(first, "1 saved plot");
    await openTab(first, "Account");
    await seeGuest(first);
  });
}

test("a 401 in one tab leaves the favourites in the others, until their owner signs out", async (t) => {
  const { server, first, second } = await openTwoTabs(t);
  await see(second, SAM.email);
  const changed = { ...SAM, password: "a different sentence" };
  await saveAccount(server.db, changed);
  await second.reload();
  await openTab(first, "Account");
  await see(first, "You’ve been signed out");
  await openTab(first, "Favourites");
  await see(first, "1 saved plot");

  await signIn(second, changed);
  await press(second, "Sign out");

  await seeNo(first, "1 saved plot");
});

test("a tab that follows a sign-out keeps the request that another has waiting to send", async (t) => {
  // The first tab's queue holds its favourite, so tidying up rewrites the row.
  const prepare = (page) =>
    page.context().route(/api\/(favourites\/|viewing-requests)/, (route) => route.abort());
  const { id, first, second } = await openTwoTabs(t, { prepare });
  await second.goto(`/developments/${id}/contact`);
  await fill(second, { "Your name": "Ada Okafor", "Phone number": "07700900123" });
  await second.getByLabel("Preferred date").fill(dayFromToday(7));
  await press(second, "Send");
  await see(second, "Waiting to send");
  await second.goto("/account");
  // Either tab may write last, so what matters is that no write leaves the request out.
  await second.evaluate(() =>
    window.addEventListener("storage", ({ key, newValue }) => {
      window.wasDropped ||= key === "state:outbox" && !newValue.includes("Ada Okafor");
    }),
  );

  await press(second, "Sign out");
  await press(second, "Sign out anyway");

  await seeNo(first, "1 saved plot");
  await openTab(first, "Account");
  await seeGuest(first);
  assert.match(await first.evaluate(() => localStorage.getItem("state:outbox")), /Ada Okafor/);
  assert.equal(await second.evaluate(() => Boolean(window.wasDropped)), false);
});
