import assert from "node:assert/strict";
import { test } from "node:test";
import { saveAccount } from "../../server/accounts/users.js";
import { viewingRequest } from "../../server/test/builders/viewings.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import {
  aPicture,
  EDITOR,
  field,
  fill,
  heading,
  openEditor,
  pickFile,
  saveTo,
  upload,
} from "../support/editor.js";
import { recordRequests } from "../support/network.js";
import { openTab, press, see, seeNo } from "../support/see.js";
import { signIn } from "../support/signIn.js";

const HERO = "Hero picture or video";
const CHANGED = { ...EDITOR, password: "changed on another device" };

const withClock = { prepare: (page) => page.clock.install() };

const changePassword = (server) =>
  saveAccount(server.db, { ...CHANGED, role: "editor", allDevelopments: true });

/** The next poll meets the 401. */
const lapse = async (server, page) => {
  await changePassword(server);
  await page.clock.fastForward(30_000);
  await heading(page, "Sign in to carry on");
};

const typeIntoDraft = async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development({ name: "Secret Field", status: "draft" });
  const page = await openEditor(server, `/developments/${id}/details`, withClock);
  await fill(page, { Summary: "Secret words" });
  const colleague = await server.make.editor();
  const stored = async () => (await colleague.get(`/editor/developments/${id}`)).body;
  return { server, page, stored };
};

/** Tries the title, storage, the text on show, the screen reader's tree and the Tab key. */
const assertOutOfReach = async (page, secret) => {
  assert.doesNotMatch(await page.title(), secret);
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), secret);
  assert.doesNotMatch(await page.locator("body").innerText(), secret);
  const devTools = await page.context().newCDPSession(page);
  assert.doesNotMatch(JSON.stringify(await devTools.send("Accessibility.getFullAXTree")), secret);
  for (let count = 0; count < 12; count++) {
    await page.keyboard.press("Tab");
    assert.equal(await page.locator("[aria-hidden=true] :focus").count(), 0);
  }
  await assertAccessible(page);
};

test("an editor who is signed out mid-form gets back the form, its text and its uploads", async (t) => {
  const { server, page, stored } = await typeIntoDraft(t);
  await upload(page, HERO);
  await press(page, "Choose on the map");
  const address = page.url();

  await lapse(server, page);
  await assertOutOfReach(page, /Secret|Done/);
  const requests = recordRequests(page);
  await page.clock.fastForward(120_000);
  await openTab(page, "Search");
  await openTab(page, "Editor");
  await heading(page, "Sign in to carry on");
  assert.doesNotMatch(requests.join(), /editor/);

  await signIn(page, CHANGED);
  await page.waitForURL(address);
  assert.equal(await field(page, "Summary").inputValue(), "Secret words");
  await saveTo(page, "Editor");
  const { summary, heroMediaUrl } = await stored();
  assert.equal(summary, "Secret words");
  assert.match(heroMediaUrl, /^\/media\//);
});

test("a save or an upload that meets the 401 can be tried again after signing in", async (t) => {
  const { server, page, stored } = await typeIntoDraft(t);
  server.faults.add({ path: "/api/editor/media", status: 401, times: 1 });
  await pickFile(page, `Choose: ${HERO}`, await aPicture());
  await signIn(page, EDITOR);
  await press(page, `Try again: ${HERO}`);
  await page.getByRole("button", { name: `Replace: ${HERO}` }).waitFor();
  await seeNo(page, "You’re signed in");

  server.faults.add({ method: "PATCH", path: "/api/editor", status: 401, times: 1 });
  await press(page, "Save");
  await signIn(page, EDITOR);
  await see(page, "Not saved. You were signed out before this went through.");
  await saveTo(page, "Editor");
  assert.equal((await stored()).summary, "Secret words");
});

test("another editor who signs in finds nothing of the last one's", async (t) => {
  const { server, page } = await typeIntoDraft(t);
  const next = { ...EDITOR, email: "next@example.com" };
  await saveAccount(server.db, { ...next, role: "editor" });
  await lapse(server, page);

  await signIn(page, next);

  await see(page, "No developments yet");
  assert.doesNotMatch(await page.content(), /Secret/);
});

test("a buyer's details go out of reach, even from an open question, and a reload forgets them", async (t) => {
  const server = await startServer(t);
  const released = await server.make.development();
  await server.guest.post("/viewing-requests", viewingRequest(released, { name: "Ada Okafor" }));
  const page = await openEditor(server, "/inbox", withClock);
  await press(page, "Delete the request from Ada Okafor");

  await lapse(server, page);
  await assertOutOfReach(page, /Okafor/);

  await page.reload();
  await heading(page, "For sales editors");
  assert.equal(await page.getByRole("tab", { name: /^Editor/ }).count(), 0);
});

test("the browser's title stops naming a draft", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development({ name: "Secret Field", status: "draft" });
  const page = await openEditor(server, `/developments/${id}`, withClock);
  await page.waitForFunction(() => document.title.includes("Secret Field"));

  await lapse(server, page);

  await page.waitForFunction(() => document.title === "Editor · New Homes");
});
