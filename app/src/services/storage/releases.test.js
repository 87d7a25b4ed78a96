import { screen } from "@testing-library/react-native";
import { version } from "../../../package.json";
import { launchApp, launchServices, startServer } from "../../../test/launchApp";
import { listReleases, phoneFrom } from "../../../test/releases/devices";

jest.mock("../../utils/crashes/crashReports");

/** What the running app knows, in terms that outlive any one format. */
const holdings = (app) => {
  const state = app.require("redux/store").default.getState();
  const catalogue = app.require("services/catalogue/cache").getCatalogue();
  const queries = app.require("services/api/queryClient").default.getQueryCache();
  const cached = (name) => queries.findAll({ queryKey: [name] })[0]?.state.data;
  const [entry] = Object.values(catalogue.entries);
  return {
    development: entry?.summary.name,
    prices: entry?.plots?.map((plot) => plot.priceGbp),
    room: entry?.detail?.houseTypes[0].floorPlans[0].rooms[0].name,
    hasCursor: catalogue.cursor !== null,
    isDated: catalogue.confirmedAt !== null,
    role: state.session.user?.role,
    favourites: app.require("services/favourites/currentFavourites").getFavourites().size,
    queue: state.outbox.entries.map(({ payload }) => payload.request?.message ?? payload.type),
    refused: state.viewings.refused.map(({ request }) => request.message),
    compared: state.compare.plotIds.length,
    budget: state.searchFilters.chosen.maxPriceGbp,
    hasSeenReleases: state.seenReleases.newestReleasedAt !== null,
    alertsShown: state.alerts.shownIds.length,
    alertsOn: cached("alertPreferences")?.enabled,
    nearby: cached("nearby")?.places[0].name,
    isSample: cached("about")?.isSample,
    secrets: app.device.keychain.size,
  };
};

const BUYER = {
  development: "Larkfield Rise",
  prices: [450_000, 450_000],
  room: "Living room",
  hasCursor: true,
  isDated: true,
  role: "buyer",
  favourites: 2,
  queue: ["Waiting", "save"],
  refused: ["Refused"],
  compared: 1,
  budget: 475_000,
  hasSeenReleases: true,
  alertsShown: 1,
  alertsOn: true,
  nearby: "Winchester",
  isSample: false,
  secrets: 2,
};

const open = async (device) => launchServices(await startServer(), { device });

test("this release has its fixture", () => expect(listReleases()).toContain(version));

describe.each(listReleases())("what %s stored", (release) => {
  test("on a buyer's phone opens whole", async () => {
    expect(holdings(await open(phoneFrom(release, "buyer")))).toEqual(BUYER);
  });

  test("on a guest's phone shows their favourite, with its floor plan kept", async () => {
    const device = phoneFrom(release, "guest");
    const app = await launchApp(await startServer(), "/favourites", { device });
    expect(await screen.findByText("£450,000")).toBeOnTheScreen();
    const [entry] = Object.values(app.require("services/catalogue/cache").getCatalogue().entries);
    const { imageUrl } = entry.detail.houseTypes[0].floorPlans[0];
    expect(device.files.has(app.require("services/pictures/mediaUrl").mediaUrl(imageUrl))).toBe(
      true,
    );
  });
});

/** By the start of a row's key, all that may go with it. */
const COSTS = {
  "catalogue:1:index": ["hasCursor"],
  "catalogue:1:confirmedAt": ["isDated"],
  "catalogue:1:": ["development", "prices", "room", "hasCursor"],
  "pictures:1:": [],
  'query:1:["about"': ["isSample"],
  'query:1:["alertPreferences"': ["alertsOn"],
  'query:1:["favourites"': ["favourites"],
  'query:1:["nearby"': ["nearby"],
  "state:alerts": ["alertsShown"],
  "state:compare": ["compared"],
  "state:favourites": [],
  "state:outbox": ["queue", "favourites"],
  "state:searchFilters": ["budget"],
  "state:seenReleases": ["hasSeenReleases"],
  "state:session": [],
  "state:viewings": ["refused"],
};

test.each([
  ["is cut short", (text) => text.slice(0, text.length / 2)],
  ["holds something else", () => '{"entry":[]}'],
  ["cannot be read", (text) => text.padEnd(3_000_000)],
])("a row that %s costs only what it held", async (_how, damage) => {
  const server = await startServer();
  for (const [key, text] of phoneFrom(version, "buyer").storage) {
    const device = phoneFrom(version, "buyer");
    device.storage.set(key, damage(text));
    const app = await launchServices(server, { device });
    const lost = Object.entries(COSTS).find(([start]) => key.startsWith(start))[1];
    const spared = Object.entries(BUYER).filter(([name]) => !lost.includes(name));
    expect({ key, ...holdings(app) }).toMatchObject({ key, ...Object.fromEntries(spared) });
    await app.kill();
  }
});

test("with the session's row and its token both gone, unsent changes wait for their owner", async () => {
  const device = phoneFrom(version, "buyer");
  device.storage.set("state:session", "{");
  device.keychain.clear();
  const { role, queue, favourites } = holdings(await open(device));
  expect([role, queue, favourites]).toEqual([undefined, BUYER.queue, 2]);
});

test("a phone with no room at all starts, and says that a save has failed", async () => {
  const device = { ...phoneFrom(version, "buyer"), storageLimit: 0 };
  const app = await open(device);
  const { savePlot } = app.require("services/favourites/editFavourites");
  const plot = { id: "another", priceGbp: 1, status: "available" };
  await expect(savePlot(plot)).rejects.toThrow("full");
  expect(holdings(app)).toEqual(BUYER);
  await app.kill();
  expect(holdings(await open(device))).toMatchObject({ queue: BUYER.queue, favourites: 2 });
});

test("what a newer release stored is not read, and is left as it was", async () => {
  const device = phoneFrom(version, "buyer");
  const newer = [...device.storage].map(([key, text]) => [
    key.replace(/^(\w+):1:/, "$1:99:"),
    text.replace(
      /(\\"version\\":)\d+(,\\"rehydrated)/,
      (_all, before, after) => `${before}99${after}`,
    ),
  ]);
  device.storage = new Map(newer);
  const [keychain, files] = [new Map(device.keychain), [...device.files.keys()]];

  const app = await open(device);
  expect(holdings(app)).toMatchObject({ development: undefined, queue: [], compared: 0 });
  const { savePlot } = app.require("services/favourites/editFavourites");
  await expect(savePlot({ id: "another", status: "available" })).rejects.toThrow("newer version");
  await app.kill();

  expect(newer.filter(([key, text]) => device.storage.get(key) !== text)).toEqual([]);
  expect([device.keychain, [...device.files.keys()]]).toEqual([keychain, files]);
});
