import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ApiError } from "../../http/errors.js";
import { startServer } from "../../test/server.js";
import { openStream } from "../../test/stream.js";

const since = async ({ guest }, cursor) => (await guest.get(`/plots?since=${cursor}`)).body;

/** What a phone holds if it applies every answer that it is given. */
const createCopy = () => {
  const copy = { plots: new Map(), developments: new Map(), cursor: "" };
  copy.apply = (answer) => {
    for (const id of answer.removedIds) copy.plots.delete(id);
    for (const id of answer.removedDevelopmentIds) copy.developments.delete(id);
    for (const plot of answer.plots) copy.plots.set(plot.id, plot);
    for (const summary of answer.developments) copy.developments.set(summary.id, summary);
    copy.cursor = answer.cursor;
  };
  return copy;
};

test("a poll when nothing changed is tiny, and work on a draft is no change", async (t) => {
  const server = await startServer(t);
  await server.make.development();
  const { cursor } = await since(server, "");
  await server.make.development({ status: "draft" });
  const { body, headers } = await server.guest.get(`/plots?since=${cursor}`);
  assert.deepEqual(
    [body.plots, body.developments, body.removedIds, body.cursor],
    [[], [], [], cursor],
  );
  assert.ok(headers.get("content-length") < 300);
});

test("a price change sends that plot and its summary, and needs no new detail", async (t) => {
  const server = await startServer(t);
  const { plots, detailVersion } = await server.make.development({ plots: [{}, {}] });
  await server.make.development();
  const { cursor } = await since(server, "");
  await server.change.plot(plots[1].id, { priceGbp: 400_000 });
  const answer = await since(server, cursor);
  assert.deepEqual(
    answer.plots.map((plot) => plot.id),
    [plots[1].id],
  );
  assert.deepEqual(
    answer.developments.map((each) => [each.fromPriceGbp, each.detailVersion]),
    [[400_000, detailVersion]],
  );
});

test("a cursor that cannot be honoured gets everything, with reset", async (t) => {
  const server = await startServer(t);
  await server.make.development();
  const { cursor, epoch } = await since(server, "");
  const isWholeReset = async (given) => {
    const { reset, plots } = await since(server, given);
    return reset === true && plots.length === 1;
  };
  for (const given of ["nonsense", `${epoch}.999`, `${epoch}.-1`])
    assert.ok(await isWholeReset(given), given);

  const stream = await openStream(server);
  await server.db.updateTable("catalogueState").set({ epoch: "restored" }).execute();
  assert.ok(await isWholeReset(cursor));
  await stream.ended;
});

test("a phone that is very far behind starts again", async (t) => {
  const server = await startServer(t);
  const { cursor } = await since(server, "");
  await server.make.development({ plots: Array(10_001).fill({}) });
  const { reset, plots } = await since(server, cursor);
  assert.deepEqual([reset, plots.length], [true, 10_001]);
});

const index = fc.nat(2);
const EDITS = {
  reprice: ({ change }, { plot }, n) => change.plot(plot.id, { priceGbp: 1000 + n }),
  move: ({ change }, { plot }, n) =>
    change.plot(plot.id, { status: ["available", "reserved", "sold"][n] }),
  add: ({ make }, { development, unique }) => make.plot(development, { plotNumber: unique }),
  remove: ({ change }, { plot }) => change.deletePlot(plot.id),
  rename: ({ change }, { development, unique }) =>
    change.houseType(development.houseTypes[0].id, { name: unique }),
  offer: ({ make }, { development }) => make.offer(development),
  show: ({ change }, { development }) =>
    change.development(development.id, { status: "published" }),
  hide: ({ change }, { development }) => change.development(development.id, { status: "archived" }),
};
const edit = fc.record({
  kind: fc.constantFrom(...Object.keys(EDITS)),
  on: fc.nat(1),
  site: index,
  plot: index,
  n: index,
});

test("following the cursor misses no change, with writers and readers on two instances", async (t) => {
  const first = await startServer(t);
  const instances = [first, await startServer(t, { sharing: first })];
  const copy = createCopy();
  let count = 0;

  const run = async (rounds) => {
    const developments = [];
    for (const status of ["published", "published", "draft"]) {
      developments.push(await first.make.development({ status, plots: [{}, {}, {}] }));
    }
    const attempt = ({ kind, on, site, plot, n }) => {
      const development = developments[site];
      const target = { development, plot: development.plots[plot], unique: `n${count++}` };
      // A refused edit, such as an illegal move, is part of the test: it must leave no trace.
      return EDITS[kind](instances[on], target, n).catch((error) =>
        assert.ok(error instanceof ApiError, error),
      );
    };
    for (const [round, edits] of rounds.entries()) {
      const poll = async () => copy.apply(await since(instances[round % 2], copy.cursor));
      await Promise.all([...edits.map(attempt), poll()]);
    }
    copy.apply(await since(first, copy.cursor));

    // A new instance reads the database whole, so it owes nothing to the cursor.
    const witness = await startServer(t, { sharing: first });
    const truth = createCopy();
    truth.apply(await since(witness, ""));
    await witness.stop();
    assert.deepEqual([copy.plots, copy.developments], [truth.plots, truth.developments]);
  };

  const rounds = fc.array(fc.array(edit, { maxLength: 6 }), { minLength: 3, maxLength: 8 });
  await fc.assert(fc.asyncProperty(rounds, run), { seed: 2027, numRuns: 12, endOnFailure: true });
});

test("a large catalogue arrives whole, compressed or not", async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development({ plots: Array(1100).fill({}) });
  const get = (encoding) =>
    server.guest.get("/plots", { headers: { "accept-encoding": encoding } });
  const [compressed, plain] = [await get("gzip"), await get("identity")];
  assert.equal(compressed.headers.get("content-encoding"), "gzip");
  assert.equal(plain.headers.get("content-encoding"), null);
  assert.deepEqual(plain.body, compressed.body);
  const idsOf = (list) => list.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(plain.body.plots), idsOf(plots));
});
