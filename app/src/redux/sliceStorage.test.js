import { latestLaunch } from "../../test/createDevice";
import createSliceStorage from "./sliceStorage";

jest.mock("../utils/crashes/crashReports");

const { storage } = latestLaunch().device;
const KEY = "state:example";

const row = (version, plotIds) =>
  JSON.stringify({ plotIds: JSON.stringify(plotIds), _persist: JSON.stringify({ version }) });

test("an older row passes through each later migration", async () => {
  storage.set(KEY, row(2, []));
  const adding = (id) => (state) => ({ plotIds: [...state.plotIds, id] });
  const slice = createSliceStorage(KEY, [adding("to 2"), adding("to 3"), adding("to 4")]);
  expect(await slice.getStoredState()).toEqual({ plotIds: ["to 3", "to 4"] });
});

test.each([
  ["is from a newer version", row(2, ["a"])],
  ["cannot be read just now", " ".repeat(3_000_000)],
])("a row that %s is never overwritten, and no write is confirmed", async (_why, text) => {
  storage.set(KEY, text);
  const slice = createSliceStorage(KEY, []);
  expect(await slice.getStoredState()).toBeUndefined();
  await slice.setItem(KEY, row(1, []));
  await expect(slice.settle()).rejects.toThrow();
  expect(storage.get(KEY) === text).toBe(true);
});

test("a damaged row gives the defaults, and can be written again", async () => {
  storage.set(KEY, '{"plotIds":"[');
  const slice = createSliceStorage(KEY, []);
  expect(await slice.getStoredState()).toBeUndefined();
  await slice.setItem(KEY, row(1, ["a"]));
  await slice.settle();
  expect(storage.get(KEY)).toBe(row(1, ["a"]));
});

test("what a row lacks, or holds in the wrong shape, takes its default", async () => {
  const chosen = { towns: ["Romsey"], bedrooms: null, maxPriceGbp: 500_000 };
  storage.set(KEY, JSON.stringify({ chosen: JSON.stringify(chosen), _persist: '{"version":1}' }));
  const none = { towns: [], bedrooms: [], statuses: [], minPriceGbp: null, maxPriceGbp: null };
  const slice = createSliceStorage(KEY, [], { chosen: none, names: {} });
  expect(await slice.getStoredState()).toEqual({
    chosen: { ...none, towns: ["Romsey"], maxPriceGbp: 500_000 },
    names: {},
    _persist: { version: 1 },
  });
});
