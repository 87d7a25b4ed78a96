import { summarisePlots } from "../catalogue/developments.js";
import { formatPrice } from "../formats/money.js";
import { bedroomsInFull, bedroomsRange } from "../homes/bedrooms.js";
import { plotPriceLabel } from "../plots/plots.js";
import { formatDay, toUkClock, ukDay } from "../formats/ukTime.js";
import { countOf, dotted } from "../formats/words.js";

const MOST_NAMED = 3;

const HEADLINES = {
  released: "has been released",
  reduced: "has been reduced",
  reserved: "has been reserved",
  available_again: "is available again",
};

/** One more is named too, since "and 1 more" would take as much room. */
const listSome = (items) => {
  const more = items.length - MOST_NAMED;
  return more > 1 ? dotted(...items.slice(0, MOST_NAMED), `and ${more} more`) : dotted(...items);
};

const bedroomHint = ({ minBedrooms, maxBedrooms }) =>
  maxBedrooms == null ? null : bedroomsRange(minBedrooms, maxBedrooms);

const priceHint = ({ fromPriceGbp, availableCount }) => {
  if (fromPriceGbp !== null) return `from ${formatPrice(fromPriceGbp)}`;
  return availableCount > 0 ? "prices to be confirmed" : "register your interest";
};

export const developmentLine = (development) =>
  dotted(development.town, bedroomHint(development), priceHint(development));

export const releaseText = (development) => ({
  title: `New development: ${development.name}`,
  body: developmentLine(development),
});

export const plotsReleasedText = (development, plots) => {
  const { fromPriceGbp } = summarisePlots(plots);
  const homes = `${countOf(plots.length, "new home")} at ${development.name}`;
  const bedrooms = plots.map((plot) => plot.bedrooms);
  const from = plots.length > 1 ? "from " : "";
  return {
    title: fromPriceGbp === null ? homes : `${homes}, ${from}${formatPrice(fromPriceGbp)}`,
    body: dotted(
      development.town,
      bedroomsRange(Math.min(...bedrooms), Math.max(...bedrooms)),
      fromPriceGbp === null && "prices to be confirmed",
    ),
  };
};

/** For a reminder that is tapped after every home of its release has gone. */
export const takenText = (development) => ({
  title: `New homes were released at ${development.name}`,
  body: "They have all been reserved since.",
});

const wasDue = (subject, at) =>
  `${subject} due for release at ${toUkClock(at).time}. Tap to see the latest.`;

// A reminder rings without asking the server, so it says only what was due and what is public.
export const dueDevelopmentText = (at) => ({
  title: "A new development is due",
  body: wasDue("Its homes were", at),
});

export const dueSavedPlotText = (development, at) => ({
  title: `A saved plot is due at ${development.name}`,
  body: wasDue("It was", at),
});

export const duePhaseText = (development, at) => ({
  title: `New homes due at ${development.name}`,
  body: wasDue("They were", at),
});

export const offerText = (development, offer, now) => {
  // An offer that ends at midnight has the day before as its last.
  const lastDay = ukDay(Date.parse(offer.endsAt) - 1);
  return {
    title: `New offer at ${development.name}`,
    body: dotted(offer.title, `ends ${formatDay(lastDay, now)}`),
  };
};

const briefNews = ({ news, plot }) =>
  news === "reduced"
    ? `Plot ${plot.plotNumber} now ${plotPriceLabel(plot)}`
    : `Plot ${plot.plotNumber} ${news.replace("_", " ")}`;

/** `items` holds `{news, plot}` for each of the buyer's plots that one save touched. */
export const savedPlotsText = (development, items) => {
  if (items.length > 1) {
    return {
      title: `${items.length} saved plots have changed at ${development.name}`,
      body: listSome(items.map(briefNews)),
    };
  }
  const [{ news, plot }] = items;
  return {
    title: `Plot ${plot.plotNumber} at ${development.name} ${HEADLINES[news]}`,
    body: dotted(plot.houseTypeName, bedroomsInFull(plot.bedrooms), plotPriceLabel(plot)),
  };
};

/** Stands for many alerts at once, and names the first few. */
export const summaryText = (alerts) => ({
  title: `${alerts.length} updates on new homes`,
  body: listSome([...new Set(alerts.map((alert) => alert.title))]),
});
