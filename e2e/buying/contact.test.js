import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { dayFromToday } from "../../server/test/builders/viewings.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { press, see, seeNo } from "../support/see.js";

const NAME = "Siân O'Neill-Đặng";
const PHONE_RULE = "Enter a UK phone number, such as 07700 900123.";

const setUp = async (t, fields) => {
  const server = await startServer(t);
  const development = await server.make.development(fields);
  const editor = await server.make.editor();
  const inbox = async () => (await editor.get("/editor/viewing-requests")).body;
  return { server, development, inbox, contactPath: `/developments/${development.id}/contact` };
};

const fillIn = async (page, { phone = "07700900123", day = dayFromToday(7) } = {}) => {
  await page.getByLabel("Your name").fill(NAME);
  await page.getByLabel("Preferred date").fill(day);
  await page.getByLabel("Message (optional)").fill("After 4 pm, please.");
  await page.getByLabel("Phone number").fill(phone);
};

const sendButton = (page, state) =>
  page.getByRole("button", { name: "Send", exact: true, ...state });

test("acceptance check 8: a request made offline reaches the inbox as new on reconnecting", async (t) => {
  const { server, contactPath, inbox } = await setUp(t);
  const page = await openApp(server, contactPath);
  await see(page, "Larkfield Rise sales suite");

  await page.context().setOffline(true);
  await fillIn(page);
  await press(page, "Send");
  await see(page, "Waiting to send");
  await seeNo(page, "Request sent");
  assert.deepEqual(await inbox(), []);

  await page.context().setOffline(false);
  await see(page, "Request sent");
  assert.deepEqual(
    (await inbox()).map(({ name, phone, state }) => ({ name, phone, state })),
    [{ name: NAME, phone: "+447700900123", state: "new" }],
  );
  await assertAccessible(page);
});

test("acceptance check 9: the phone number 12345 gets an inline error, and Send is disabled", async (t) => {
  const { server, contactPath } = await setUp(t);
  const page = await openApp(server, contactPath);
  await fillIn(page);
  await sendButton(page, { disabled: false }).waitFor();

  await page.getByLabel("Phone number").fill("12345");

  await see(page, PHONE_RULE);
  assert.ok(await sendButton(page).isDisabled());
  await assertAccessible(page);
});

test("a request from a plot names it, and another must wait 30 seconds, even after a restart", async (t) => {
  const { server, development, inbox } = await setUp(t);
  const page = await openApp(server, `/plots/${development.plots[0].id}`, {
    prepare: (opening) => opening.clock.setFixedTime(Date.now()),
  });
  await press(page, "Arrange a viewing");
  await see(page, "About Plot 1 · The Alder");
  await fillIn(page, { phone: "+44 (0)20 7946 0123" });
  await press(page, "Send");
  await see(page, "Request sent");
  const [{ plotNumber, phone }] = await inbox();
  assert.deepEqual([plotNumber, phone], ["1", "+442079460123"]);

  await page.reload();
  await fillIn(page);
  await see(page, "You can send another in 30 seconds.");
  assert.ok(await sendButton(page).isDisabled());

  await page.clock.setFixedTime(Date.now() + 30_000);
  await sendButton(page, { disabled: false }).waitFor();
});

test("a date that the server refuses keeps the form open, ready to correct at once", async (t) => {
  const { server, contactPath, inbox } = await setUp(t);
  const page = await openApp(server, contactPath, {
    prepare: (opening) => opening.clock.setFixedTime(`${dayFromToday(20)}T12:00Z`),
  });
  await fillIn(page, { day: dayFromToday(100) });
  await press(page, "Send");

  await see(page, "Choose a date between today and 90 days from now.");
  assert.equal(await page.getByLabel("Your name").inputValue(), NAME);

  await page.getByLabel("Preferred date").fill(dayFromToday(30));
  await press(page, "Send");
  await see(page, "Request sent");
  assert.equal((await inbox()).length, 1);
});

test("with nothing available, registering interest takes only a name and a number", async (t) => {
  const { server, contactPath, inbox } = await setUp(t, { plots: [{ status: "sold" }] });
  const page = await openApp(server, contactPath);
  await page.getByRole("heading", { name: "Register interest" }).waitFor();
  await seeNo(page, "Arrange a viewing");

  await page.getByLabel("Your name").fill(NAME);
  await page.getByLabel("Phone number").fill("07700900123");
  await press(page, "Send");
  await press(page, "Send another request");
  assert.equal((await inbox())[0].preferredDate, dayFromToday(0));
  assert.equal(await page.getByLabel("Preferred date").inputValue(), dayFromToday(0));
});

test("correcting the middle of a phone number leaves the caret there", async (t) => {
  const { server, contactPath } = await setUp(t);
  const page = await openApp(server, contactPath);
  const phone = page.getByLabel("Phone number");
  await phone.pressSequentially("07811900123");
  for (const key of [...Array(7).fill("ArrowLeft"), ...Array(3).fill("Backspace"), ..."700"]) {
    await phone.press(key);
  }
  assert.equal(await phone.inputValue(), "07700 900123");
});

const askAboutPlot = async (t) => {
  const made = await setUp(t, { plots: [{ status: "reserved" }, {}] });
  const [plot] = made.development.plots;
  const page = await openApp(made.server, `/plots/${plot.id}`);
  await press(page, "Arrange a viewing");
  await see(page, "About Plot 1 · The Alder · Reserved");
  return { ...made, plot, page };
};

test("a plot that sells while the form is open is said to be sold, and left out", async (t) => {
  const { server, plot, page, inbox } = await askAboutPlot(t);
  await fillIn(page);
  await server.change.plot(plot.id, { status: "sold" });
  await see(page, "Plot 1 · The Alder is sold");
  await press(page, "Send");
  await see(page, "Request sent");
  assert.equal((await inbox())[0].plotId, null);
});

test("the next request is not about the last one's plot", async (t) => {
  const { plot, page, inbox } = await askAboutPlot(t);
  await fillIn(page);
  await press(page, "Send");
  await press(page, "Send another request");
  await page.getByLabel("Your name").waitFor();
  await seeNo(page, /^About Plot/);
  assert.equal((await inbox())[0].plotId, plot.id);
});

test("coming back to Contact from another tab is not about the earlier plot", async (t) => {
  const { page } = await askAboutPlot(t);
  for (const name of ["Site view", "Contact"]) await page.getByRole("tab", { name }).click();
  await page.getByRole("heading", { name: "Arrange a viewing" }).waitFor();
  await seeNo(page, /^About Plot/);
});

test("a restored draft shows what is wrong with it, and a right one can be sent", async (t) => {
  const { page } = await askAboutPlot(t);
  const leaveAndReturn = async () => {
    await press(page, "Back");
    await page.getByLabel("Your name").waitFor({ state: "detached" });
    await press(page, "Arrange a viewing");
  };
  await fillIn(page, { phone: "0770" });
  await leaveAndReturn();
  await see(page, PHONE_RULE);

  await fillIn(page);
  await leaveAndReturn();
  await press(page, "Send");
  await see(page, "Request sent");
});
