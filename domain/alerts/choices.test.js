import assert from "node:assert/strict";
import { test } from "node:test";
import { withDevelopment, withoutDevelopment } from "./choices.js";

const on = (...developmentIds) => ({ enabled: true, developmentIds, savedPlots: true });

test("adding a development never narrows a scope, nor revives an old one", () => {
  assert.deepEqual(withDevelopment(on(), "a"), on());
  assert.deepEqual(withDevelopment(on("b"), "a"), on("b", "a"));
  assert.deepEqual(withDevelopment({ ...on("b"), enabled: false }, "a"), on());
});

test("removing the last development never means all", () => {
  assert.deepEqual(withoutDevelopment(on("a", "b"), "a"), on("b"));
  assert.deepEqual(withoutDevelopment(on("a"), "a"), { ...on(), enabled: false });
});
