import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ALERTS_OFF, nextListeningSince, wantsAlert, wasListening } from "./audience.js";

const on = (...developmentIds) => ({ ...ALERTS_OFF, enabled: true, developmentIds });

test("new developments need the scope of all developments", () => {
  const release = { kind: "new_development", developmentId: "a" };
  assert.equal(wantsAlert(on(), release), true);
  assert.equal(wantsAlert(on("a"), release), false);
  assert.equal(wantsAlert(ALERTS_OFF, release), false);
});

test("an offer goes to those whose scope includes its development", () => {
  const offer = { kind: "offer", developmentId: "a" };
  assert.equal(wantsAlert(on(), offer), true);
  assert.equal(wantsAlert(on("a", "b"), offer), true);
  assert.equal(wantsAlert(on("b"), offer), false);
  assert.equal(wantsAlert({ ...on("a"), enabled: false }, offer), false);
});

test("saved plots have a switch of their own", () => {
  const news = { kind: "saved_plot", developmentId: "a" };
  assert.equal(wantsAlert(on(), news), false);
  assert.equal(wantsAlert({ ...ALERTS_OFF, savedPlots: true }, news), true);
});

test("an alert is due exactly when it has been wanted from its moment until now", () => {
  const preferences = fc.record({
    enabled: fc.boolean(),
    developmentIds: fc.subarray(["a", "b"]),
    savedPlots: fc.boolean(),
  });
  const alert = fc.record({
    kind: fc.constantFrom("new_development", "offer", "saved_plot"),
    developmentId: fc.constantFrom("a", "b"),
  });
  const property = fc.property(
    fc.array(fc.oneof(preferences, alert), { size: "medium" }),
    (steps) => {
      let [current, since, due] = [ALERTS_OFF, {}, []];
      const sent = [];
      for (const step of steps) {
        if (step.kind) {
          sent.push({ ...step, version: sent.length + 1 });
          due.push(sent.at(-1));
        } else {
          current = step;
          since = nextListeningSince(since, current, sent.length);
        }
        due = due.filter((each) => wantsAlert(current, each));
        assert.deepEqual(
          sent.filter((each) => wasListening(since, each)),
          due,
        );
      }
    },
  );
  fc.assert(property, { seed: 5 });
});
