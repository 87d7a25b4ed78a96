import { isVisibleToBuyers } from "@new-homes/domain/catalogue/developments";
import { formatDayAndTime } from "@new-homes/domain/formats/countdown";
import { countOf, listed } from "@new-homes/domain/formats/words";
import { editorPriceLabel } from "./labels";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export const RELEASE_PILLS = {
  waiting: { label: "Scheduled", tone: "soon" },
  held: { label: "Release held", tone: "reserved" },
  done: { label: "Released", tone: "available" },
};

/** A plot with the price at which it will go on sale: its release's, or else its own. */
export const atReleasePrice = (plot) => ({
  ...plot,
  priceGbp: plot.releasePriceGbp ?? plot.priceGbp,
});

/** The development's plots that are in a release, at its prices. */
export const releasedPlots = (release, { plots }) => {
  const prices = new Map(release.plots.map(({ plotId, priceGbp }) => [plotId, priceGbp]));
  return plots
    .filter(({ id }) => prices.has(id))
    .map((plot) => atReleasePrice({ ...plot, releasePriceGbp: prices.get(plot.id) }));
};

const leftOutNotice = ({ state, leftOutPlotNumbers: numbers }) => {
  const plots = `${numbers.length === 1 ? "plot" : "plots"} ${listed(numbers)}`;
  return `${state === "done" ? "Left" : "To be left"} out, as no longer coming soon: ${plots}.`;
};

/** What an editor has to know of a release. Empty if all is well. */
export const releaseWarning = (release, development) =>
  [
    release.state === "held" &&
      "It is on hold, because the data was restored from a backup. Check it, then release it now or set a new time.",
    release.state === "waiting" &&
      !isVisibleToBuyers(development) &&
      "It waits until this development is published.",
    release.leftOutPlotNumbers.length > 0 && leftOutNotice(release),
  ]
    .filter(Boolean)
    .join(" ");

/** Those still to happen, soonest first, and then the others, latest first. */
export const inReleaseOrder = (releases) => {
  const byTime = [...releases].sort((a, b) => Date.parse(a.releaseAt) - Date.parse(b.releaseAt));
  const isDone = ({ state }) => state === "done";
  return [...byTime.filter((release) => !isDone(release)), ...byTime.filter(isDone).reverse()];
};

export const releaseTitle = ({ plots, releaseAt }, now) =>
  `${countOf(plots.length, "plot")}, ${formatDayAndTime(releaseAt, now)}`;

/** The `detail` and `tone` of the row that leads to a development's releases. */
export const releasesSummary = (development, now) => {
  const current = inReleaseOrder(development.releases).filter(
    ({ state, releaseAt }) => state !== "done" || now - Date.parse(releaseAt) < WEEK_MS,
  );
  const troubled = current.find((release) => releaseWarning(release, development));
  if (troubled) {
    const detail = `${releaseTitle(troubled, now)}. ${releaseWarning(troubled, development)}`;
    return { detail, tone: "reserved" };
  }
  const next = current.find(({ state }) => state === "waiting");
  return { detail: next ? releaseTitle(next, now) : "Put coming-soon plots on sale together" };
};

/** For the price field of a plot that waits in a release. */
export const releasePriceNotice = ({ releaseAt }, plot) =>
  `This changes the price in the release of ${formatDayAndTime(releaseAt, Date.now())}. Until then buyers see “${editorPriceLabel(plot)}”.`;
