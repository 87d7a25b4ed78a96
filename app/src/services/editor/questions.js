import { isVisibleToBuyers } from "@new-homes/domain/catalogue/developments";
import { formatDayAndTime } from "@new-homes/domain/formats/countdown";
import { countOf } from "@new-homes/domain/formats/words";
import { doubtsAboutPrice, usualPrice } from "@new-homes/domain/plots/prices";
import { releasedPlots } from "./releases";

const MOST_CHANGES_NAMED = 5;

const priceDoubts = (after, before, plots) => {
  const usualGbp = usualPrice(plots.filter((plot) => plot.houseTypeId === after.houseTypeId));
  return doubtsAboutPrice(after, before, usualGbp);
};

const priceQuestion = (after, before, plots) => {
  const doubts = priceDoubts(after, before, plots);
  return (
    doubts.length > 0 && {
      title: "Is that the right price?",
      message: doubts.map(({ message }) => message).join(" "),
      confirmLabel: before?.priceGbp ? "Change the price" : "Set the price",
    }
  );
};

/** What to ask before saving one of a development's `plots` as `after`. A new plot has no `before`. */
export const plotQuestions = (after, before, plots) =>
  [
    priceQuestion(after, before, plots),
    after.status === "sold" &&
      before?.status !== "sold" && {
        title: `Mark plot ${after.plotNumber} as sold?`,
        message:
          "Sold is final: the plot cannot go back on sale, and buyers lose sight of its price.",
        confirmLabel: "Mark as sold",
      },
  ].filter(Boolean);

export const deleteQuestion = (name, consequence = "") => ({
  title: `Delete ${name}?`,
  message: `${consequence} This cannot be undone.`.trim(),
  confirmLabel: "Delete",
  isDestructive: true,
});

/** `changes` are what a colleague has saved since the editor last saw the record. */
export const deleteAnywayQuestion = (name, changes) => {
  const lines = changes
    .slice(0, MOST_CHANGES_NAMED)
    .map(({ label, text }) => `• ${label}: ${text}`);
  return {
    title: `Someone else has just changed ${name}`,
    message: ["It has not been deleted. Their work would go with it.", ...lines].join("\n"),
    confirmLabel: "Delete anyway",
    cancelLabel: "Keep it",
    isDestructive: true,
  };
};

const alertTo = (whom, count) => {
  const reach = count === undefined ? "" : `: ${countOf(count, "person", "people")} at present`;
  return `An alert will go out to ${whom}${reach}.`;
};

/** Only a development's first release is announced. */
export const alertNotice = ({ releasedAt }, reach) =>
  releasedAt
    ? "It has been released before, so no new alert will go out."
    : alertTo("those who asked to hear of new developments", reach.newDevelopment);

export const plotsAlertNotice = (development, reach) =>
  isVisibleToBuyers(development)
    ? alertTo("those who follow this development", reach.plotsReleased)
    : "The release waits, and nobody is told of it, until this development is published.";

/** What to ask before a release of the development's plots is saved as `after`. */
export const releaseQuestions = (after, before, development, reach) => {
  const priced = releasedPlots(after, development);
  const earlier = before ? releasedPlots(before, development) : [];
  const doubts = priced.flatMap((plot) => {
    const isThis = ({ id }) => id === plot.id;
    const was = earlier.find(isThis) ?? development.plots.find(isThis);
    return priceDoubts(plot, was, development.plots);
  });
  const unpriced = priced.filter(({ priceGbp }) => priceGbp === null).length;
  const when = after.isNow ? "now" : formatDayAndTime(after.releaseAt, Date.now());
  const warnings = [
    unpriced > 0 && `${countOf(unpriced, "plot")} will read “Price to be confirmed”.`,
    ...doubts.slice(0, MOST_CHANGES_NAMED).map(({ message }) => message),
    doubts.length > MOST_CHANGES_NAMED && "Check the other prices too.",
  ];
  return [
    {
      title: `Release ${countOf(priced.length, "plot")} ${when}?`,
      message: [plotsAlertNotice(development, reach), ...warnings].filter(Boolean).join("\n\n"),
      confirmLabel: after.isNow ? "Release" : "Schedule",
    },
  ];
};
