import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatPrice, formatShortPrice, parsePrice } from "./money.js";

fc.configureGlobal({ seed: 1 });
const pounds = fc.integer({ min: 1, max: 50_000_000 });

test("a price is written as in Britain, and reads back", () => {
  fc.assert(
    fc.property(pounds, (gbp) => {
      assert.equal(formatPrice(gbp), `£${gbp.toLocaleString("en-GB")}`);
      assert.equal(parsePrice(formatPrice(gbp)), gbp);
    }),
  );
});

test("a shortened price rounds up", () => {
  assert.deepEqual([329_995, 450_000, 999_001, 1_250_000, 1_250_001].map(formatShortPrice), [
    "£330k",
    "£450k",
    "£1m",
    "£1.25m",
    "£1.26m",
  ]);
  fc.assert(fc.property(pounds, (gbp) => parsePrice(formatShortPrice(gbp)) >= gbp));
});

test("a price is read however it is typed", () => {
  for (const typed of [
    "450000",
    " £450,000 ",
    "450k",
    "450 K",
    "£ 450,000.00",
    "450\u00a0000",
    "0.45m",
    "GBP 450000",
  ]) {
    assert.equal(parsePrice(typed), 450_000, typed);
  }
});

test("an unclear price is not guessed", () => {
  for (const typed of [
    "",
    "call us",
    "450.000",
    "45,00",
    "-450000",
    "450000.50",
    "4e5",
    "€450,000",
  ]) {
    assert.equal(parsePrice(typed), null, typed);
  }
});
