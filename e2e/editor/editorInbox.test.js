import assert from "node:assert/strict";
import { test } from "node:test";
import { saveAccount } from "../../server/accounts/users.js";
import { startServer } from "../../server/test/server.js";
import { dayFromToday, viewingRequest } from "../../server/test/builders/viewings.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { answer, EDITOR, fill, openEditor } from "../support/editor.js";
import { untilStored } from "../support/network.js";
import { openTab, press, see, seeNo } from "../support/see.js";
import { signIn } from "../support/signIn.js";

const editorTab = (page, name = /^Editor/) => page.getByRole("tab", { name, exact: true });

test("acceptance check 8: a request made offline appears as new in the editor's inbox", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development();
  const buyer = await openApp(server, `/developments/${id}/contact`);
  await see(buyer, "Larkfield Rise sales suite");
  await buyer.context().setOffline(true);
  await fill(buyer, { "Your name": "Ada Okafor", "Phone number": "07700900123" });
  await buyer.getByLabel("Preferred date").fill(dayFromToday(7));
  await press(buyer, "Send");
  await see(buyer, "Waiting to send");
  await buyer.context().setOffline(false);
  await see(buyer, "Request sent");

  const page = await openEditor(server);
  await press(page, /^Viewing requests\s*1 new/);
  const card = page.getByTestId("request-card");
  await card.getByRole("radio", { name: "New", checked: true }).waitFor();
  await see(card, "Call 07700 900123");

  await press(card, "Contacted", "radio");
  await card.getByRole("radio", { name: "Contacted", checked: true }).waitFor();
  await editorTab(page, "Editor").waitFor();
  await press(page.getByRole("radiogroup", { name: "Show" }), "New", "radio");
  await see(page, "No new requests");

  await press(page, "All", "radio");
  await press(page, "Delete the request from Ada Okafor");
  await answer(page, "Delete");
  await see(page, "No requests yet");
});

test("a link to the Editor survives a reload, and signing out leaves nothing for the next editor", async (t) => {
  const server = await startServer(t);
  const released = await server.make.development();
  await server.make.development({ name: "Secret Field", status: "draft" });
  await server.guest.post("/viewing-requests", viewingRequest(released, { name: "Ada Okafor" }));
  const page = await openEditor(server, "/inbox");
  await page.waitForURL("/editor/inbox");
  await untilStored(page, EDITOR.email);
  await page.reload();
  await see(page, "Ada Okafor");
  await press(page, "Back");
  await see(page, "Secret Field");
  await assertAccessible(page);

  await openTab(page, "Account");
  await press(page, /Sign out/);
  await editorTab(page).waitFor({ state: "hidden" });
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), /Secret|Okafor/);

  const next = { ...EDITOR, email: "next@example.com" };
  await saveAccount(server.db, { ...next, role: "editor" });
  const recover = server.faults.add({ path: "/api/editor", status: 500 });
  await signIn(page, next);
  await openTab(page, "Editor");
  await see(page, "We couldn’t load your developments");
  await seeNo(page, "Secret Field");
  recover();
  await press(page, "Retry");
  await see(page, "No developments yet");
});

test("a buyer who follows a link to the Editor is told why not, and downloads none of it", async (t) => {
  const server = await startServer(t);
  await saveAccount(server.db, { ...EDITOR, role: "buyer" });
  const urls = [];
  const prepare = (page) => page.on("request", (request) => urls.push(request.url()));
  const page = await openApp(server, "/editor", { prepare });
  await see(page, "For sales editors");
  await assertAccessible(page);

  await signIn(page, EDITOR);
  await see(page, /is not an editor’s account/);
  assert.equal(await editorTab(page).count(), 0);
  assert.deepEqual(
    urls.filter((url) => /Editor|api\/editor/.test(url)),
    [],
  );
});
