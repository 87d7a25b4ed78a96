import assert from "node:assert/strict";
import { test } from "node:test";
import { optionalText, text } from "./text.js";

const name = text("Name", { min: 2, max: 30 });
const problemWith = (value) => name.safeParse(value).error?.issues[0].message;

test("text is trimmed and otherwise kept as typed", () => {
  for (const typed of ["Siân O'Neill-Đặng", '<b>"x"</b>; --', "🏡 home"]) {
    assert.equal(name.parse(` ${typed}\n`), typed);
  }
});

test("each refusal names the field", () => {
  assert.equal(problemWith(undefined), "Name is required.");
  assert.equal(problemWith(12), "Name must be text.");
  assert.equal(problemWith(" a "), "Name must be at least 2 characters.");
  assert.equal(problemWith("a".repeat(31)), "Name must be at most 30 characters.");
  for (const unstorable of ["a\u0000b", "a\ud83c", "\udfe1b"]) {
    assert.equal(problemWith(unstorable), "Name has a character that cannot be saved.");
  }
});

test("optional text that is blank becomes null", () => {
  const note = optionalText("Note", { max: 10 });
  assert.deepEqual(
    ["  ", null, undefined].map((value) => note.parse(value)),
    [null, null, undefined],
  );
});
