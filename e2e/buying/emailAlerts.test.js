import assert from "node:assert/strict";
import { test } from "node:test";
import { saveAccount } from "../../server/accounts/users.js";
import { PUBLIC_URL, startMailing } from "../../server/test/builders/mail.js";
import { until } from "../../server/test/until.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { press, see } from "../support/see.js";
import { fillCredentials } from "../support/signIn.js";

const BUYER = { email: "buyer@example.com", password: "a long enough password" };

test("a buyer confirms their address, is mailed a release, and unsubscribes from it", async (t) => {
  const { server, mailbox, delivered } = await startMailing(t);
  await saveAccount(server.db, { ...BUYER, role: "buyer" });
  const page = await openApp(server, "/account");
  await press(page, "Also by e-mail", "switch");
  await fillCredentials(page, BUYER);
  await page.keyboard.press("Enter");

  const { code } = await mailbox.next();
  await page.getByLabel("Code", { exact: true }).fill("22222222");
  await press(page, "Confirm address");
  await see(page, "That code is wrong or has expired.");
  await assertAccessible(page);
  await page.getByLabel("Code", { exact: true }).fill(code);
  await press(page, "Confirm address");
  await see(page, "Nothing is e-mailed until you switch on an alert above.");
  await press(page, "Offers and new developments", "switch");
  await see(page, `Your alerts also go to ${BUYER.email}.`);
  await until(() =>
    server.db
      .selectFrom("alertPreferences")
      .select("userId")
      .where("consentedAt", "is not", null)
      .executeTakeFirst(),
  );

  await server.make.development();
  const { html } = (await delivered()).at(-1);
  await page.goto("about:blank");
  await page.setContent(html.replaceAll(PUBLIC_URL, server.origin));
  await see(page, "New development: Larkfield Rise");
  await assertAccessible(page);
  await press(page, "Unsubscribe", "link");
  await see(page, "Stop alerts by e-mail?");
  await press(page, "Unsubscribe");
  await see(page, "You are unsubscribed");
  await server.make.development();
  assert.deepEqual(await delivered(), []);
});
