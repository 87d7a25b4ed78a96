import fc from "fast-check";
import { startServer } from "../../../test/launchApp";
import { EMPTY_CATALOGUE, mergeDetail, mergeList, mergeSync } from "./merge";

const plotsOf = (catalogue) => Object.values(catalogue.entries).flatMap(({ plots }) => plots ?? []);
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const read = async (server, path) => (await server.guest.get(path)).body;
const whole = (answer) => mergeSync(EMPTY_CATALOGUE, answer, { isWhole: true });

/** Makes a run of edits. After each, notes every answer that a phone could have been given. */
const recordHistory = async (server) => {
  const { make, change } = server;
  const one = await make.development({ plots: [{}, {}, {}] });
  const two = await make.development({ plots: [{}, {}], status: "draft" });
  const edits = [
    () => change.plot(one.plots[0].id, { priceGbp: 440_000 }),
    () => change.development(two.id, { status: "published" }),
    () => change.plot(one.plots[0].id, { status: "reserved" }),
    () => change.deletePlot(one.plots[1].id),
    () => make.plot(one, { plotNumber: "10" }),
    () => change.development(two.id, { status: "archived" }),
    () => change.houseType(one.houseTypes[0].id, { name: "The Ash" }),
    () => change.development(two.id, { status: "published" }),
    () => change.plot(two.plots[0].id, { priceGbp: 300_000 }),
    () => change.development(one.id, { status: "archived" }),
  ];
  const moments = [];
  for (const edit of [() => {}, ...edits]) {
    await edit();
    const all = await read(server, "/plots");
    const since = {};
    for (const { cursor } of [...moments.map((moment) => moment.all), all]) {
      since[cursor] = await read(server, `/plots?since=${encodeURIComponent(cursor)}`);
    }
    const details = await Promise.all(
      all.developments.map(({ id }) => read(server, `/developments/${id}`)),
    );
    moments.push({ all, since, details, list: await read(server, "/developments") });
  }
  return moments;
};

test("answers in any order never undo a newer one, and one more sync gives the truth", async () => {
  const moments = await recordHistory(await startServer());
  const latest = moments.at(-1);
  const { epoch } = latest.all;
  const arrival = fc.record({
    kind: fc.constantFrom("list", "whole", "since", "since", "detail", "detail"),
    moment: fc.constantFrom(...moments),
    pick: fc.nat(20),
  });

  const property = fc.property(fc.array(arrival, { maxLength: 12 }), (arrivals) => {
    let catalogue = EMPTY_CATALOGUE;
    const cursorsHeld = [];
    for (const { kind, moment, pick } of arrivals) {
      const before = catalogue;
      const delta = moment.since[cursorsHeld[pick % cursorsHeld.length]];
      const detail = moment.details[pick % moment.details.length];
      if (kind === "list") catalogue = mergeList(catalogue, moment.list, epoch);
      if (kind === "whole") catalogue = mergeSync(catalogue, moment.all, { isWhole: true });
      if (kind === "since" && delta) catalogue = mergeSync(catalogue, delta);
      if (kind === "detail") catalogue = mergeDetail(catalogue, detail, epoch);
      if (catalogue.cursor) cursorsHeld.push(catalogue.cursor);

      const now = byId(plotsOf(catalogue));
      const wentBack = plotsOf(before).filter(({ id, version }) => now[id]?.version < version);
      expect(wentBack).toEqual([]);
    }
    const last = catalogue.cursor ? latest.since[catalogue.cursor] : latest.all;
    catalogue = mergeSync(catalogue, last, { isWhole: !catalogue.cursor });
    expect(byId(plotsOf(catalogue))).toEqual(byId(latest.all.plots));
    expect(Object.values(catalogue.entries).map(({ summary }) => summary)).toEqual(latest.list);
  });
  fc.assert(property, { seed: 7, numRuns: 1500 });
});

test("a change replaces its own plot and summary, and nothing else", async () => {
  const server = await startServer();
  const one = await server.make.development({
    plots: ["100", "12A", "2", "12"].map((plotNumber) => ({ plotNumber })),
  });
  const two = await server.make.development();
  const before = whole(await read(server, "/plots"));
  const { plots } = before.entries[one.id];
  expect(plots.map((plot) => plot.plotNumber)).toEqual(["2", "12", "12A", "100"]);

  await server.change.plot(plots[1].id, { priceGbp: 440_000 });
  const after = mergeSync(before, await read(server, `/plots?since=${before.cursor}`));
  expect(after.entries[two.id]).toBe(before.entries[two.id]);
  const isSame = after.entries[one.id].plots.map((plot, i) => plot === plots[i]);
  expect(isSame).toEqual([true, false, true, true]);
});

test("a phone that is sent everything for being far behind keeps its floor plans", async () => {
  const server = await startServer();
  const { id, plots } = await server.make.development({ plots: [{}, {}] });
  const listed = whole(await read(server, "/plots"));
  const before = mergeDetail(listed, await read(server, `/developments/${id}`), listed.epoch);
  await server.change.deletePlot(plots[0].id);
  const after = mergeSync(before, { ...(await read(server, "/plots")), reset: true });
  expect(after.entries[id].detail).toBe(before.entries[id].detail);
  expect(plotsOf(after).map((plot) => plot.id)).toEqual([plots[1].id]);
});

test("after a restore, the server's catalogue replaces ours although its versions are lower", async () => {
  const [first, restored] = [await startServer(), await startServer()];
  const { plots } = await first.make.development();
  await first.change.plot(plots[0].id, { priceGbp: 440_000 });
  const { id } = await restored.make.development();
  const before = whole(await read(first, "/plots"));
  const after = mergeSync(before, await read(restored, `/plots?since=${before.cursor}`));
  expect(Object.keys(after.entries)).toEqual([id]);
});
