import assert from "node:assert/strict";
import { test } from "node:test";
import { saveAccount } from "../../server/accounts/users.js";
import { makePicture } from "../../server/test/builders/pictures.js";
import { startServer } from "../../server/test/server.js";
import { until } from "../../server/test/until.js";
import { dayFromToday } from "../../server/test/builders/viewings.js";
import { openApp } from "../support/app.js";
import { EDITOR, fill } from "../support/editor.js";
import { untilStored } from "../support/network.js";
import { everyScreen, fillCatalogue } from "../support/screens.js";
import { press, see, text } from "../support/see.js";
import { signIn } from "../support/signIn.js";
import { visit } from "../support/visit.js";

const FAILURES = [
  { hang: true },
  { status: 401 },
  { status: 403 },
  { status: 503 },
  { html: true },
];
const DELAY = { delayMs: 250 };
const SIGNED_OUT =
  /^(For sales editors|Sign in to carry on|You’ve been signed out|No favourites yet)$/;

/** No fake clock reaches a request's timeout. One that has none still waits for ever. */
const shortenTimeouts = (isImpatient) => {
  window.isImpatient = isImpatient;
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    if (window.isImpatient) this.timeout = Math.min(this.timeout, 200);
    send.call(this, body);
  };
};

const storageOf = (page) => page.evaluate(() => ({ ...localStorage }));
const only = (rows, pattern) =>
  Object.fromEntries(Object.entries(rows).filter(([key]) => pattern.test(key)));
const KEPT = /^(catalogue:1:[\w-]{36}|state:(outbox|compare))$/;

const settle = async (page, path, words) => {
  await visit(page, path);
  try {
    await see(page, words);
    await page.locator("[role=progressbar]:visible").first().waitFor({ state: "hidden" });
  } catch (cause) {
    assert.fail(`${path} shows: ${await page.locator("body").ariaSnapshot()}\n${cause.message}`);
  }
  assert.equal(await text(page, "Something went wrong").count(), 0, path);
};

/** The storage of a guest with a favourite and a queued request, and of a signed-in editor. */
const usePhones = async (server, { development }) => {
  const [plot] = development.plots;
  const guest = await openApp(server, `/plots/${plot.id}`);
  await press(guest, "Save plot 1 to favourites");
  await press(guest, "Add to compare");
  await settle(guest, `/developments/${development.id}/nearby`, "Within 2 km");
  await visit(guest, `/developments/${development.id}/contact`);
  await fill(guest, { "Your name": "Sam Lee", "Phone number": "07700900123" });
  await guest.getByLabel("Preferred date").fill(dayFromToday(7));
  server.faults.add({ method: "POST", path: "/viewing-requests", drop: true });
  await press(guest, "Send");
  await see(guest, "Waiting to send");
  await untilStored(guest, "Living room");

  await saveAccount(server.db, { ...EDITOR, role: "editor", allDevelopments: true });
  const editor = await openApp(server, "/editor");
  await signIn(editor, EDITOR);
  await untilStored(editor, EDITOR.email);

  const stored = { guest: await storageOf(guest), editor: await storageOf(editor) };
  await Promise.all([guest, editor].map((page) => page.context().close()));
  server.faults.clear();
  return stored;
};

test("every screen settles whatever the server does, and loses nothing", async (t) => {
  const server = await startServer(t, { env: { LOG_LEVEL: "silent" } });
  const records = await fillCatalogue(server, await makePicture(server));
  const stored = await usePhones(server, records);
  const screensOf = (person) => everyScreen(records).filter((one) => one.person === person);

  const launch = async (sub, rows, isImpatient = false) => {
    const localStorage = Object.entries(rows).map(([name, value]) => ({ name, value }));
    const page = await openApp(server, "/privacy", {
      reducedMotion: "reduce",
      storageState: { cookies: [], origins: [{ origin: server.origin, localStorage }] },
      prepare: (opening) => opening.addInitScript(shortenTimeouts, isImpatient),
    });
    sub.after(() => page.context().close().then(server.faults.clear));
    await see(page, "Browsing as a guest");
    return page;
  };

  for (const fault of [...FAILURES, DELAY]) {
    const name = JSON.stringify(fault);
    const expected = ({ person, shows, lacks }, hasCopy) => {
      if (fault.status === 401 && person === "editor") return SIGNED_OUT;
      // A refusal takes an editor's copy away, since their access may have been withdrawn.
      if (fault.status === 403 && person === "editor" && hasCopy) {
        return new RegExp(`${shows.source}|${lacks.source}`);
      }
      return hasCopy || fault === DELAY ? shows : lacks;
    };
    const tour = async (page, person, { hasCopy }) => {
      for (const one of screensOf(person)) await settle(page, one.path, expected(one, hasCopy));
    };

    for (const person of ["guest", "editor"]) {
      await t.test(`${name}, ${person}, with nothing cached`, async (sub) => {
        server.faults.add(fault);
        const page = await launch(sub, only(stored[person], /^(state:|session)/), fault.hang);
        await tour(page, person, { hasCopy: false });
      });
    }

    await t.test(`${name}, guest, with a cache and a queue`, async (sub) => {
      server.faults.add(fault);
      const page = await launch(sub, stored.guest, fault.hang);
      await tour(page, "guest", { hasCopy: true });
      if (fault !== DELAY) {
        assert.deepEqual(only(await storageOf(page), KEPT), only(stored.guest, KEPT));
      }
    });

    await t.test(`${name}, editor, after a first look`, async (sub) => {
      const page = await launch(sub, stored.editor);
      for (const { path, shows } of screensOf("editor").slice(0, 7))
        await settle(page, path, shows);
      server.faults.add(fault);
      await page.evaluate((isOn) => (window.isImpatient = isOn), fault.hang);
      await visit(page, "/editor");
      if (fault.status === 401) await see(page, SIGNED_OUT);
      await tour(page, "editor", { hasCopy: true });
    });
  }

  const editor = await server.make.editor();
  const inbox = async () => (await editor.get("/editor/viewing-requests")).body;
  await until(async () => (await inbox()).length > 0);
  assert.deepEqual(
    (await inbox()).map(({ name }) => name),
    ["Sam Lee"],
  );
});
