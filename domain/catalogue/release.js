import { countOf } from "../formats/words.js";
import { hasHotspot } from "../plots/hotspots.js";

const counted = (items, noun, lack) =>
  items.length > 0 && `${countOf(items.length, noun)} with no ${lack}`;

/**
 * What buyers would miss if this development were released as it stands. Each gap is its `message`
 * and the `section` in which an editor fills it. None of them forbids a release.
 */
export const gapsBeforeRelease = (development) => {
  const { plots, houseTypes, media, sitePlanImageUrl } = development;
  const hasPicture = development.heroMediaUrl || media.some(({ kind }) => kind === "image");
  const unplanned = houseTypes.filter((type) => !type.floorPlans.some((floor) => floor.imageUrl));
  const unpriced = plots.filter((plot) => plot.status === "available" && plot.priceGbp == null);
  const unplaced = plots.filter((plot) => !hasHotspot(plot));
  return [
    ["details", !hasPicture && "No hero picture"],
    ["details", !sitePlanImageUrl && "No site plan"],
    ["salesSuite", !development.salesSuite && "No sales suite"],
    ["houseTypes", houseTypes.length === 0 && "No house types"],
    ["houseTypes", counted(unplanned, "house type", "floor plan")],
    ["plots", plots.length === 0 && "No plots"],
    ["plots", counted(unpriced, "available plot", "price")],
    ["plots", sitePlanImageUrl && counted(unplaced, "plot", "place on the site plan")],
  ]
    .filter(([, message]) => message)
    .map(([section, message]) => ({ section, message }));
};
