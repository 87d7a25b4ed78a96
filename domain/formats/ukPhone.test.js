import assert from "node:assert/strict";
import { test } from "node:test";
import { formatUkPhone, toUkE164 } from "./ukPhone.js";

test("a UK number is accepted however it is typed or pasted", () => {
  for (const typed of [
    "07700 900123",
    "+44 7700 900123",
    "0044 7700-900123",
    "+44 (0)7700 900123",
    "\u202a+44 7700 900123\u202c",
  ]) {
    assert.equal(toUkE164(typed), "+447700900123", typed);
  }
  assert.equal(toUkE164("(020) 7946 0123"), "+442079460123");
});

test("other numbers are refused", () => {
  for (const typed of [
    "12345",
    "00000 000000",
    "+33 6 12 34 56 78",
    "07700 90012",
    "07700 9001234",
    "",
  ]) {
    assert.equal(toUkE164(typed), null, typed);
  }
});

test("a number is shown in its usual groups", () => {
  assert.deepEqual(["+447700900123", "+442079460123", "+441134960123"].map(formatUkPhone), [
    "07700 900123",
    "020 7946 0123",
    "0113 496 0123",
  ]);
});
