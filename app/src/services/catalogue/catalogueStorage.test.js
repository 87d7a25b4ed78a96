import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { latestLaunch } from "../../../test/createDevice";
import createCatalogueStorage from "./catalogueStorage";
import { EMPTY_CATALOGUE } from "./merge";
import { isPacked, packEntry, plotsAmong, unpackEntry } from "./packEntry";
import { selectIdsWithoutPlots, selectPlot, selectSummaries } from "./selectors";

jest.mock("../../utils/crashes/crashReports");

const { device } = latestLaunch();
const NOTHING_KEPT = new Set();

const makeEntry = (plotCount, version = 1) => {
  const id = randomUUID();
  const houseTypeIds = Array.from({ length: 6 }, randomUUID);
  const plot = (_, i) => ({
    id: randomUUID(),
    developmentId: id,
    houseTypeId: houseTypeIds[i % 6],
    houseTypeName: `The Alder ${i % 6}`,
    imageUrl: `/media/${houseTypeIds[i % 6]}/screen.webp`,
    bedrooms: 2 + (i % 4),
    bathrooms: 2,
    areaM2: 70.5 + (i % 6),
    plotNumber: String(i + 1),
    status: "available",
    priceGbp: 300_995 + i * 1000,
    wasPriceGbp: null,
    reducedAt: null,
    hotspotX: Number(((i + 1) / 977).toFixed(4)),
    hotspotY: Number(((i + 1) / 641).toFixed(4)),
    completionNote: "Ready spring 2027",
    updatedAt: new Date(Date.UTC(2026, 0, 1, i)).toISOString(),
    version,
  });
  const summary = { id, version, offers: [], summary: "Homes by the river. ".repeat(40) };
  return {
    summary,
    detail: null,
    plots: Array.from({ length: plotCount }, plot),
    plotsVersion: version,
  };
};

/** With what opening it adds: six house types of two floors, and eight pictures. */
const opened = (entry) => {
  const several = (length, make) => Array.from({ length }, () => ({ id: randomUUID(), ...make() }));
  const picture = () => `/media/${randomUUID()}/screen.webp`;
  const owned = { developmentId: entry.summary.id, updatedAt: "2027-01-06T09:12:00.000Z" };
  const room = () => ({ floorPlanId: randomUUID(), name: "Kitchen", lengthM: 5.3, widthM: 3.05 });
  const floor = () => ({ houseTypeId: randomUUID(), imageUrl: picture(), rooms: several(5, room) });
  const houseType = () => ({ ...owned, imageUrl: picture(), floorPlans: several(2, floor) });
  const media = several(8, () => ({ ...owned, url: picture(), title: "Across the pond" }));
  return { ...entry, detail: { version: 1, houseTypes: several(6, houseType), media } };
};

const catalogueOf = (entries, version = 1) => ({
  ...EMPTY_CATALOGUE,
  epoch: "e",
  cursor: `e.${version}`,
  version,
  isListed: true,
  confirmedAt: "2027-01-06T09:12:00.000Z",
  entries: Object.fromEntries(entries.map((entry) => [entry.summary.id, entry])),
});

const changed = (entry, version) => ({
  ...entry,
  summary: { ...entry.summary, version },
  plots: entry.plots.map((plot) => ({
    ...plot,
    version,
    completionNote: "Ready to move into now, with carpets and a turfed garden",
  })),
  plotsVersion: version,
});

const openInTurn = (storage, ids) => {
  const now = jest.spyOn(Date, "now");
  ids.forEach((id, time) => {
    now.mockReturnValue(time + 1);
    storage.noteUsed(id);
  });
  now.mockRestore();
};

const reopen = () => createCatalogueStorage().load();
const storedBytes = () => Buffer.byteLength([...device.storage.values()].join(""));
const rowKey = ({ summary }) => `catalogue:1:${summary.id}`;

beforeEach(() => {
  device.storage.clear();
  device.storageLimit = Infinity;
});

test("any plots come back from their packed form exactly", () => {
  const value = fc.oneof(fc.string(), fc.integer(), fc.constant(null), fc.boolean());
  const plot = fc.dictionary(fc.constantFrom("id", "priceGbp", "tenure", "parking"), value);
  const property = fc.property(fc.array(plot), (plots) => {
    const entry = { ...makeEntry(0), plots };
    expect(unpackEntry(JSON.parse(JSON.stringify(packEntry(entry))))).toEqual(entry);
  });
  fc.assert(property, { seed: 3 });
});

test.each([
  [200, 50],
  [20, 500],
])("%i developments of %i plots are stored whole in under 2 MB", async (count, plotsEach) => {
  const catalogue = catalogueOf(Array.from({ length: count }, () => makeEntry(plotsEach)));
  await createCatalogueStorage().save(catalogue, NOTHING_KEPT);
  expect(storedBytes()).toBeLessThan(2_000_000);
  expect(await reopen()).toEqual(catalogue);
});

test("a change rewrites its own row and the index, also straight after a launch", async () => {
  await createCatalogueStorage().save(catalogueOf([makeEntry(5), makeEntry(5)]), NOTHING_KEPT);
  const storage = createCatalogueStorage();
  const [one, two] = Object.values((await storage.load()).entries);
  device.writes = [];
  await storage.save(catalogueOf([changed(one, 2), two], 2), NOTHING_KEPT);
  expect(device.writes).toEqual([rowKey(one), "catalogue:1:index"]);
});

test("past the cap, the least recently used lose their plots, but not those with a favourite", async () => {
  const entries = Array.from({ length: 4 }, () => makeEntry(100));
  const [saved, stale, older, recent] = entries.map(({ summary }) => summary.id);
  const storage = createCatalogueStorage({
    mostBytes: 2.5 * JSON.stringify(packEntry(entries[0])).length,
  });
  openInTurn(storage, [saved, stale, older, recent]);
  await storage.save(catalogueOf(entries), new Set([saved]));

  const { entries: held, cursor } = await reopen();
  expect(
    Object.keys(held)
      .filter((id) => held[id].plots)
      .sort(),
  ).toEqual([saved, recent].sort());
  expect([Object.keys(held).length, cursor]).toEqual([4, "e.1"]);
});

test("10,000 plots stay stored however many developments are opened: old details go first", async () => {
  const entries = Array.from({ length: 200 }, () => opened(makeEntry(50)));
  const ids = entries.map(({ summary }) => summary.id);
  const saved = new Set([ids[0]]);
  const storage = createCatalogueStorage();
  openInTurn(storage, ids);
  await storage.save(catalogueOf(entries), saved);

  const held = (await reopen()).entries;
  expect(ids.flatMap((id) => held[id].plots ?? []).length).toBe(10_000);
  const detailed = ids.filter((id) => held[id].detail);
  expect(detailed).toEqual([ids[0], ...ids.slice(1 - detailed.length)]);
  expect(storedBytes()).toBeGreaterThan(2_900_000);
  expect(storedBytes()).toBeLessThan(3_100_000);

  device.writes = [];
  await storage.save(catalogueOf(entries), saved);
  expect(device.writes).toEqual([]);
});

test("when the plots alone pass the cap, the development last opened is still whole", async () => {
  const entries = Array.from({ length: 30 }, () => opened(makeEntry(50)));
  const ids = entries.map(({ summary }) => summary.id);
  const storage = createCatalogueStorage({ mostBytes: 100_000 });
  openInTurn(storage, ids);
  await storage.save(catalogueOf(entries), NOTHING_KEPT);
  expect((await reopen()).entries[ids.at(-1)]).toEqual(entries.at(-1));
});

test("when a row cannot be written, the cursor and the time stay behind with it", async () => {
  const storage = createCatalogueStorage();
  const [one, two] = [makeEntry(5), makeEntry(5)];
  await storage.save(catalogueOf([one, two]), NOTHING_KEPT);
  device.storageLimit = storedBytes();
  const next = {
    ...catalogueOf([changed(one, 2), two], 2),
    confirmedAt: "2027-02-01T00:00:00.000Z",
  };
  await expect(storage.save(next, NOTHING_KEPT)).rejects.toThrow("full");
  expect(await reopen()).toEqual(catalogueOf([one, two]));
});

test.each([
  ["missing", (key) => device.storage.delete(key)],
  ["cut short", (key) => device.storage.set(key, device.storage.get(key).slice(0, 99))],
  ["something else", (key) => device.storage.set(key, '{"epoch":"e","entry":7}')],
  ["too big to read", (key) => device.storage.set(key, " ".repeat(3_000_000))],
])("when a row is %s, the others are kept and the cursor is dropped", async (_how, damage) => {
  const [one, two] = [makeEntry(5), makeEntry(5)];
  await createCatalogueStorage().save(catalogueOf([one, two]), NOTHING_KEPT);
  damage(rowKey(one));
  expect(await reopen()).toEqual({ ...catalogueOf([two]), cursor: null, version: 0 });
});

test("a row that another browser tab left older than the index drops the cursor", async () => {
  const entry = makeEntry(5);
  const storage = createCatalogueStorage();
  await storage.save(catalogueOf([entry]), NOTHING_KEPT);
  const olderRow = device.storage.get(rowKey(entry));
  await storage.save(catalogueOf([changed(entry, 2)], 2), NOTHING_KEPT);
  device.storage.set(rowKey(entry), olderRow);
  expect((await reopen()).cursor).toBeNull();
});

test("finding a stored plot unpacks its development alone", () => {
  const entries = [makeEntry(20), makeEntry(20), makeEntry(20)];
  const stored = entries.map((entry) => unpackEntry(JSON.parse(JSON.stringify(packEntry(entry)))));
  const catalogue = catalogueOf(stored);

  expect(selectSummaries(catalogue)).toHaveLength(3);
  expect(selectIdsWithoutPlots(catalogue)).toEqual([]);
  expect(selectPlot(catalogue, randomUUID())).toBeNull();
  expect(selectPlot(catalogue, entries[1].plots[7].id)).toEqual(entries[1].plots[7]);
  const [, second, , fourth] = entries[2].plots;
  expect(plotsAmong(stored[2], [fourth.id, second.id])).toEqual([second, fourth]);
  expect(stored.map(isPacked)).toEqual([true, false, true]);
});
