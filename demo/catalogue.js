import {
  createDevelopment,
  createHouseType,
  createMedia,
  createOffer,
  createPlots,
  saveSalesSuite,
  updateDevelopment,
  writeCatalogue,
} from "../server/catalogue/write/index.js";
import { createRandom, times } from "./random.js";
import { DEVELOPMENTS } from "./sample/developments.js";
import { developmentRecords } from "./sample/records.js";

/** `count` hotspots in rows across a plan. */
function spreadHomes(count, houseTypes) {
  const columns = Math.ceil(Math.sqrt(count));
  const position = (cell) => Number((0.05 + (0.9 * (cell + 0.5)) / columns).toFixed(4));
  return times(count, (index) => ({
    houseType: houseTypes[index % houseTypes.length],
    hotspotX: position(index % columns),
    hotspotY: position(Math.floor(index / columns)),
  }));
}

/** A list of released developments of any size, without pictures, for benchmarks. */
export function generateCatalogue({ seed = 1, developments, plotsEach, now = Date.now() }) {
  const random = createRandom(seed);
  return times(developments, (index) => {
    const model = DEVELOPMENTS[index % DEVELOPMENTS.length];
    const source = {
      ...model,
      name: `${model.name} ${seed}-${index + 1}`,
      lat: Number(random.between(50.85, 51.5).toFixed(5)),
      lng: Number(random.between(-2.4, 0.6).toFixed(5)),
      releasedDaysAgo: Math.round(random.between(2, 400)),
      sales: [0.3, 0.12, 0.15],
    };
    return developmentRecords(source, spreadHomes(plotsEach, model.houseTypes), now);
  });
}

/** Stores each development in a transaction of its own, dated at its release. */
export async function loadCatalogue(db, catalogue) {
  for (const { releasedAt, salesSuite, houseTypes, plots, offers, media, ...fields } of catalogue) {
    const write = async (change) => {
      const { id } = await createDevelopment(change, fields);
      await saveSalesSuite(change, id, salesSuite);
      for (const houseType of houseTypes) await createHouseType(change, id, houseType);
      for (const item of media) await createMedia(change, id, item);
      await createPlots(change, id, plots);
      if (releasedAt) await updateDevelopment(change, id, { status: "published" });
      // Offers are dated today, so that they are running at once.
      const today = { ...change, now: new Date().toISOString() };
      for (const offer of offers) await createOffer(today, id, offer);
    };
    await writeCatalogue(db, write, { now: releasedAt ?? undefined });
  }
}
