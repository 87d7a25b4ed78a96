import { loadCatalogue } from "../catalogue.js";
import { hotspotsOf } from "../pictures/sitePlan.js";
import { developmentRecords } from "../sample/records.js";
import { layOutSite } from "../site/layout.js";
import { createIllustrator } from "./illustrate.js";

/** Draws and stores each development. An interruption loses only those in hand. */
export async function addDevelopments(sources, { db, settings, onProgress, now }) {
  const illustrate = createIllustrator(settings.mediaDir);
  const waiting = sources.entries();
  const workThrough = async () => {
    for (const [index, source] of waiting) {
      onProgress(`Drawing ${source.name} (${index + 1} of ${sources.length})`);
      const site = layOutSite(source);
      const homes = hotspotsOf(site).map((hotspot, lot) => ({
        ...hotspot,
        houseType: site.lots[lot].houseType,
      }));
      await loadCatalogue(db, [
        await illustrate(developmentRecords(source, homes, now), source, site),
      ]);
    }
  };
  // Two at a time, so that one is being drawn while sharp encodes the other.
  await Promise.all([workThrough(), workThrough()]);
}
