// Walks the table, so a new fact is tested without being named here.
import assert from "node:assert/strict";
import { test } from "node:test";
import {
  describeFacts,
  factsForPlot,
  LISTING_FACTS,
  SHARED_FACTS,
  wordFact,
} from "../../domain/catalogue/listingFacts.js";
import { readFact } from "../priceList/readPriceList.js";
import { fileForm } from "../test/builders/uploads.js";
import { startServer } from "../test/server.js";
import { detailShape } from "./shapes.js";

/** A value at the fact's limit, and one past it. */
const valuesFor = ({ kind, options, max }) => {
  if (kind === "choice") return [Object.keys(options).at(-1), "neither"];
  return kind === "text" ? ["x".repeat(max), "x".repeat(max + 1)] : [max, max + 1];
};

test("every listing fact", async (t) => {
  const server = await startServer(t);
  const editor = await server.make.editor();

  for (const [field, fact] of Object.entries(LISTING_FACTS)) {
    const [good, bad] = valuesFor(fact);
    const { id, plots } = await server.make.development({ plots: [{}, {}, {}] });
    const seenByBuyer = async (at) => {
      const development = detailShape.parse((await server.guest.get(`/developments/${id}`)).body);
      return factsForPlot(development.plots[at], development);
    };
    const assertSaves = async (path, at) => {
      assert.equal((await seenByBuyer(at))[field] ?? null, null);
      assert.ok((await editor.patch(path, { [field]: bad })).body.error.fields[field]);
      assert.equal((await editor.patch(path, { [field]: good })).body[field], good);
      assert.equal((await seenByBuyer(at))[field], good);
    };

    await t.test(`${field} is saved on a plot within its limits, and worded`, async () => {
      await assertSaves(`/editor/plots/${plots[0].id}`, 0);
      const labels = describeFacts(await seenByBuyer(0)).map(({ label }) => label);
      assert.deepEqual(labels, fact.isShownElsewhere ? [] : [fact.label]);
      assert.equal(readFact(fact, wordFact(fact, good)), good);
    });

    if (fact.column) {
      await t.test(`${field} is set by a price list's "${fact.label}" column`, async () => {
        const apply = async (cell) => {
          const list = fileForm(`Plot,Price,${fact.label}\n2,450000,"${cell}"`);
          return (await editor.post(`/editor/developments/${id}/price-list?apply=true`, list)).body;
        };
        assert.equal((await apply(bad)).errors.length, 1);
        const [{ before, after }] = (await apply(wordFact(fact, good))).changes;
        assert.deepEqual([before[field], after[field]], [null, good]);
        assert.equal((await apply("")).unchangedCount, 1);
        assert.equal((await seenByBuyer(1))[field], good);
      });
    }

    if (field in SHARED_FACTS) {
      await t.test(`${field} passes from a development to its plots`, () =>
        assertSaves(`/editor/developments/${id}`, 2),
      );
    }
  }
});
