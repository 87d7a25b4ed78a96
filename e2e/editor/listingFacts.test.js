// Walks the table, so a new fact is tested without being named here.
import assert from "node:assert/strict";
import { test } from "node:test";
import {
  describeFacts,
  LISTING_FACTS,
  PRICE_LIST_FACTS,
  wordFact,
} from "../../domain/catalogue/listingFacts.js";
import { mapValues } from "../../domain/mapValues.js";
import { startServer } from "../../server/test/server.js";
import { openApp } from "../support/app.js";
import { fill, openEditor, pickFile, saveTo } from "../support/editor.js";
import { press, see } from "../support/see.js";

const VALUES = mapValues(LISTING_FACTS, ({ kind, label, options, max }) => {
  if (kind === "choice") return Object.keys(options).at(-1);
  return kind === "text" ? `Some ${label}` : max;
});

test("each fact that an editor enters in a plot's form is saved, and shown to buyers", async (t) => {
  const server = await startServer(t);
  const { id, plots } = await server.make.development();
  const page = await openEditor(server, `/developments/${id}/plots`);
  await press(page, /^Plot 1/);
  await press(page, "Listing facts");
  for (const [field, { label, unit, options }] of Object.entries(LISTING_FACTS)) {
    const [name, value] = [unit ? `${label} (${unit})` : label, VALUES[field]];
    const choices = page.getByRole("radiogroup", { name });
    if (options) await choices.getByRole("radio", { name: options[value], exact: true }).click();
    else await fill(page, { [name]: String(value) });
  }
  await saveTo(page, "Plots");

  const [stored] = (await server.guest.get(`/developments/${id}`)).body.plots;
  assert.deepEqual(
    mapValues(VALUES, (_value, field) => stored[field]),
    VALUES,
  );
  const buyer = await openApp(server, `/plots/${plots[0].id}`);
  for (const { value } of describeFacts(VALUES)) await see(buyer, value);
});

test("a price list's preview shows each fact that it would set", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development();
  const page = await openEditor(server, `/developments/${id}/price-list`);
  const facts = Object.entries(PRICE_LIST_FACTS);
  const titles = facts.map(([, { label }]) => label);
  const cells = facts.map(([field, fact]) => wordFact(fact, VALUES[field]));
  const buffer = Buffer.from(`Plot,Price,${titles}\n1,450000,${cells.map((cell) => `"${cell}"`)}`);

  await pickFile(page, "Choose a file", { name: "facts.csv", mimeType: "text/csv", buffer });
  for (const cell of cells) await page.getByText(`→ ${cell}`).waitFor();
});
